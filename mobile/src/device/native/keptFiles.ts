import BlobUtil from 'react-native-blob-util';
import type { KeptFiles } from '../keptFiles';
import { toPath, toUri } from './paths';

const { fs } = BlobUtil;
const folder = fs.dirs.DocumentDir;
const prefix = 'kept-';
const pathOf = (name: string): string => `${folder}/${prefix}${name}`;

export const keptFiles: KeptFiles = {
  async keep(uri, name) {
    // iOS refuses to copy over what an interrupted attempt left.
    await keptFiles.remove(name);
    await fs.cp(toPath(uri), pathOf(name));
    return toUri(pathOf(name));
  },

  async list() {
    const names = (await fs.ls(folder))
      .filter((entry) => entry.startsWith(prefix))
      .map((entry) => entry.slice(prefix.length));
    return Object.fromEntries(names.map((name) => [name, toUri(pathOf(name))]));
  },

  // Android fails on a file that is not there, as when two sweeps remove the same one.
  remove: (name) =>
    fs.unlink(pathOf(name)).catch(async (error: unknown) => {
      if (await fs.exists(pathOf(name))) throw error;
    }),
};
