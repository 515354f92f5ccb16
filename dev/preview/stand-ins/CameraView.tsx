import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { Camera, CameraViewProps } from '../../../src/native/camera-view';
import { closeStream, openCaptureStream } from '../media/capture';
import { getRecordedDurationSec, recordVideo, stopVideoRecording } from '../media/video-recorder';

const FACING_MODES = { front: 'user', back: 'environment' };

function CameraView({ ref, facing, onReady, onUnavailable }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      recordVideo: (outputPath, maxDurationSec) =>
        recordVideo(videoRef.current!.srcObject as MediaStream, outputPath, maxDurationSec),
      stopRecording: stopVideoRecording,
      getRecordedDurationSec,
    }),
    [],
  );

  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = videoRef.current!;
    const openedStream = openCaptureStream({ facingMode: FACING_MODES[facing] }).then(
      stream => (video.srcObject = stream),
      () => reportUnavailable(),
    );
    return () => {
      openedStream.then(stream => stream && closeStream(stream));
    };
  }, [facing]);

  return (
    <video
      ref={videoRef}
      className="phone-fill"
      data-facing={facing}
      autoPlay
      muted
      onLoadedData={() => onReady()}
    />
  );
}

export const camera: Camera = { fileExtension: 'mp4', View: CameraView };
