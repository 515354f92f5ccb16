import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import type { Device } from '../../src/native/device';
import { camera } from './stand-ins/CameraView';
import { documentPicker } from './stand-ins/document-picker';
import { dspEngine } from './stand-ins/dsp-engine';
import { fileStore } from './stand-ins/file-store';
import { GradientView } from './stand-ins/GradientView';
import { mediaPlatform } from './stand-ins/media-platform';
import { permissions } from './stand-ins/permissions';
import { openPhotos, photoLibrary } from './stand-ins/photo-library';
import { VideoView } from './stand-ins/VideoView';
import { downloadFile } from './transport/files';
import { host } from './transport/host';

const device: Device = {
  dspEngine,
  mediaPlatform,
  fileStore,
  keyValueStore: { getItem: host.getItem, setItem: host.setItem, removeItem: host.removeItem },
  documentPicker,
  photoLibrary,
  shareSheet: { shareFile: downloadFile },
  permissions,
  // A desktop has no vibration motor.
  haptics: { playTick() {} },
  camera,
  VideoView,
  GradientView,
};

window.addEventListener('open-photos', openPhotos);
window.addEventListener('open-settings', permissions.openSettings);

// Lets the browser's console and the end-to-end tests inspect, delay or fail a device call.
Object.assign(window, { device });
window.dispatchEvent(new Event('device-created'));

createRoot(document.getElementById('root')!).render(<App device={device} />);
