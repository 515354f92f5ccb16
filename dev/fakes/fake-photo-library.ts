import { AppError } from '../../src/native/errors';
import type { LibraryVideo, PhotoLibrary } from '../../src/native/photo-library';
import type { FakeCalls } from './fake-calls';
import {
  createFakeVideo,
  encodeFakeMedia,
  type FakeMedia,
  type FakeMediaFiles,
} from './fake-media';

export interface FakePhotoLibrary extends PhotoLibrary {
  pageSize: number;
  /** What the app saved, oldest first. */
  savedVideos: FakeMedia[];
  /** Adds the newest video. `overrides` changes only what the library reports about it. */
  addVideo(media?: FakeMedia, overrides?: Partial<LibraryVideo>): LibraryVideo;
  getMedia(assetUri: string): FakeMedia;
}

export function createFakePhotoLibrary(files: FakeMediaFiles, calls: FakeCalls): FakePhotoLibrary {
  const assets: { video: LibraryVideo; media: FakeMedia }[] = [];

  const library: FakePhotoLibrary = {
    pageSize: 60,
    savedVideos: [],
    addVideo(media = createFakeVideo(), overrides = {}) {
      const assetUri = `ph://video-${assets.length}`;
      const video = {
        assetUri,
        thumbnailUri: assetUri,
        durationSec: media.durationSec,
        sizeBytes: encodeFakeMedia(media).length,
        createdAt: new Date().toISOString(),
        ...overrides,
      };
      assets.unshift({ video, media });
      return video;
    },
    getMedia(assetUri) {
      const asset = assets.find(({ video }) => video.assetUri === assetUri);
      if (!asset) {
        throw new AppError('file-missing', `assetUri ${assetUri} is not in the library`);
      }
      return asset.media;
    },
    async listVideos(cursor = '0') {
      await calls.runCall('listVideos');
      const endIndex = Number(cursor) + library.pageSize;
      return {
        videos: assets.slice(Number(cursor), endIndex).map(asset => asset.video),
        nextCursor: endIndex < assets.length ? String(endIndex) : undefined,
      };
    },
    async editLimitedSelection() {},
    async saveVideo(path) {
      await calls.runCall('saveVideo');
      const media = await files.readMedia(path);
      if (!media.videoTrack) {
        throw new Error(`${path} has no video track`);
      }
      library.savedVideos.push(media);
    },
  };
  return library;
}
