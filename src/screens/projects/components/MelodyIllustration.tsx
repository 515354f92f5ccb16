import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Polyline, Rect } from 'react-native-svg';

import { usePalette } from '../../../theme/ThemeProvider';

/** Of the window's height, so that the buttons below stay visible on a small phone. */
const HEIGHT_FRACTION = 0.2;

// Lengths are in view box units.
const WIDTH = 340;
const HEIGHT = 170;
const LANE_HEIGHT = 18;
const LANE_CENTERS = [141, 113, 85, 57, 29];
const GLIDE_WIDTH = 5;
const VIBRATO_WAVELENGTH = 17;

/** `sungOffset` is how far below its lane a note was sung. */
const NOTES = [
  { x: 16, width: 38, y: LANE_CENTERS[0], sungOffset: 7 },
  { x: 56, width: 38, y: LANE_CENTERS[2], sungOffset: -8 },
  { x: 96, width: 46, y: LANE_CENTERS[4], sungOffset: 9 },
  { x: 144, width: 80, y: LANE_CENTERS[3], sungOffset: 10 },
  { x: 226, width: 38, y: LANE_CENTERS[2], sungOffset: -8 },
  { x: 266, width: 58, y: LANE_CENTERS[1], sungOffset: 9 },
];

function traceMelody(offsetScale: number, vibratoDepth: number): string {
  const points = NOTES.flatMap(note =>
    range(note.x + GLIDE_WIDTH, note.x + note.width - GLIDE_WIDTH).map(x => {
      const vibrato = vibratoDepth * Math.sin((2 * Math.PI * x) / VIBRATO_WAVELENGTH);
      return `${x},${(note.y + offsetScale * note.sungOffset + vibrato).toFixed(1)}`;
    }),
  );
  return points.join(' ');
}

/** An off-pitch melody, and the same melody in tune. */
export function MelodyIllustration(): ReactElement {
  const { foreground, sung, tuned } = usePalette();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <View aria-hidden className="overflow-hidden rounded-2xl bg-canvas" style={{ height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <G fill={foreground} fillOpacity={0.06}>
          {LANE_CENTERS.map(y => (
            <Rect key={y} y={y - LANE_HEIGHT / 2} width={WIDTH} height={LANE_HEIGHT} />
          ))}
        </G>
        <G fill={tuned} fillOpacity={0.25}>
          {NOTES.map(({ x, y, width }) => (
            <Rect key={x} x={x} y={y - LANE_HEIGHT / 2} width={width} height={LANE_HEIGHT} rx={5} />
          ))}
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Polyline points={traceMelody(1, 3)} stroke={sung} strokeWidth={1.5} />
          <Polyline points={traceMelody(0, 1.6)} stroke={tuned} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
