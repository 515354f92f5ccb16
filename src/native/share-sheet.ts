/** A file that leaves the app. It must be in the cache directory, or Android cannot share it. */
export interface OutgoingFile {
  /** Ends in `fileName`, because iOS takes the name from the path. */
  path: string;
  fileName: string;
  mimeType: string;
}

export type DeliveryOutcome = 'completed' | 'dismissed';

export interface ShareSheet {
  /** The receiving app can still be reading the file after this resolves. */
  shareFile(file: OutgoingFile): Promise<DeliveryOutcome>;
}
