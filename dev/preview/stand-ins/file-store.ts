import type { FileStore } from '../../../src/native/file-store';
import { getFileUrl } from '../transport/files';
import { host } from '../transport/host';

const { documentDirectory, cacheDirectory } = await host.getDirectories();

export const fileStore: FileStore = {
  documentDirectory,
  cacheDirectory,
  getFileUri: getFileUrl,
  hasPath: host.hasPath,
  createDirectory: host.createDirectory,
  listDirectory: host.listDirectory,
  getFileSize: host.getFileSize,
  readHeader: host.readHeader,
  readText: host.readText,
  writeText: host.writeText,
  copyFile: host.copyFile,
  movePath: host.movePath,
  deletePath: host.deletePath,
  getFreeBytes: host.getFreeBytes,
};
