import fs from 'node:fs';
import { join, resolve } from 'node:path';

import type { FileStore } from '../../../src/native/file-store';
import type { KeyValueStore } from '../../../src/native/key-value-store';
import { createNodeFileStore } from '../../host/node-file-store';
import { type PhoneSettings, readPhoneSettings, updatePhoneSettings } from './phone-settings';

export interface LibraryFile {
  path: string;
  sizeBytes: number;
  /** ISO 8601. */
  createdAt: string;
}

export interface StorageFunctions extends FileStore, KeyValueStore {
  getDirectories(): Record<'documentDirectory' | 'cacheDirectory' | 'libraryDirectory', string>;
  /** Newest first. */
  listLibraryFiles(): LibraryFile[];
  readPhoneSettings(): PhoneSettings;
  updatePhoneSettings(changes: Partial<PhoneSettings>): void;
}

/** Stores one file per key. Its I/O is synchronous, so that writes to a key keep their order. */
function createKeyValueStore(directory: string): KeyValueStore {
  const getPath = (key: string): string => join(directory, `${encodeURIComponent(key)}.txt`);
  fs.mkdirSync(directory, { recursive: true });
  return {
    getItem: async key =>
      fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null,
    setItem: async (key, value) => fs.writeFileSync(getPath(key), value),
    removeItem: async key => fs.rmSync(getPath(key), { force: true }),
  };
}

function listLibraryFiles(libraryDirectory: string): LibraryFile[] {
  return fs
    .readdirSync(libraryDirectory)
    .map(name => {
      const path = join(libraryDirectory, name);
      const { size, mtime } = fs.statSync(path);
      return { path, sizeBytes: size, createdAt: mtime.toISOString() };
    })
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** Everything that the phone stores, in `dataDirectory`. */
export function createStorageFunctions(dataDirectory: string): StorageFunctions {
  const fileStore = createNodeFileStore(dataDirectory);
  const { documentDirectory, cacheDirectory } = fileStore;
  const libraryDirectory = resolve(dataDirectory, 'photo-library');
  fs.mkdirSync(libraryDirectory, { recursive: true });
  return {
    ...fileStore,
    ...createKeyValueStore(join(dataDirectory, 'key-value-store')),
    getFreeBytes: async () =>
      readPhoneSettings(dataDirectory).freeBytes ?? fileStore.getFreeBytes(),
    getDirectories: () => ({ documentDirectory, cacheDirectory, libraryDirectory }),
    listLibraryFiles: () => listLibraryFiles(libraryDirectory),
    readPhoneSettings: () => readPhoneSettings(dataDirectory),
    updatePhoneSettings: changes => updatePhoneSettings(dataDirectory, changes),
  };
}
