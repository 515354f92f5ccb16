import { range } from 'es-toolkit/math/range';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { AudioPlayer } from '../../../../audio/audio-engine';
import type { Settings } from '../../../../audio/settings';
import type { PitchCurve, TimeRange } from '../../../../native/audio-module';
import type { ReadonlyStore } from '../../../../projects/services';
import { coalesceCalls } from '../../coalesce-calls';
import { buildCurvePath, getTileRange, type CurvePath } from './curve-path';
import { getZoomedScale, type GraphScale } from './graph-geometry';

/** The tiles around the viewport. */
export interface TileWindow {
  /** An integer. */
  zoomLevel: number;
  firstIndex: number;
  lastIndex: number;
}

export interface Tile {
  index: number;
  sungPath: CurvePath;
  tunedPath: CurvePath;
}

/** An unchanged scale, tile or path keeps its identity. */
export interface TileSet extends TimeRange {
  zoomLevel: number;
  scale: GraphScale;
  tiles: Tile[];
}

interface TileLoader {
  store: ReadonlyStore<TileSet>;
  setWindow(tileWindow: TileWindow): Promise<void>;
  /** Call it when the settings may have changed. */
  updateTiles(): Promise<void>;
}

type TileInputs = TileWindow & Pick<Settings, 'tune' | 'noteEdits'>;

/** The reference pitch is the only setting that moves the sung curve. */
function getSungInputs({ zoomLevel, tune }: TileInputs): unknown[] {
  return [zoomLevel, tune.referenceHz, tune.matchVoice];
}

function getTunedInputs({ zoomLevel, tune, noteEdits }: TileInputs): unknown[] {
  return [zoomLevel, tune, noteEdits];
}

/** Keeps at most one curve request in flight, and builds only the paths that its inputs changed. */
export function createTileLoader(
  player: Pick<AudioPlayer, 'getPitchCurve'>,
  getSettings: () => Settings,
  baseScale: GraphScale,
): TileLoader {
  const store = createStore<TileSet>(() => ({
    zoomLevel: 0,
    scale: baseScale,
    startSec: 0,
    endSec: 0,
    tiles: [],
  }));
  let requestedWindow: TileWindow | undefined;
  let loadedInputs: TileInputs | undefined;

  function buildTile(
    index: number,
    inputs: TileInputs,
    curve: PitchCurve,
    scale: GraphScale,
  ): Tile {
    function findCachedTile(getInputs: typeof getSungInputs): Tile | undefined {
      const isCacheValid = loadedInputs && shallow(getInputs(loadedInputs), getInputs(inputs));
      return isCacheValid ? store.getState().tiles.find(tile => tile.index === index) : undefined;
    }

    const tunedPath =
      findCachedTile(getTunedInputs)?.tunedPath ?? buildCurvePath(curve, 'tunedMidi', index, scale);
    const cachedTile = findCachedTile(getSungInputs);
    if (!cachedTile) {
      return { index, sungPath: buildCurvePath(curve, 'sungMidi', index, scale), tunedPath };
    }
    return cachedTile.tunedPath.data === tunedPath.data ? cachedTile : { ...cachedTile, tunedPath };
  }

  const updateTiles = coalesceCalls(async () => {
    const { tune, noteEdits } = getSettings();
    const inputs = requestedWindow && { ...requestedWindow, tune, noteEdits };
    if (!inputs || shallow(inputs, loadedInputs)) {
      return;
    }
    const { zoomLevel, firstIndex, lastIndex } = inputs;
    const loaded = store.getState();
    const scale =
      zoomLevel === loaded.zoomLevel ? loaded.scale : getZoomedScale(baseScale, zoomLevel);
    const timeRange = getTileRange(firstIndex, lastIndex, scale);
    const curve = await player.getPitchCurve(timeRange);
    const tiles = range(firstIndex, lastIndex + 1).map(index =>
      buildTile(index, inputs, curve, scale),
    );
    loadedInputs = inputs;
    store.setState({ ...timeRange, zoomLevel, scale, tiles });
  });

  return {
    store,
    updateTiles,
    setWindow(tileWindow) {
      requestedWindow = tileWindow;
      return updateTiles();
    },
  };
}
