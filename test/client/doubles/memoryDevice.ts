import type { FileUpload, LocalFile } from '@meanwhile/mobile/src/device/files';
import { memoryBilling } from './memoryBilling';

export type MemoryDevice = ReturnType<typeof memoryDevice>;

export function memoryDevice() {
  const disk = new Map<string, string>();
  const files = new Map<string, Blob>();
  const kept = new Set<string>();
  const watchers = new Set<(isOnline: boolean) => void>();
  let refreshToken: string | null = null;
  let isOnline = true;

  return {
    diskText: () => [...disk.values()].join(),
    /** Every file on the phone, by its address. */
    files,
    setOnline(value: boolean) {
      isOnline = value;
      watchers.forEach((watcher) => watcher(value));
    },
    billing: memoryBilling(),
    keystore: {
      read: async () => refreshToken,
      write: async (token: string) => void (refreshToken = token),
      clear: async () => void (refreshToken = null),
    },
    storage: {
      getItem: async (key: string) => disk.get(key) ?? null,
      setItem: async (key: string, value: string) => void disk.set(key, value),
      removeItem: async (key: string) => void disk.delete(key),
    },
    network: {
      subscribe(watcher: (isOnline: boolean) => void) {
        watchers.add(watcher);
        watcher(isOnline);
        return () => void watchers.delete(watcher);
      },
    },
    keptFiles: {
      async keep(uri: string, name: string) {
        const bytes = files.get(uri);
        if (!bytes) throw new Error(`No file is at ${uri}.`);
        files.set(`kept/${name}`, bytes);
        kept.add(name);
        return `kept/${name}`;
      },
      list: async () => Object.fromEntries([...kept].map((name) => [name, `kept/${name}`])),
      async remove(name: string) {
        kept.delete(name);
        files.delete(`kept/${name}`);
      },
    },
    mediaPicker: {
      posterOf: (): Promise<LocalFile> => Promise.reject(new Error('This phone draws no video.')),
    },
    uploader: {
      async upload({ url, headers, file, signal, onProgress }: FileUpload) {
        const body = new FormData();
        body.append('file', files.get(file.uri) ?? new Blob([]), file.name);
        const response = await fetch(url, { method: 'POST', headers, body, signal });
        onProgress(1);
        return { status: response.status, body: await response.text() };
      },
    },
  };
}
