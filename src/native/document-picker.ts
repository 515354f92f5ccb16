import type { DeliveryOutcome, OutgoingFile } from './share-sheet';

export type MediaKind = 'audio' | 'video';

export interface PickedFile {
  /** Meaningful only to the DocumentPicker. */
  uri: string;
  /** The user's own file name: any text, with any extension. */
  fileName: string;
  /** 0 if the file's provider does not report it. */
  sizeBytes: number;
}

/** The system's Files dialogs. */
export interface DocumentPicker {
  /** Resolves with undefined if the user dismisses the dialog. */
  pickFile(kind: MediaKind): Promise<PickedFile | undefined>;
  /** From the file's header, without copying it. 0 if it is unknown. */
  estimateDurationSec(file: PickedFile): Promise<number>;
  /** Leaves the user's original unchanged. Call it at most once per picked file. */
  copyPickedFile(file: PickedFile, destinationPath: string): Promise<void>;
  /** Deletes what `copyPickedFile` left behind when the app was terminated. */
  deletePartialCopies(): Promise<void>;
  /** Saves a copy where the user chooses. */
  saveFile(file: OutgoingFile): Promise<DeliveryOutcome>;
}
