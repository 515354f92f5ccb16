import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type OnSeekData, type VideoRef } from 'react-native-video';

import type { VideoViewProps } from '../video-view';

/** The player sends no `onSeek` for a seek to its current position. */
const SEEK_TIMEOUT_MS = 300;
/** Android rounds the requested position to milliseconds. */
const SEEK_TIME_TOLERANCE_SEC = 0.002;

interface PendingSeek {
  positionSec: number;
  resolve(): void;
}

export function VideoView({ ref, uri, isPlaying, onLoad, onError }: VideoViewProps): ReactElement {
  const playerRef = useRef<VideoRef>(null);
  const pendingSeekRef = useRef<PendingSeek>(undefined);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(
    ref,
    () => ({
      seek: positionSec =>
        new Promise(resolve => {
          pendingSeekRef.current = { positionSec, resolve };
          setTimeout(resolve, SEEK_TIMEOUT_MS);
          playerRef.current?.seek(positionSec);
        }),
      getPositionSec: async () => (await playerRef.current?.getCurrentPosition()) ?? 0,
    }),
    [],
  );

  // iOS also reports a seek that a later one cancelled.
  function handleSeek({ seekTime }: OnSeekData): void {
    const pendingSeek = pendingSeekRef.current;
    if (pendingSeek && Math.abs(seekTime - pendingSeek.positionSec) < SEEK_TIME_TOLERANCE_SEC) {
      pendingSeek.resolve();
    }
  }

  return (
    <Video
      ref={playerRef}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      paused={!isPlaying}
      muted
      // Even a muted player takes Android's audio focus and reconfigures the iOS audio session.
      disableFocus
      disableAudioSessionManagement
      onLoad={onLoad}
      onError={onError}
      onSeek={handleSeek}
    />
  );
}
