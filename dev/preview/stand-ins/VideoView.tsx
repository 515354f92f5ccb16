import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { VideoViewProps } from '../../../src/native/video-view';

const SEEK_TIMEOUT_MS = 500;

function seekVideo(video: HTMLVideoElement, positionSec: number): Promise<void> {
  return new Promise(resolve => {
    video.addEventListener('seeked', () => resolve(), { once: true });
    setTimeout(resolve, SEEK_TIMEOUT_MS);
    video.currentTime = positionSec;
  });
}

export function VideoView({ ref, uri, isPlaying, onLoad, onError }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => {
    const video = videoRef.current!;
    return {
      seek: positionSec => seekVideo(video, positionSec),
      getPositionSec: async () => video.currentTime,
    };
  }, []);

  const handlePlayError = useEffectEvent((error: DOMException) => {
    // `pause` aborts a `play` that is still pending.
    if (error.name !== 'AbortError') {
      onError();
    }
  });

  useEffect(() => {
    if (isPlaying) {
      videoRef.current!.play().catch(error => handlePlayError(error));
    } else {
      videoRef.current!.pause();
    }
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      className="phone-fill"
      src={uri}
      preload="auto"
      muted
      // A video whose codec the browser lacks still loads, with a size of 0.
      onLoadedData={event => (event.currentTarget.videoWidth > 0 ? onLoad() : onError())}
      onError={() => onError()}
    />
  );
}
