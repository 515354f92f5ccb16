import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ComponentType,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { Camera, CameraFacing, CameraViewProps } from '../../src/native/camera-view';
import type { GradientViewProps } from '../../src/native/gradient-view';
import type { VideoViewProps } from '../../src/native/video-view';
import { createFakeVideo } from './fake-media';
import type { FakeRecorder } from './fake-recorder';

export interface FakeCamera extends Camera {
  availableFacings: CameraFacing[];
  /** Undefined while no view is mounted. */
  facing: CameraFacing | undefined;
}

export interface FakeVideoPlayer {
  View: ComponentType<VideoViewProps>;
  /** If false, a view that mounts calls `onError`. */
  canLoad: boolean;
  /** Undefined while no view is mounted. */
  uri: string | undefined;
  isPlaying: boolean;
  /** Changed only by a seek or by the test. */
  positionSec: number;
}

export function createFakeCamera(
  recorder: FakeRecorder,
  fileExtension: Camera['fileExtension'],
): FakeCamera {
  function FakeCameraView({ ref, facing, onReady, onUnavailable }: CameraViewProps): ReactElement {
    useImperativeHandle(
      ref,
      () => ({
        recordVideo: (outputPath, maxDurationSec) =>
          recorder.record(
            outputPath,
            maxDurationSec,
            createFakeVideo({ container: fileExtension }),
          ),
        stopRecording: () => recorder.endRecording('stopped'),
        getRecordedDurationSec: () => recorder.status.durationSec,
      }),
      [],
    );
    const reportStart = useEffectEvent(() =>
      camera.availableFacings.includes(facing) ? onReady() : onUnavailable(),
    );
    useEffect(() => {
      camera.facing = facing;
      reportStart();
      return () => {
        camera.facing = undefined;
      };
    }, [facing]);
    return <View testID="camera-view" />;
  }

  const camera: FakeCamera = {
    fileExtension,
    View: FakeCameraView,
    availableFacings: ['front', 'back'],
    facing: undefined,
  };
  return camera;
}

export function createFakeVideoPlayer(): FakeVideoPlayer {
  function FakeVideoView({ ref, uri, isPlaying, onLoad, onError }: VideoViewProps): ReactElement {
    useImperativeHandle(
      ref,
      () => ({
        async seek(positionSec) {
          player.positionSec = positionSec;
        },
        getPositionSec: async () => player.positionSec,
      }),
      [],
    );
    const reportLoad = useEffectEvent(() => (player.canLoad ? onLoad() : onError()));
    useEffect(() => {
      player.uri = uri;
      reportLoad();
      return () => {
        player.uri = undefined;
      };
    }, [uri]);
    useEffect(() => {
      player.isPlaying = isPlaying;
    }, [isPlaying]);
    return <View testID="video-view" />;
  }

  const player: FakeVideoPlayer = {
    View: FakeVideoView,
    canLoad: true,
    uri: undefined,
    isPlaying: false,
    positionSec: 0,
  };
  return player;
}

export function FakeGradientView({ style }: GradientViewProps): ReactElement {
  return <View style={style} />;
}
