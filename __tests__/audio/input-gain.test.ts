import { computeInputGainDb } from '../../src/audio/input-gain';

test.each([
  [1, -4],
  [-1.5, 0],
  [-12, 0],
  [-20, 17],
  [-120, 30],
])('gives a true peak of %d dB a gain of %d dB', (truePeakDb, expectedGainDb) => {
  expect(computeInputGainDb(truePeakDb)).toBe(expectedGainDb);
});
