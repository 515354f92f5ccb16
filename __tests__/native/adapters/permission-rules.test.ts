import {
  combineStatuses,
  getAndroidPermissions,
} from '../../../src/native/adapters/permission-rules';

const READ_STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const READ_VIDEO = 'android.permission.READ_MEDIA_VIDEO';
const READ_SELECTED = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';
const PHOTOS = 'ios.permission.PHOTO_LIBRARY';
const PHOTOS_ADD_ONLY = 'ios.permission.PHOTO_LIBRARY_ADD_ONLY';

test.each([
  [32, [READ_STORAGE]],
  [33, [READ_VIDEO]],
  [34, [READ_VIDEO, READ_SELECTED]],
])('reads the library on API level %d with %j', (apiLevel, expected) => {
  expect(getAndroidPermissions(apiLevel).readPhotos).toEqual(expected);
});

test('grants access that needs no system permission', () => {
  expect(combineStatuses({})).toBe('granted');
});

test.each(['denied', 'blocked', 'unavailable'] as const)('maps %s to denied', status => {
  expect(combineStatuses({ [PHOTOS]: status })).toBe('denied');
});

test('reports a selection of iOS videos as limited', () => {
  expect(combineStatuses({ [PHOTOS]: 'limited' })).toBe('limited');
});

test('reports a selection of Android videos as limited', () => {
  expect(combineStatuses({ [READ_VIDEO]: 'denied', [READ_SELECTED]: 'granted' })).toBe('limited');
});

test('reports access to all Android videos as granted', () => {
  expect(combineStatuses({ [READ_VIDEO]: 'granted', [READ_SELECTED]: 'granted' })).toBe('granted');
});

test('allows saving with add-only access', () => {
  expect(combineStatuses({ [PHOTOS]: 'blocked', [PHOTOS_ADD_ONLY]: 'granted' })).toBe('granted');
});
