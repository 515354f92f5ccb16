import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { photoLibrary } from '../../../src/native/adapters/photo-library';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), saveAsset: jest.fn() },
}));
jest.mock('react-native-permissions', () => ({}));

function createLibraryError(fields) {
  return Object.assign(new Error('Unknown error from a native module'), fields);
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('listVideos', () => {
  test('lists a video whose metadata is unreadable', async () => {
    const image = { uri: 'content://video/1', playableDuration: null, fileSize: null };
    CameraRoll.getPhotos.mockResolvedValue({
      edges: [{ node: { image, timestamp: 86400 } }],
      page_info: { has_next_page: false },
    });

    const { videos } = await photoLibrary.listVideos();

    expect(videos).toEqual([
      {
        assetUri: 'content://video/1',
        thumbnailUri: 'content://video/1',
        durationSec: 0,
        sizeBytes: 0,
        createdAt: '1970-01-02T00:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['ph://60', true],
    [undefined, false],
  ])('returns nextCursor %s when has_next_page is %s', async (expected, hasNextPage) => {
    CameraRoll.getPhotos.mockResolvedValue({
      edges: [],
      page_info: { has_next_page: hasNextPage, end_cursor: 'ph://60' },
    });

    const { nextCursor } = await photoLibrary.listVideos();

    expect(nextCursor).toBe(expected);
  });
});

describe('saveVideo', () => {
  test('succeeds with one saved video when add-only access prevents reading it back', async () => {
    CameraRoll.saveAsset.mockRejectedValue(
      createLibraryError({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' }),
    );

    await photoLibrary.saveVideo('/cache/A 1.mp4');

    expect(CameraRoll.saveAsset.mock.calls).toEqual([
      ['file:///cache/A%201.mp4', { type: 'video' }],
    ]);
  });

  test.each([
    [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, '[io-failed]'],
    [{ code: 'E_UNABLE_TO_SAVE' }, '[io-failed]'],
    [{ code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain' }, '[photos-denied]'],
    [{ code: 'EUNSPECIFIED', message: 'write failed: ENOSPC' }, '[storage-full]'],
  ])('reports %j as %s', async (fields, expectedCode) => {
    CameraRoll.saveAsset.mockRejectedValue(createLibraryError(fields));

    await expect(photoLibrary.saveVideo('/cache/a.mp4')).rejects.toThrow(expectedCode);
  });
});
