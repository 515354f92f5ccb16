import {
  buildCurvePath,
  computeStrips,
  MAX_STRIP_HEIGHT,
} from '../../../../../src/screens/editor/components/pitch-graph/curve-path';

const SCALE = { pointsPerSec: 200, pointsPerSemitone: 10 };

function buildPath(sungMidi: number[], { tileIndex = 0, scale = SCALE, startSec = 0 } = {}) {
  return buildCurvePath({ startSec, sungMidi, tunedMidi: [] }, 'sungMidi', tileIndex, scale);
}

describe('buildCurvePath', () => {
  it('leaves a gap at an unvoiced frame', () => {
    expect(buildPath([60, 60.5, 0, 62]).data).toBe('M0 -6000L20 -6050M60 -6200');
  });

  it("measures x from the tile's left edge", () => {
    expect(buildPath([60], { tileIndex: 2, startSec: 1.3 }).data).toBe('M40 -6000');
  });

  it('skips frames that are too close to tell apart', () => {
    const path = buildPath(Array(100).fill(60), { scale: { ...SCALE, pointsPerSec: 32 } });

    expect(path.data.match(/[ML]/g)).toHaveLength(25);
  });
});

describe('computeStrips', () => {
  it('gives a silent tile no strip', () => {
    expect(computeStrips([buildPath([0, 0])])).toEqual([]);
  });

  it('crops a tile to its curves', () => {
    expect(computeStrips([buildPath([60]), buildPath([62])])).toEqual([{ top: -624, height: 32 }]);
  });

  it('divides a leap of four octaves into strips of limited height', () => {
    expect(computeStrips([buildPath([36, 84])])).toEqual([
      { top: -848, height: MAX_STRIP_HEIGHT },
      { top: -592, height: 240 },
    ]);
  });
});
