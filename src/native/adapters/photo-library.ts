import { CameraRoll, type PhotoIdentifier } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { openPhotoPicker } from 'react-native-permissions';

import { AppError, type ErrorCode } from '../errors';
import type { LibraryVideo, PhotoLibrary } from '../photo-library';
import { getFileUri } from './file-uri';
import { permissions } from './permissions';

/** About three screens of the video grid. */
const PAGE_SIZE = 60;

const ACCESS_DENIED_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
  'E_UNABLE_TO_LOAD_PERMISSION',
];

interface LibraryError extends Error {
  code: string;
  /** iOS only: the domain of the system's error, or "RCTErrorDomain" if there was none. */
  domain?: string;
}

/** With add-only access iOS saves the video, then rejects because it cannot read the video back. */
function isReadBackFailure({ code, domain }: LibraryError): boolean {
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

function getLibraryErrorCode({ code, message }: LibraryError): ErrorCode {
  if (ACCESS_DENIED_CODES.includes(code)) {
    return 'photos-denied';
  }
  return message.includes('ENOSPC') ? 'storage-full' : 'io-failed';
}

function throwAppError(error: LibraryError): never {
  throw new AppError(getLibraryErrorCode(error), `${error.code}: ${error.message}`);
}

function createLibraryVideo({ node }: PhotoIdentifier): LibraryVideo {
  return {
    assetUri: node.image.uri,
    // On both platforms, `Image` shows a frame of the video at a library URI.
    thumbnailUri: node.image.uri,
    // Android gives null for a video whose metadata it cannot read.
    durationSec: node.image.playableDuration ?? 0,
    sizeBytes: node.image.fileSize ?? 0,
    createdAt: new Date(node.timestamp * 1000).toISOString(),
  };
}

export const photoLibrary: PhotoLibrary = {
  async listVideos(cursor) {
    const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
      assetType: 'Videos',
      first: PAGE_SIZE,
      after: cursor,
      include: ['playableDuration', 'fileSize'],
    }).catch(throwAppError);
    return {
      videos: edges.map(createLibraryVideo),
      nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : undefined,
    };
  },

  async editLimitedSelection() {
    if (Platform.OS === 'ios') {
      await openPhotoPicker();
    } else {
      // Android shows its selection dialog for a repeated request.
      await permissions.requestPermission('readPhotos');
    }
  },

  async saveVideo(path) {
    await CameraRoll.saveAsset(getFileUri(path), { type: 'video' }).catch((error: LibraryError) => {
      if (!isReadBackFailure(error)) {
        throwAppError(error);
      }
    });
  },
};
