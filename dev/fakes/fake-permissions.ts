import type { PermissionName, Permissions, PermissionStatus } from '../../src/native/permissions';

export interface FakePermissions extends Permissions {
  /** All are granted at first. */
  statuses: Record<PermissionName, PermissionStatus>;
  requestedNames: PermissionName[];
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      microphone: 'granted',
      camera: 'granted',
      readPhotos: 'granted',
      savePhotos: 'granted',
    },
    requestedNames: [],
    settingsOpenCount: 0,
    checkPermission: async name => permissions.statuses[name],
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.settingsOpenCount++;
    },
  };
  return permissions;
}
