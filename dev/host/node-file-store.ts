import { constants, existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '../../src/native/errors';
import type { FileStore } from '../../src/native/file-store';

/** Normalizes `path`. Throws unless it is inside `dataDirectory`. */
export function confinePath(dataDirectory: string, path: string): string {
  const resolvedPath = resolve(path);
  if (!resolvedPath.startsWith(resolve(dataDirectory) + sep)) {
    throw new AppError('io-failed', `path ${path} is outside the data directory`);
  }
  return resolvedPath;
}

/**
 * A FileStore whose document and cache directories are in `dataDirectory`. Like iOS, the stricter
 * platform, it refuses to copy or move onto an existing path.
 */
export function createNodeFileStore(dataDirectory: string): FileStore {
  const checkPath = (path: string): string => confinePath(dataDirectory, path);
  const documentDirectory = resolve(dataDirectory, 'documents');
  const cacheDirectory = resolve(dataDirectory, 'cache');
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentDirectory,
    cacheDirectory,
    hasPath: async path => existsSync(checkPath(path)),
    async createDirectory(path) {
      await fs.mkdir(checkPath(path), { recursive: true });
    },
    async listDirectory(path) {
      return readdirSync(checkPath(path)).flatMap(name => {
        // Another thread can delete an entry between the listing and its stat.
        const stats = statSync(join(path, name), { throwIfNoEntry: false });
        return stats ? { name, isDirectory: stats.isDirectory(), sizeBytes: stats.size } : [];
      });
    },
    getFileSize: async path => (await fs.stat(checkPath(path))).size,
    async readHeader(path, byteCount) {
      const file = await fs.open(checkPath(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(byteCount), 0, byteCount, 0);
        return buffer.slice(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    readText: async path => fs.readFile(checkPath(path), 'utf8'),
    writeText: async (path, text) => fs.writeFile(checkPath(path), text),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFile(checkPath(sourcePath), checkPath(destinationPath), constants.COPYFILE_EXCL),
    async movePath(sourcePath, destinationPath) {
      if (existsSync(checkPath(destinationPath))) {
        throw new AppError('io-failed', `destinationPath ${destinationPath} exists`);
      }
      await fs.rename(checkPath(sourcePath), destinationPath);
    },
    deletePath: async path => fs.rm(checkPath(path), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(dataDirectory);
      return bavail * bsize;
    },
    getFileUri: path => pathToFileURL(checkPath(path)).href,
  };
}
