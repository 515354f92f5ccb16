import type { Device } from '../device';
import { dspEngine, mediaPlatform } from './audio-module';
import { camera } from './camera';
import { documentPicker } from './document-picker';
import { fileStore } from './file-store';
import { GradientView } from './GradientView';
import { haptics } from './haptics';
import { keyValueStore } from './key-value-store';
import { permissions } from './permissions';
import { photoLibrary } from './photo-library';
import { shareSheet } from './share-sheet';
import { VideoView } from './VideoView';

export const device: Device = {
  dspEngine,
  mediaPlatform,
  fileStore,
  keyValueStore,
  documentPicker,
  photoLibrary,
  shareSheet,
  permissions,
  haptics,
  camera,
  VideoView,
  GradientView,
};
