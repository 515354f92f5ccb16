import * as fs from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../file-store';
import { getFileUri } from './file-uri';

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export const fileStore: FileStore = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  hasPath: fs.exists,
  createDirectory: path => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  getFileSize,
  readText: path => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  copyFile: fs.copyFile,
  movePath: fs.moveFile,
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  getFileUri,

  async listDirectory(path) {
    const entries = await fs.readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    }));
  },

  async readHeader(path, byteCount) {
    // On Android, `read` does not handle the end of the file at its first byte.
    if ((await getFileSize(path)) === 0) {
      return new Uint8Array();
    }
    // The library's "ascii" is Latin-1: one character per byte.
    const header = await fs.read(path, byteCount, 0, 'ascii');
    return Uint8Array.from(header, character => character.charCodeAt(0));
  },

  async deletePath(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
};
