import type { DirectoryEntry, FileStore } from '../../native/file-store';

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
