import { AppError, getErrorCode } from '../../native/errors';
import type { DirectoryEntry, FileStore } from '../../native/file-store';

/** Both systems refuse an app's writes while they still report up to about this much free space. */
const RESERVED_BYTES = 50_000_000;

/** A failed read of an existing path still rejects, so that it is never mistaken for lost data. */
async function readIfPresent<Content>(
  fileStore: FileStore,
  path: string,
  read: () => Promise<Content>,
): Promise<Content | undefined> {
  try {
    return await read();
  } catch (error) {
    if (await fileStore.hasPath(path)) {
      throw error;
    }
    return undefined;
  }
}

/** Empty for a missing directory. */
export async function listEntries(fileStore: FileStore, path: string): Promise<DirectoryEntry[]> {
  return (await readIfPresent(fileStore, path, () => fileStore.listDirectory(path))) ?? [];
}

/** 0 for a missing file. */
export async function readFileSize(fileStore: FileStore, path: string): Promise<number> {
  return (await readIfPresent(fileStore, path, () => fileStore.getFileSize(path))) ?? 0;
}

/** Undefined unless `text` is JSON. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** Undefined for a missing or truncated file. */
export async function readJson(fileStore: FileStore, path: string): Promise<unknown> {
  return parseJson(await readIfPresent(fileStore, path, () => fileStore.readText(path)));
}

/** The file libraries report no reliable cause, so the free space decides which code `work` gets. */
export async function classifyFileErrors<Result>(
  fileStore: FileStore,
  work: Promise<Result>,
  requiredBytes = 0,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    if (!['unknown', 'io-failed'].includes(getErrorCode(error))) {
      throw error;
    }
    const freeBytes = await fileStore.getFreeBytes().catch(() => Infinity);
    const isFull = freeBytes < requiredBytes + RESERVED_BYTES;
    throw new AppError(isFull ? 'storage-full' : 'io-failed', String(error));
  }
}
