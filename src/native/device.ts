import type { ComponentType } from 'react';

import type { DspEngine, MediaPlatform } from './audio-module';
import type { Camera } from './camera-view';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { GradientViewProps } from './gradient-view';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photo-library';
import type { ShareSheet } from './share-sheet';
import type { VideoViewProps } from './video-view';

/** Everything native. The entry point passes it to `App`. */
export interface Device {
  dspEngine: DspEngine;
  mediaPlatform: MediaPlatform;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  documentPicker: DocumentPicker;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  permissions: Permissions;
  haptics: Haptics;
  camera: Camera;
  VideoView: ComponentType<VideoViewProps>;
  GradientView: ComponentType<GradientViewProps>;
}
