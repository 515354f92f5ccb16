import type { Permission, PermissionStatus as SystemStatus } from 'react-native-permissions';

import type { PermissionName, PermissionStatus } from '../permissions';

const ANDROID_13_API_LEVEL = 33;
const ANDROID_14_API_LEVEL = 34;
const SELECTED_MEDIA_PERMISSION = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';

/** The system permissions to request together. Any one of them gives access. */
export type PermissionTable = Record<PermissionName, Permission[]>;

export const IOS_PERMISSIONS: PermissionTable = {
  microphone: ['ios.permission.MICROPHONE'],
  camera: ['ios.permission.CAMERA'],
  readPhotos: ['ios.permission.PHOTO_LIBRARY'],
  // camera-roll reads each saved video back, which would prompt for read access after the save.
  savePhotos: ['ios.permission.PHOTO_LIBRARY', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
};

function getAndroidReadPermissions(apiLevel: number): Permission[] {
  if (apiLevel >= ANDROID_14_API_LEVEL) {
    return ['android.permission.READ_MEDIA_VIDEO', SELECTED_MEDIA_PERMISSION];
  }
  return apiLevel >= ANDROID_13_API_LEVEL
    ? ['android.permission.READ_MEDIA_VIDEO']
    : ['android.permission.READ_EXTERNAL_STORAGE'];
}

export function getAndroidPermissions(apiLevel: number): PermissionTable {
  return {
    microphone: ['android.permission.RECORD_AUDIO'],
    camera: ['android.permission.CAMERA'],
    readPhotos: getAndroidReadPermissions(apiLevel),
    // Adding to the library needs no permission from Android 10, the app's minimum.
    savePhotos: [],
  };
}

/** Reduces the statuses of one `PermissionTable` entry to the widest access among them. */
export function combineStatuses(
  systemStatuses: Partial<Record<Permission, SystemStatus>>,
): PermissionStatus {
  const statuses = Object.entries(systemStatuses).map(([permission, status]) =>
    permission === SELECTED_MEDIA_PERMISSION && status === 'granted' ? 'limited' : status,
  );
  if (statuses.length === 0 || statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('limited') ? 'limited' : 'denied';
}
