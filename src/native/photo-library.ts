export interface LibraryVideo {
  /** For `MediaPlatform.copyLibraryVideo`. Unique within the library. */
  assetUri: string;
  /** For an `Image`. */
  thumbnailUri: string;
  /** Android truncates it to whole seconds. */
  durationSec: number;
  /** 0 if the library does not report it. */
  sizeBytes: number;
  /** ISO 8601. */
  createdAt: string;
}

export interface VideoPage {
  videos: LibraryVideo[];
  /** Undefined on the last page. */
  nextCursor?: string;
}

export interface PhotoLibrary {
  /** Newest first. Needs the `readPhotos` permission. */
  listVideos(cursor?: string): Promise<VideoPage>;
  /** Under limited access, lets the user change which videos the app can see. */
  editLimitedSelection(): Promise<void>;
  /** Needs the `savePhotos` permission. The library accepts no audio-only file. */
  saveVideo(path: string): Promise<void>;
}
