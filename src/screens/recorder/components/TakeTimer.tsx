import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_DURATION_SEC } from '../../../audio/limits';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import type { ReadingStore } from '../hooks/useInputReadings';

/** Enough to finish a phrase. */
const FINAL_COUNTDOWN_SEC = 10;

interface TakeTimerProps {
  readings: ReadingStore;
  variant: 'timer' | 'title';
}

export function TakeTimer({ readings, variant }: TakeTimerProps): ReactElement {
  const elapsedSec = useStore(readings, ({ durationSec }) => Math.floor(durationSec));
  const remainingSec = MAX_DURATION_SEC - elapsedSec;
  const isEnding = remainingSec <= FINAL_COUNTDOWN_SEC;
  const { formatRemaining, formatStopsIn } = strings.recorder;

  return (
    <View accessible role="timer" className="items-center">
      <Text variant={variant} color={isEnding ? 'warning' : 'foreground'} isTabular>
        {formatDuration(elapsedSec)}
      </Text>
      <Text color={isEnding ? 'warning' : 'muted'} className="text-center" isTabular>
        {isEnding ? formatStopsIn(remainingSec) : formatRemaining(formatDuration(remainingSec))}
      </Text>
    </View>
  );
}
