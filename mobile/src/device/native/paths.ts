const fileScheme = 'file://';

/** react-native-blob-util takes plain paths, and Android's `content://` addresses as they are. */
export function toPath(uri: string): string {
  return uri.startsWith(fileScheme) ? decodeURIComponent(uri.slice(fileScheme.length)) : uri;
}

export function toUri(path: string): string {
  return fileScheme + encodeURI(path);
}
