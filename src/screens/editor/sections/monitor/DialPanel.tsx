import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatCents } from '../../../../i18n/format';
import { usePlaybackState } from '../../editor-context';
import { Dial } from './Dial';
import { MAX_MONITOR_FONT_SCALE } from './monitor-layout';

/** The narrowest panels that fit the dial with two columns of readouts, and with one. */
const MIN_TWO_COLUMN_WIDTH = 280;
const MIN_ONE_COLUMN_WIDTH = 176;

const READOUT_WIDTH = 68;
const READOUT_ROW_HEIGHT = 38;

export function DialPanel({ width, height }: { width: number; height: number }): ReactElement {
  if (width >= MIN_TWO_COLUMN_WIDTH) {
    return (
      <View className="flex-row items-center px-2">
        <CentsReadout kind="sung" isLarge />
        <Dial height={height} />
        <CentsReadout kind="tuned" isLarge />
      </View>
    );
  }
  if (width >= MIN_ONE_COLUMN_WIDTH) {
    return (
      <View className="flex-row justify-evenly">
        <Dial height={height} />
        <View className="py-1.5" style={{ width: READOUT_WIDTH }}>
          <CentsReadout kind="sung" />
          <CentsReadout kind="tuned" />
        </View>
      </View>
    );
  }
  return (
    <View className="items-center">
      <Dial height={height - READOUT_ROW_HEIGHT} />
      <View className="flex-row self-stretch px-2">
        <CentsReadout kind="sung" />
        <CentsReadout kind="tuned" />
      </View>
    </View>
  );
}

interface CentsReadoutProps {
  kind: 'sung' | 'tuned';
  isLarge?: boolean;
}

function CentsReadout({ kind, isLarge = false }: CentsReadoutProps): ReactElement {
  const text = strings.editor.monitor;
  const value = usePlaybackState(({ readout: { pitch } }) =>
    pitch ? formatCents(pitch[`${kind}CenterCents`]) : text.noValue,
  );
  return (
    <View accessible className={`flex-1 items-center justify-center ${isLarge ? 'pt-5' : 'pt-0'}`}>
      <Text
        variant={isLarge ? 'caption' : 'axis'}
        color="muted"
        maxFontSizeMultiplier={MAX_MONITOR_FONT_SCALE}
      >
        {text[kind]}
      </Text>
      <Text
        isTabular
        variant={isLarge ? 'heading' : 'subheading'}
        color={kind}
        maxFontSizeMultiplier={MAX_MONITOR_FONT_SCALE}
      >
        {value}
      </Text>
    </View>
  );
}
