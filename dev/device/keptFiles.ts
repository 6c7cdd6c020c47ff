import type { KeptFiles } from '@meanwhile/mobile/src/device/keptFiles';
import { phoneName } from './thisPhone';

const openFolder = (): Promise<Cache> => caches.open(`meanwhile/${phoneName}`);
const addresses = new Map<string, string>();

async function addressOf(folder: Cache, name: string): Promise<string> {
  if (!addresses.has(name)) {
    const copy = await folder.match(`/${name}`);
    if (copy) addresses.set(name, URL.createObjectURL(await copy.blob()));
  }
  return addresses.get(name) ?? '';
}

export const keptFiles: KeptFiles = {
  async keep(uri, name) {
    const folder = await openFolder();
    await folder.put(`/${name}`, await fetch(uri));
    return addressOf(folder, name);
  },

  async list() {
    const folder = await openFolder();
    const names = (await folder.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    const entries = names.map(async (name) => [name, await addressOf(folder, name)]);
    return Object.fromEntries(await Promise.all(entries));
  },

  // The address is not revoked, since a picture that is still loading it would log an error.
  async remove(name) {
    addresses.delete(name);
    await (await openFolder()).delete(`/${name}`);
  },
};
