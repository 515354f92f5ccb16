export type PermissionName = 'microphone' | 'camera' | 'readPhotos' | 'savePhotos';

/** `limited`: usable, but the app sees only the library items that the user selected. */
export type PermissionStatus = 'granted' | 'limited' | 'denied';

export interface Permissions {
  /** Never prompts. A permission that was not requested yet is `denied`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
