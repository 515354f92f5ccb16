import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../../../theme/ThemeProvider';
import { computeStrips, PATH_UNITS_PER_POINT, TILE_WIDTH, type CurvePath } from './curve-path';
import type { Tile } from './tile-loader';

const STROKE_WIDTHS = { sung: 1.25, tuned: 2 };

export const CurveTile = memo(({ tile }: { tile: Tile }): ReactElement[] => {
  const { index, sungPath, tunedPath } = tile;
  return computeStrips([sungPath, tunedPath]).map(({ top, height }, stripIndex) => (
    <View key={stripIndex} style={[styles.strip, { top, left: index * TILE_WIDTH }]}>
      <Svg
        testID={`curve-tile-${index}`}
        width={TILE_WIDTH}
        height={height}
        viewBox={[0, top, TILE_WIDTH, height]
          .map(points => points * PATH_UNITS_PER_POINT)
          .join(' ')}
      >
        <Curve kind="sung" path={sungPath} />
        <Curve kind="tuned" path={tunedPath} />
      </Svg>
    </View>
  ));
});

interface CurveProps {
  kind: keyof typeof STROKE_WIDTHS;
  path: CurvePath;
}

const Curve = memo(({ kind, path }: CurveProps): ReactElement => {
  const palette = usePalette();
  return (
    <Path
      testID={`${kind}-curve`}
      d={path.data}
      fill="none"
      stroke={palette[kind]}
      strokeWidth={STROKE_WIDTHS[kind] * PATH_UNITS_PER_POINT}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', width: TILE_WIDTH },
});
