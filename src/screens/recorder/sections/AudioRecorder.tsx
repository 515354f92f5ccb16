import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { InputMeter } from '../components/InputMeter';
import { LiveWaveform } from '../components/LiveWaveform';
import { RecordButton } from '../components/RecordButton';
import { RecorderHeader } from '../components/RecorderHeader';
import { TakeTimer } from '../components/TakeTimer';
import { useInputReadings } from '../hooks/useInputReadings';
import type { TakeRecorder } from '../take-recorder';

export function AudioRecorder({ recorder }: { recorder: TakeRecorder }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { status } = useStore(recorder.store);
  const readings = useInputReadings(recorder.source, status === 'recording');

  return (
    <Screen>
      <RecorderHeader isRecording={status === 'recording'} />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
        <View className="grow items-center justify-center pb-4">
          <TakeTimer readings={readings} variant="timer" />
        </View>
        <View className="mb-3 h-32 max-h-52 grow-[2] justify-center overflow-hidden rounded-2xl bg-canvas">
          {status === 'ready' ? (
            <View className="items-center gap-1.5 px-4">
              <Icon icon={MicVocal} color="tuned" size={28} />
              <Text color="muted" className="max-w-64 text-center">
                {strings.recorder.tip}
              </Text>
            </View>
          ) : (
            <LiveWaveform readings={readings} />
          )}
        </View>
        <View className="grow-[0.5]">
          <InputMeter readings={readings} />
        </View>
      </ScrollView>
      <View className="items-center pb-4 pt-2" style={{ marginBottom: bottom }}>
        <RecordButton recorder={recorder} readings={readings} />
      </View>
    </Screen>
  );
}
