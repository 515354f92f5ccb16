import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useSession } from '../../editor-context';
import { TILE_WIDTH } from './curve-path';
import { getZoomedScale, type GraphViewport } from './graph-geometry';
import { createTileLoader, type TileSet, type TileWindow } from './tile-loader';

/** In points beyond each side of the screen, so that a tile is drawn before it scrolls in. */
const OVERSCAN = 40;

/** The tiles near `viewport`. Scrolling changes them only once per tile width. */
export function useTileSet({ baseScale, centerSec, zoomLevel }: GraphViewport): TileSet {
  const session = useSession();
  const sideTileCount = Math.ceil((useWindowDimensions().width / 2 + OVERSCAN) / TILE_WIDTH);
  const { store, setWindow, updateTiles } = useMemo(
    () => createTileLoader(session.player, () => session.store.getState().settings, baseScale),
    [session, baseScale],
  );

  useEffect(() => session.store.subscribe(updateTiles), [session, updateTiles]);

  useAnimatedReaction(
    (): TileWindow => {
      const nearestLevel = Math.round(zoomLevel.value);
      const { pointsPerSec } = getZoomedScale(baseScale, nearestLevel);
      const centerIndex = Math.floor((centerSec.value * pointsPerSec) / TILE_WIDTH);
      return {
        zoomLevel: nearestLevel,
        firstIndex: Math.max(0, centerIndex - sideTileCount),
        lastIndex: centerIndex + sideTileCount,
      };
    },
    (next, previous) => {
      if (next.zoomLevel !== previous?.zoomLevel || next.lastIndex !== previous.lastIndex) {
        scheduleOnRN(setWindow, next);
      }
    },
  );

  return useStore(store);
}
