import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PermissionName, PermissionStatus } from '../../../src/native/permissions';

/** What a user changes in a phone's system settings. */
export interface PhoneSettings extends Record<PermissionName, PermissionStatus> {
  /** Reported in place of the disk's real free space. */
  freeBytes?: number;
}

const FILE_NAME = 'phone-settings.json';

const DEFAULT_SETTINGS: PhoneSettings = {
  microphone: 'granted',
  camera: 'granted',
  // A browser sees only the videos that the user selects, and this status lets them select more.
  readPhotos: 'limited',
  savePhotos: 'granted',
};

export function readPhoneSettings(dataDirectory: string): PhoneSettings {
  const path = join(dataDirectory, FILE_NAME);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : DEFAULT_SETTINGS;
}

export function updatePhoneSettings(dataDirectory: string, changes: Partial<PhoneSettings>): void {
  const settings = { ...readPhoneSettings(dataDirectory), ...changes };
  writeFileSync(join(dataDirectory, FILE_NAME), JSON.stringify(settings));
}
