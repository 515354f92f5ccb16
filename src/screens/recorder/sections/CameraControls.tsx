import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { strings } from '../../../i18n';
import { InputMeter } from '../components/InputMeter';
import { RecordButton } from '../components/RecordButton';
import { RecorderHeader } from '../components/RecorderHeader';
import { TakeTimer } from '../components/TakeTimer';
import { useInputReadings } from '../hooks/useInputReadings';
import type { TakeRecorder } from '../take-recorder';

interface CameraControlsProps {
  recorder: TakeRecorder;
  isCameraReady: boolean;
  onFlip(): void;
}

/** Two bars over the picture, dark enough to keep text readable against a white wall. */
export function CameraControls({
  recorder,
  isCameraReady,
  onFlip,
}: CameraControlsProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { status } = useStore(recorder.store);
  const readings = useInputReadings(recorder.source, status === 'recording');

  return (
    <View className="flex-1 justify-between">
      <View className="bg-black/80" style={{ paddingTop: top }}>
        <RecorderHeader isRecording={status === 'recording'} />
      </View>
      {!isCameraReady && <Spinner label={strings.recorder.startingCamera} />}
      <View className="rounded-t-3xl bg-black/80 px-4 pt-4" style={{ paddingBottom: bottom }}>
        <InputMeter readings={readings} />
        <View className="flex-row pb-3 pt-1">
          <View className="flex-1 items-center justify-center pb-6">
            <TakeTimer readings={readings} variant="title" />
          </View>
          <RecordButton
            recorder={recorder}
            readings={readings}
            size={76}
            canStart={isCameraReady}
          />
          <View className="flex-1 items-center justify-center pb-6">
            {status === 'ready' && (
              <IconButton
                icon={SwitchCamera}
                label={strings.recorder.flipCamera}
                className="bg-control"
                isDisabled={!isCameraReady}
                onPress={onFlip}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
