import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Mutex } from 'async-mutex';

import type { DocumentPicker } from '../document-picker';
import { AppError, type ErrorCode } from '../errors';
import { mediaPlatform } from './audio-module';
import { fileStore } from './file-store';
import { getFilePath, getFileUri } from './file-uri';

/** Fixed, so that the user's file name never becomes part of a path. */
const LOCAL_COPY_NAME = 'picked';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** A cancelled import's copy still runs, and its cleanup must not delete the next one. */
const copyMutex = new Mutex();

/** Resolves with undefined if the user dismisses the dialog. */
async function awaitDialog<Result>(dialog: Promise<Result[]>): Promise<Result | undefined> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

/** Only Android copies bytes, and it reports the cause as text. */
function getCopyErrorCode(message: string): ErrorCode {
  if (message.includes('ENOSPC')) {
    return 'storage-full';
  }
  return message.includes('No data was copied') ? 'unsupported-format' : 'io-failed';
}

/** `keepLocalCopy` creates a UUID directory in the cache, and does not name it when it fails. */
async function deleteLocalCopyDirectories(): Promise<void> {
  const entries = await fileStore.listDirectory(fileStore.cacheDirectory);
  for (const { name, isDirectory } of entries) {
    if (isDirectory && UUID_PATTERN.test(name)) {
      await fileStore.deletePath(`${fileStore.cacheDirectory}/${name}`);
    }
  }
}

async function copyDocument(uri: string, destinationPath: string): Promise<void> {
  try {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new AppError(getCopyErrorCode(copy.copyError), copy.copyError);
    }
    await fileStore.movePath(getFilePath(copy.localUri), destinationPath);
  } finally {
    await deleteLocalCopyDirectories();
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile(kind) {
    // iOS's `keepLocalCopy` moves the picked file, which in "open" mode is the user's original.
    const file = await awaitDialog(pick({ mode: 'import', type: types[kind] }));
    return file && { uri: file.uri, fileName: file.name ?? '', sizeBytes: file.size ?? 0 };
  },

  // Only Android gives a content URI. On iOS the copy is a rename, so an estimate saves no time.
  estimateDurationSec: async ({ uri }) =>
    uri.startsWith('content://') ? (await mediaPlatform.probeMedia(uri)).durationSec : 0,

  copyPickedFile: ({ uri }, destinationPath) =>
    copyMutex.runExclusive(() => copyDocument(uri, destinationPath)),

  deletePartialCopies: () => copyMutex.runExclusive(deleteLocalCopyDirectories),

  async saveFile({ path, fileName, mimeType }) {
    // Without `copy`, iOS moves the file.
    const savedFile = await awaitDialog(
      saveDocuments({ sourceUris: [getFileUri(path)], fileName, mimeType, copy: true }),
    );
    if (savedFile?.error) {
      throw new AppError('io-failed', savedFile.error);
    }
    return savedFile ? 'completed' : 'dismissed';
  },
};
