import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spellNote } from '../../../audio/note-names';
import { getScalePitchClasses, type MusicalKey } from '../../../audio/scales';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatPercent } from '../../../i18n/format';

const MIN_BAR_HEIGHT = 3;

/** Of the window's height, so that the whole result fits on a small phone. */
const MAX_BAR_HEIGHT_FRACTION = 0.105;

interface PitchHistogramProps {
  /** The share of sung time per pitch class, from C. At least one is positive. */
  shares: number[];
  musicalKey: MusicalKey;
}

function getBarClass(pitchClass: number, musicalKey: MusicalKey): string {
  if (pitchClass === musicalKey.key && musicalKey.scale !== 'chromatic') {
    return 'bg-tuned';
  }
  return getScalePitchClasses(musicalKey).includes(pitchClass) ? 'bg-tuned/50' : 'bg-inactive/50';
}

/** Twelve bars from the tonic upward. Notes outside the scale are gray. */
export function PitchHistogram({ shares, musicalKey }: PitchHistogramProps): ReactElement {
  const maxBarHeight = useWindowDimensions().height * MAX_BAR_HEIGHT_FRACTION;
  const heightPerShare = maxBarHeight / Math.max(...shares);
  const bars = getScalePitchClasses({ ...musicalKey, scale: 'chromatic' }).map(pitchClass => ({
    pitchClass,
    name: spellNote(pitchClass, musicalKey).name,
    share: shares[pitchClass],
  }));
  const description = bars
    .filter(({ share }) => share > 0)
    .map(({ name, share }) => `${name} ${formatPercent(share * 100)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={strings.analysis.formatHistogram(description)}
      className="flex-row items-end"
    >
      {bars.map(({ pitchClass, name, share }) => (
        <View key={pitchClass} className="flex-1 gap-1.5">
          <View
            className={`mx-[3px] rounded ${getBarClass(pitchClass, musicalKey)}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, share * heightPerShare) }}
          />
          <Text variant="axis" color="muted" numberOfLines={1} className="text-center leading-4">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
