import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../src/native/permissions';
import { closeStream } from '../media/capture';
import { SettingsSheet } from '../sheets/SettingsSheet';
import { showOtherApp } from '../sheets/show-sheet';
import { host } from '../transport/host';

type CaptureName = 'microphone' | 'camera';

async function hasBrowserPermission(name: CaptureName): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

async function requestBrowserPermission(name: CaptureName): Promise<boolean> {
  if (await hasBrowserPermission(name)) {
    return true;
  }
  try {
    closeStream(
      await navigator.mediaDevices.getUserMedia({
        audio: name === 'microphone',
        video: name === 'camera',
      }),
    );
    return true;
  } catch (error) {
    // A missing or busy device is not a refusal. Opening it reports the failure.
    return (error as DOMException).name !== 'NotAllowedError';
  }
}

/** The microphone and the camera need the browser's permission as well as the phone setting. */
async function getStatus(
  name: PermissionName,
  askBrowser: (name: CaptureName) => Promise<boolean>,
): Promise<PermissionStatus> {
  const status = (await host.readPhoneSettings())[name];
  if (status === 'granted' && (name === 'microphone' || name === 'camera')) {
    return (await askBrowser(name)) ? 'granted' : 'denied';
  }
  return status;
}

export const permissions: Permissions = {
  checkPermission: name => getStatus(name, hasBrowserPermission),
  requestPermission: name => getStatus(name, requestBrowserPermission),
  async openSettings() {
    const settings = await host.readPhoneSettings();
    await showOtherApp(onClose => (
      <SettingsSheet settings={settings} onChange={host.updatePhoneSettings} onClose={onClose} />
    ));
  },
};
