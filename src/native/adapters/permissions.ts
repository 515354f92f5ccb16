import { Platform } from 'react-native';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';

import type { Permissions } from '../permissions';
import { combineStatuses, getAndroidPermissions, IOS_PERMISSIONS } from './permission-rules';

const systemPermissions =
  Platform.OS === 'android' ? getAndroidPermissions(Platform.Version) : IOS_PERMISSIONS;

export const permissions: Permissions = {
  checkPermission: async name => combineStatuses(await checkMultiple(systemPermissions[name])),
  requestPermission: async name => combineStatuses(await requestMultiple(systemPermissions[name])),
  openSettings: () => openSettings('application'),
};
