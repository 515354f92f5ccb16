import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { strings } from '../../../../i18n';
import { usePlayback } from '../../editor-context';
import { CurveTile } from './CurveTile';
import {
  getZoomedScale,
  getZoomFactor,
  type GraphScale,
  type GraphViewport,
} from './graph-geometry';
import { Lanes } from './Lanes';
import { NoteBlocks } from './NoteBlocks';
import { useTileSet } from './useTileSet';

/** The notes and curves are clipped here, clear of the lanes' labels. */
const LABEL_WIDTH = 34;

const PLAYHEAD_WIDTH = 2;

interface GraphCanvasProps {
  viewport: GraphViewport;
  /** Draws over the curves, in graph coordinates. */
  renderOverlay?(scale: GraphScale): ReactNode;
}

/**
 * Fills its parent. The content is drawn at a whole zoom level, inside a view that cancels that
 * level's magnification. The animated transforms around it therefore never depend on what is drawn,
 * and a new level replaces the previous one without a jump.
 */
export function GraphCanvas({ viewport, renderOverlay }: GraphCanvasProps): ReactElement {
  const { baseScale, centerSec, centerMidi, zoomLevel } = viewport;
  const { positionSec } = usePlayback();
  const { zoomLevel: drawnZoomLevel, scale, tiles, startSec, endSec } = useTileSet(viewport);
  const drawnStyle = { transform: [{ scale: 1 / getZoomFactor(drawnZoomLevel) }] };

  const lanesStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: getZoomFactor(zoomLevel.value) },
      { translateY: centerMidi.value * baseScale.pointsPerSemitone },
    ],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: getZoomFactor(zoomLevel.value) },
      { translateY: centerMidi.value * baseScale.pointsPerSemitone },
      { translateX: -centerSec.value * baseScale.pointsPerSec },
    ],
  }));
  const playheadStyle = useAnimatedStyle(() => {
    const { pointsPerSec } = getZoomedScale(baseScale, zoomLevel.value);
    return { transform: [{ translateX: (positionSec.value - centerSec.value) * pointsPerSec }] };
  });

  return (
    <View accessible role="img" aria-label={strings.graph.label} style={styles.canvas}>
      <Animated.View aria-hidden style={[styles.lanes, lanesStyle]}>
        <View style={drawnStyle}>
          <Lanes scale={scale} />
        </View>
      </Animated.View>
      <View style={styles.clip}>
        <Animated.View testID="graph-content" style={[styles.content, contentStyle]}>
          <View style={drawnStyle}>
            <NoteBlocks startSec={startSec} endSec={endSec} scale={scale} />
            {tiles.map(tile => (
              <CurveTile key={tile.index} tile={tile} />
            ))}
            {renderOverlay?.(scale)}
          </View>
        </Animated.View>
        <Animated.View testID="graph-playhead" style={[styles.playhead, playheadStyle]}>
          <View className="flex-1 bg-foreground/80" />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  clip: { flex: 1, overflow: 'hidden', marginLeft: LABEL_WIDTH },
  // These two have no size, so each scales about its own position.
  lanes: { position: 'absolute', top: '50%' },
  content: { position: 'absolute', top: '50%', left: '50%', marginLeft: -LABEL_WIDTH / 2 },
  playhead: {
    position: 'absolute',
    width: PLAYHEAD_WIDTH,
    height: '100%',
    left: '50%',
    marginLeft: -(LABEL_WIDTH + PLAYHEAD_WIDTH) / 2,
  },
});
