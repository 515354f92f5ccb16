import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useVideoOutput, Camera as VisionCamera } from 'react-native-vision-camera';

import type { Camera, CameraViewProps } from '../camera-view';
import { VideoRecording } from './video-recording';

function CameraView({ ref, facing, onReady, onUnavailable }: CameraViewProps): ReactElement {
  const videoOutput = useVideoOutput({ enableAudio: true });
  const recordingRef = useRef<VideoRecording>(undefined);
  const isRunningRef = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      recordVideo(outputPath, maxDurationSec) {
        recordingRef.current = new VideoRecording();
        return recordingRef.current.record(videoOutput, outputPath, maxDurationSec).finally(() => {
          recordingRef.current = undefined;
        });
      },
      stopRecording: () => recordingRef.current?.stop(),
      getRecordedDurationSec: () => recordingRef.current?.getDurationSec() ?? 0,
    }),
    [videoOutput],
  );

  useEffect(() => {
    return () => {
      recordingRef.current?.stop();
    };
  }, []);

  function handleStarted(): void {
    isRunningRef.current = true;
    onReady();
  }

  function handleStopped(): void {
    isRunningRef.current = false;
  }

  // iOS changes cameras without restarting the session, so no `onStarted` follows.
  function handleConfigured(): void {
    if (isRunningRef.current) {
      onReady();
    }
  }

  // During a take, the result of `recordVideo` reports the failure, so that the file is kept.
  function handleError(): void {
    if (!recordingRef.current) {
      onUnavailable();
    }
  }

  return (
    <VisionCamera
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      device={facing}
      outputs={[videoOutput]}
      isActive
      onStarted={handleStarted}
      onStopped={handleStopped}
      onConfigured={handleConfigured}
      onError={handleError}
    />
  );
}

export const camera: Camera = {
  fileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
  View: CameraView,
};
