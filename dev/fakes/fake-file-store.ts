import type { FileStore } from '../../src/native/file-store';
import { getParentPath, type FakeDisk } from './fake-disk';
import type { StorageFaults } from './storage-faults';

export type FakePlatform = 'ios' | 'android';

/** Behaves like react-native-fs on `platform`: only a rename is atomic. */
export function createFakeFileStore(
  disk: FakeDisk,
  faults: StorageFaults,
  platform: FakePlatform,
  containerDirectory: string,
): FileStore {
  const documentDirectory = `${containerDirectory}/documents`;
  const cacheDirectory = `${containerDirectory}/cache`;
  disk.createDirectory(documentDirectory);
  disk.createDirectory(cacheDirectory);

  function runRead<Result>(name: string, target: string, read: () => Result): Promise<Result> {
    return faults.runOperation({ name, target, isWrite: false }, read);
  }

  function runAtomicWrite(name: string, target: string, write: () => void): Promise<void> {
    return faults.runOperation({ name, target, isWrite: true }, write);
  }

  function runWrite(
    name: string,
    target: string,
    write: (fraction: number) => void,
  ): Promise<void> {
    return faults.runOperation({ name, target, isWrite: true }, () => write(1), write);
  }

  function writePrefix(path: string, content: string, fraction: number): void {
    disk.writeFile(path, content.slice(0, content.length * fraction));
  }

  function checkDestination(path: string): void {
    disk.checkDirectory(getParentPath(path));
    if (platform === 'ios' ? disk.hasPath(path) : disk.directories.has(path)) {
      throw new Error(`EEXIST: ${path} exists`);
    }
  }

  return {
    documentDirectory,
    cacheDirectory,
    hasPath: path => runRead('hasPath', path, () => disk.hasPath(path)),
    createDirectory: path =>
      runAtomicWrite('createDirectory', path, () => disk.createDirectory(path)),
    listDirectory: path =>
      runRead('listDirectory', path, () => {
        disk.checkDirectory(path);
        return disk
          .listTree(path)
          .filter(entryPath => getParentPath(entryPath) === path)
          .map(entryPath => ({
            name: entryPath.slice(path.length + 1),
            isDirectory: disk.directories.has(entryPath),
            sizeBytes: disk.files.get(entryPath)?.length ?? 0,
          }));
      }),
    getFileSize: path => runRead('getFileSize', path, () => disk.readFile(path).length),
    readHeader: (path, byteCount) =>
      runRead('readHeader', path, () =>
        Uint8Array.from(disk.readFile(path).slice(0, byteCount), byte => byte.charCodeAt(0)),
      ),
    readText: path => runRead('readText', path, () => disk.readFile(path)),
    writeText: (path, text) =>
      runWrite('writeText', path, fraction => writePrefix(path, text, fraction)),
    copyFile: (sourcePath, destinationPath) =>
      runWrite('copyFile', destinationPath, fraction => {
        checkDestination(destinationPath);
        writePrefix(destinationPath, disk.readFile(sourcePath), fraction);
      }),
    movePath: (sourcePath, destinationPath) =>
      runAtomicWrite('movePath', destinationPath, () => {
        if (!disk.hasPath(sourcePath)) {
          throw new Error(`ENOENT: nothing at ${sourcePath}`);
        }
        checkDestination(destinationPath);
        disk.moveTree(sourcePath, destinationPath);
      }),
    deletePath: path =>
      runWrite('deletePath', path, fraction => {
        const paths = disk.listTree(path);
        paths.slice(0, paths.length * fraction).forEach(entryPath => disk.deleteEntry(entryPath));
      }),
    getFreeBytes: () => runRead('getFreeBytes', containerDirectory, () => disk.getFreeBytes()),
    getFileUri: path => `file://${encodeURI(path)}`,
  };
}
