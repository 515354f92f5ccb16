import type { DocumentPicker, PickedFile } from '../../src/native/document-picker';
import { AppError } from '../../src/native/errors';
import type { DeliveryOutcome, OutgoingFile, ShareSheet } from '../../src/native/share-sheet';
import type { FakeCalls } from './fake-calls';
import {
  createFakeAudio,
  encodeFakeMedia,
  type FakeMedia,
  type FakeMediaFiles,
} from './fake-media';

/** A system dialog that receives a file. */
interface FakeDestination {
  /** What the user does with the dialog. */
  outcome: DeliveryOutcome;
  /** Oldest first. */
  receivedFiles: (OutgoingFile & { media: FakeMedia })[];
}

export interface FakeShareSheet extends ShareSheet, FakeDestination {}

export interface FakeDocumentPicker extends DocumentPicker, FakeDestination {
  /** Sets the result of the next `pickFile`, which is otherwise dismissed. A string is raw content. */
  offerFile(fileName: string, content?: FakeMedia | string): PickedFile;
}

async function receiveFile(
  destination: FakeDestination,
  files: FakeMediaFiles,
  file: OutgoingFile,
): Promise<DeliveryOutcome> {
  if (destination.outcome === 'completed') {
    destination.receivedFiles.push({ ...file, media: await files.readMedia(file.path) });
  }
  return destination.outcome;
}

export function createFakeShareSheet(files: FakeMediaFiles, calls: FakeCalls): FakeShareSheet {
  const sheet: FakeShareSheet = {
    outcome: 'completed',
    receivedFiles: [],
    async shareFile(file) {
      await calls.runCall('shareFile');
      return receiveFile(sheet, files, file);
    },
  };
  return sheet;
}

export function createFakeDocumentPicker(
  files: FakeMediaFiles,
  calls: FakeCalls,
): FakeDocumentPicker {
  const documentsByUri = new Map<string, { text: string; headerDurationSec: number }>();
  let offeredFile: PickedFile | undefined;

  const picker: FakeDocumentPicker = {
    outcome: 'completed',
    receivedFiles: [],
    offerFile(fileName, content = createFakeAudio()) {
      const text = typeof content === 'string' ? content : encodeFakeMedia(content);
      const uri = `content://documents/${documentsByUri.size}`;
      const headerDurationSec =
        typeof content === 'string' ? 0 : (content.headerDurationSec ?? content.durationSec);
      documentsByUri.set(uri, { text, headerDurationSec });
      offeredFile = { uri, fileName, sizeBytes: text.length };
      return offeredFile;
    },
    async pickFile() {
      await calls.runCall('pickFile');
      const file = offeredFile;
      offeredFile = undefined;
      return file;
    },
    async estimateDurationSec({ uri }) {
      await calls.runCall('estimateDurationSec');
      return documentsByUri.get(uri)?.headerDurationSec ?? 0;
    },
    async copyPickedFile({ uri }, destinationPath) {
      await calls.runCall('copyPickedFile');
      const content = documentsByUri.get(uri)?.text;
      if (content === undefined) {
        throw new AppError('file-missing', `uri ${uri} was not offered`);
      }
      await files.writeContent(destinationPath, content);
    },
    // `copyPickedFile` writes straight to its destination.
    async deletePartialCopies() {},
    async saveFile(file) {
      await calls.runCall('saveFile');
      return receiveFile(picker, files, file);
    },
  };
  return picker;
}
