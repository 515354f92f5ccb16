import {
  createLoopRegion,
  findLoopEdge,
  moveLoopEdge,
} from '../../../../../src/screens/editor/sections/transport/loop-region';

const REGION = { startSec: 2, endSec: 6 };

it('starts a new region at the playhead', () => {
  expect(createLoopRegion(2, 20)).toEqual(REGION);
});

it('starts a new region earlier near the end of the take', () => {
  expect(createLoopRegion(19, 20)).toEqual({ startSec: 16, endSec: 20 });
});

it('loops the whole of a short take', () => {
  expect(createLoopRegion(1, 3)).toEqual({ startSec: 0, endSec: 3 });
});

it('keeps an edge from crossing the other', () => {
  expect(moveLoopEdge(REGION, 'startSec', 9, 20)).toEqual({ startSec: 5.5, endSec: 6 });
});

it('keeps an edge inside the take', () => {
  expect(moveLoopEdge(REGION, 'endSec', 25, 20)).toEqual({ startSec: 2, endSec: 20 });
});

it('finds the nearer edge when both are within the tolerance', () => {
  expect(findLoopEdge(REGION, 4.5, 3)).toBe('endSec');
});

it('finds no edge beyond the tolerance', () => {
  expect(findLoopEdge(REGION, 4.5, 1)).toBeUndefined();
});
