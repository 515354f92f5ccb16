export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** Meaningless for a directory. */
  sizeBytes: number;
}

/**
 * The app's own files. Paths are absolute and are not URLs.
 *
 * No write is atomic: termination or a full disk can leave a truncated file. Rejections carry no
 * reliable cause, because iOS reports every failed write as a missing file.
 */
export interface FileStore {
  /** Changes across iOS updates, so never store it. */
  documentDirectory: string;
  /** The system may empty it while the app is not running. */
  cacheDirectory: string;
  hasPath(path: string): Promise<boolean>;
  /** Also creates the parents, and excludes the directory from cloud backup. It may exist. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFileSize(path: string): Promise<number>;
  /** The first `byteCount` bytes, or the whole file if it is shorter. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Truncates an existing file in place, then writes UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** If `destinationPath` exists, iOS rejects and Android overwrites it. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /**
   * Renames a file or a directory. If `destinationPath` exists, iOS rejects and Android overwrites
   * it.
   */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive and not atomic. Does nothing if `path` is missing. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI from which image and video views can load `path`. */
  getFileUri(path: string): string;
}
