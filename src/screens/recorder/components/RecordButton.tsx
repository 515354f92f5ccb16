import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { MAX_DURATION_SEC } from '../../../audio/limits';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { usePalette } from '../../../theme/ThemeProvider';
import type { ReadingStore } from '../hooks/useInputReadings';
import type { TakeRecorder } from '../take-recorder';

const RING_WIDTH = 5;
const RING_GAP = 5;
const STOP_SYMBOL_SCALE = 0.48;

interface RecordButtonProps {
  recorder: TakeRecorder;
  readings: ReadingStore;
  size?: number;
  canStart?: boolean;
}

/** Record, then Stop, inside a ring that fills toward the duration limit. */
export function RecordButton({
  recorder,
  readings,
  size = 100,
  canStart = true,
}: RecordButtonProps): ReactElement {
  const palette = usePalette();
  const { status } = useStore(recorder.store);
  const isRecording = status === 'recording';
  const isSaving = status === 'saving' || status === 'saved';
  const text = strings.recorder;
  const action = isRecording ? text.stop : text.record;

  function toggleRecording(): void {
    if (isRecording) {
      recorder.stopTake();
    } else {
      recorder.recordTake();
    }
  }

  return (
    <Pressable
      role="button"
      className={`items-center gap-2 active:opacity-70 ${canStart ? 'opacity-100' : 'opacity-40'}`}
      disabled={!isRecording && !(status === 'ready' && canStart)}
      onPress={toggleRecording}
    >
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <DurationRing readings={readings} size={size} />
        {isSaving ? (
          <ActivityIndicator aria-hidden color={palette.foreground} />
        ) : (
          <RecordSymbol isRecording={isRecording} size={size - 2 * (RING_WIDTH + RING_GAP)} />
        )}
      </View>
      <Text variant="label">{isSaving ? text.saving : action}</Text>
    </Pressable>
  );
}

/** A disc that shrinks to a square. */
function RecordSymbol({ isRecording, size }: { isRecording: boolean; size: number }): ReactElement {
  const backgroundColor = usePalette().error;
  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? size / 5 : size / 2),
    transform: [{ scale: withTiming(isRecording ? STOP_SYMBOL_SCALE : 1) }],
  }));
  return <Animated.View style={[{ width: size, height: size, backgroundColor }, shapeStyle]} />;
}

function DurationRing({ readings, size }: { readings: ReadingStore; size: number }): ReactElement {
  const palette = usePalette();
  const fraction = useStore(
    readings,
    ({ durationSec }) => Math.floor(durationSec) / MAX_DURATION_SEC,
  );
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...ringProps} stroke={palette.inactive} strokeOpacity={0.5} />
      {fraction > 0 && (
        <Circle
          {...ringProps}
          stroke={palette.error}
          strokeDasharray={[fraction * circumference, circumference]}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
