import { AppError, getErrorCode } from '../../native/errors';
import type { FileStore } from '../../native/file-store';

/** Both systems refuse an app's writes while they still report up to about this much free space. */
const RESERVED_BYTES = 50_000_000;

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
