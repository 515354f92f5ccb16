import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

/** Of the distance between two bars. */
const BAR_WIDTH_FRACTION = 0.6;

interface WaveformBarsProps {
  /** One bar per value, from 0 to 1. */
  peaks: number[];
  width: number;
  height: number;
  color: ColorToken;
}

export function WaveformBars({ peaks, width, height, color }: WaveformBarsProps): ReactElement {
  const palette = usePalette();
  const barSpacing = width / Math.max(1, peaks.length);
  const barWidth = barSpacing * BAR_WIDTH_FRACTION;
  const bars = peaks.map((peak, index) => {
    // A zero-length line would lose its round caps on Android.
    const length = Math.max(0.1, peak * (height - barWidth));
    return `M${(index + 0.5) * barSpacing} ${(height - length) / 2}v${length}`;
  });

  return (
    <Svg width={width} height={height}>
      <Path
        d={bars.join('')}
        stroke={palette[color]}
        strokeLinecap="round"
        strokeWidth={barWidth}
      />
    </Svg>
  );
}
