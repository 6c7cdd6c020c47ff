import type { FileUpload } from '@meanwhile/mobile/src/device/files';

export type MemoryDevice = ReturnType<typeof memoryDevice>;

export function memoryDevice() {
  const disk = new Map<string, string>();
  const watchers = new Set<(isOnline: boolean) => void>();
  let refreshToken: string | null = null;
  let isOnline = true;

  return {
    diskText: () => [...disk.values()].join(),
    setOnline(value: boolean) {
      isOnline = value;
      watchers.forEach((watcher) => watcher(value));
    },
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
    uploader: {
      async upload({ url, headers, onProgress }: FileUpload) {
        const response = await fetch(url, { method: 'POST', headers });
        onProgress(1);
        return { status: response.status, body: await response.text() };
      },
    },
  };
}
