import type { DocumentPicker } from '../../../src/native/document-picker';
import { estimateDurationSec } from '../media/probe';
import { FilesSheet } from '../sheets/FilesSheet';
import { showSheet } from '../sheets/show-sheet';
import { downloadFile, writeFile } from '../transport/files';

const filesByUri = new Map<string, File>();

export const documentPicker: DocumentPicker = {
  async pickFile(kind) {
    const file = await showSheet<File>(onClose => <FilesSheet kind={kind} onClose={onClose} />);
    if (!file) {
      return undefined;
    }
    const uri = crypto.randomUUID();
    filesByUri.set(uri, file);
    return { uri, fileName: file.name, sizeBytes: file.size };
  },
  estimateDurationSec: ({ uri }) => estimateDurationSec(filesByUri.get(uri)!),
  copyPickedFile: ({ uri }, destinationPath) =>
    writeFile(destinationPath, filesByUri.get(uri)!).finally(() => filesByUri.delete(uri)),
  // `copyPickedFile` writes straight to its destination.
  async deletePartialCopies() {},
  saveFile: downloadFile,
};
