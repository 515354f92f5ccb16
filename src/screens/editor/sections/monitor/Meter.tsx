import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, withSpring } from 'react-native-reanimated';

import { LevelMeter } from '../../../../components/LevelMeter';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatDb } from '../../../../i18n/format';
import { usePlayback, usePlaybackState } from '../../editor-context';
import { INDICATOR_SPRING } from './indicator-spring';
import { MAX_MONITOR_FONT_SCALE } from './monitor-layout';

/** By field of PlayerState. */
const METERS = {
  compressorReductionDb: { kind: 'reduction', minDb: 0, maxDb: 20 },
  limiterReductionDb: { kind: 'reduction', minDb: 0, maxDb: 12 },
  outputPeakDb: { kind: 'signal', minDb: -60, maxDb: 0 },
} as const;

interface MeterProps {
  name: keyof typeof METERS;
  /** Puts the label on its own line, for a narrow column. */
  isStacked?: boolean;
}

export function Meter({ name, isStacked = false }: MeterProps): ReactElement {
  const { playerState } = usePlayback();
  const { kind, minDb, maxDb } = METERS[name];
  const fraction = useDerivedValue(() =>
    withSpring(Math.max(0, playerState.value[name] - minDb) / (maxDb - minDb), INDICATOR_SPRING),
  );

  return (
    <View accessible className={isStacked ? 'flex-col' : 'flex-row'}>
      <Text
        variant="caption"
        color="muted"
        className="min-w-24"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MONITOR_FONT_SCALE}
      >
        {strings.editor.monitor.meters[name]}
      </Text>
      <View className="grow flex-row items-center">
        <LevelMeter kind={kind} fraction={fraction} />
        <MeterValue name={name} />
      </View>
    </View>
  );
}

function MeterValue({ name }: Pick<MeterProps, 'name'>): ReactElement {
  const { kind, minDb } = METERS[name];
  const value = usePlaybackState(({ readout }) => {
    if (readout[name] < minDb) {
      return strings.editor.monitor.noValue;
    }
    return formatDb(kind === 'reduction' ? -readout[name] : readout[name]);
  });
  return (
    <Text
      isTabular
      variant="option"
      className="min-w-[62px] text-right"
      maxFontSizeMultiplier={MAX_MONITOR_FONT_SCALE}
    >
      {value}
    </Text>
  );
}
