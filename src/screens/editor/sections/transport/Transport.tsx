import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../../../../components/Divider';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatDuration } from '../../../../i18n/format';
import type { PlaybackSource } from '../../../../native/audio-module';
import { usePlayback, usePlaybackState, useSession } from '../../editor-context';
import { PlaybackError } from './PlaybackError';
import { Scrubber } from './Scrubber';
import { LoopButton, PlayButton } from './TransportButtons';

const SOURCES: PlaybackSource[] = ['original', 'tuned'];
const MIN_BOTTOM_PADDING = 4;

/** The card at the bottom of the screen. `children` follow its controls, above the bottom inset. */
export function Transport({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { setSource } = usePlayback();
  const source = usePlaybackState(state => state.source);
  const text = strings.editor.transport;

  return (
    <View
      className="bg-card"
      style={[styles.shadow, { paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }]}
    >
      <Divider />
      <PlaybackError className="mx-4 mb-1 mt-2" />
      <View className="pt-0.5">
        <Scrubber />
      </View>
      <View className="flex-row items-center gap-1.5 px-4">
        <PlayButton />
        <LoopButton />
        <PlaybackTime />
        <View className="w-[44%] min-w-[136px]">
          <SegmentedControl
            label={text.source}
            values={SOURCES}
            selectedValue={source}
            getLabel={value => text.sources[value]}
            onSelect={setSource}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

function PlaybackTime(): ReactElement {
  const { durationSec } = useSession().analysis;
  const position = usePlaybackState(({ readout }) => formatDuration(readout.positionSec));
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-1">
      <Text isTabular variant="option">
        {position}
      </Text>
      <Text isTabular variant="caption" color="muted">
        {strings.editor.transport.formatTotalTime(formatDuration(durationSec))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 -4px 12px rgba(0, 0, 0, 0.16)' },
});
