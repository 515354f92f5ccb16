import type { ComponentType, Ref } from 'react';

import type { RecordingEnd } from './audio-module';

export type CameraFacing = 'front' | 'back';

/** Available after `onReady`. */
export interface CameraHandle {
  /**
   * Records video with sound. Rejects if recording cannot start. Otherwise resolves once the file is
   * closed, whatever ended the recording; after an interruption the file may be unplayable.
   */
  recordVideo(outputPath: string, maxDurationSec: number): Promise<RecordingEnd>;
  /** Does nothing unless `recordVideo` is pending. */
  stopRecording(): void;
  getRecordedDurationSec(): number;
}

/** The view fills its parent, cropping the picture. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  /** Called each time the preview starts, also after `facing` changes. */
  onReady(): void;
  /** The phone has no such camera, or it failed to start. */
  onUnavailable(): void;
}

export interface Camera {
  /** The extension that `recordVideo` needs. iOS loses the sound of long takes named `.mp4`. */
  fileExtension: 'mov' | 'mp4';
  View: ComponentType<CameraViewProps>;
}
