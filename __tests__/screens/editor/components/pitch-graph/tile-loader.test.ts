import {
  mixSettingsSchema,
  tuneSettingsSchema,
  type Settings,
} from '../../../../../src/audio/settings';
import type { TimeRange } from '../../../../../src/native/audio-module';
import { createTileLoader } from '../../../../../src/screens/editor/components/pitch-graph/tile-loader';

const FIRST_WINDOW = { zoomLevel: 0, firstIndex: 0, lastIndex: 2 };

/** Its engine reports a tuned pitch that depends on Retune Speed alone. */
async function loadFirstWindow() {
  const settings: Settings = {
    tune: tuneSettingsSchema.parse({}),
    mix: mixSettingsSchema.parse({}),
    noteEdits: {},
  };
  const getPitchCurve = jest.fn(async ({ startSec }: TimeRange) => ({
    startSec,
    sungMidi: Array(500).fill(60),
    tunedMidi: Array(500).fill(60 + settings.tune.retuneSpeedMs / 100),
  }));
  const loader = createTileLoader({ getPitchCurve }, () => settings, {
    pointsPerSec: 100,
    pointsPerSemitone: 10,
  });
  await loader.setWindow(FIRST_WINDOW);
  getPitchCurve.mockClear();

  return {
    ...loader,
    settings,
    getPitchCurve,
    firstTiles: loader.store.getState().tiles,
    getTiles: () => loader.store.getState().tiles,
    updateTune(changes: Partial<Settings['tune']>) {
      settings.tune = { ...settings.tune, ...changes };
      return loader.updateTiles();
    },
  };
}

it('keeps the tiles that remain when the window moves', async () => {
  const { firstTiles, getTiles, setWindow } = await loadFirstWindow();

  await setWindow({ ...FIRST_WINDOW, firstIndex: 1, lastIndex: 3 });

  expect(getTiles().map(tile => firstTiles.includes(tile))).toEqual([true, true, false]);
});

it('rebuilds only the tuned path when Retune Speed changes', async () => {
  const { firstTiles, getTiles, updateTune } = await loadFirstWindow();

  await updateTune({ retuneSpeedMs: 100 });

  expect(getTiles()[0].sungPath).toBe(firstTiles[0].sungPath);
  expect(getTiles()[0].tunedPath).not.toEqual(firstTiles[0].tunedPath);
});

it('keeps a tile whose curve a setting does not change', async () => {
  const { firstTiles, getTiles, updateTune } = await loadFirstWindow();

  await updateTune({ formantPreserve: false });

  expect(getTiles()[0]).toBe(firstTiles[0]);
});

it('rebuilds the sung path when the reference pitch changes', async () => {
  const { firstTiles, getTiles, updateTune } = await loadFirstWindow();

  await updateTune({ referenceHz: 432 });

  expect(getTiles()[0].sungPath).not.toBe(firstTiles[0].sungPath);
});

it('redraws at twice the scale two zoom levels up', async () => {
  const { firstTiles, getTiles, setWindow } = await loadFirstWindow();

  await setWindow({ ...FIRST_WINDOW, zoomLevel: 2 });

  expect(getTiles()[0].sungPath.top).toBeCloseTo(2 * firstTiles[0].sungPath.top);
});

it('requests no curve for a Mix change', async () => {
  const { getPitchCurve, settings, updateTiles } = await loadFirstWindow();
  settings.mix = { ...settings.mix, reverbMix: 30 };

  await updateTiles();

  expect(getPitchCurve).not.toHaveBeenCalled();
});

it('merges the changes made during a request into one more request', async () => {
  const { getPitchCurve, getTiles, updateTune } = await loadFirstWindow();

  await Promise.all([100, 200, 300, 400].map(retuneSpeedMs => updateTune({ retuneSpeedMs })));

  expect(getPitchCurve).toHaveBeenCalledTimes(2);
  expect(getTiles()[0].tunedPath.top).toBe(-640);
});
