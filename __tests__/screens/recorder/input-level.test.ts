import {
  classifyLevel,
  normalizePeaks,
  READING_INTERVAL_MS,
} from '../../../src/screens/recorder/input-level';

function createReadings(peakDb, durationSec) {
  return Array((1000 * durationSec) / READING_INTERVAL_MS).fill(peakDb);
}

it('does not judge the silence before the first phrase', () => {
  expect(classifyLevel(createReadings(-90, 2))).toBe('unknown');
});

it('does not call a breath between phrases too quiet', () => {
  expect(classifyLevel([...createReadings(-30, 3), ...createReadings(-90, 2)])).toBe('good');
});

it('still reports one clipped reading after 1 s', () => {
  expect(classifyLevel([0, ...createReadings(-12, 1)])).toBe('clipping');
});

it('stops reporting a clipped reading after 2 s', () => {
  expect(classifyLevel([0, ...createReadings(-12, 2)])).toBe('good');
});

it('draws the same waveform for a quiet and a loud microphone', () => {
  expect(normalizePeaks([-40, -46, -60])).toEqual(normalizePeaks([-5, -11, -25]));
});

it('draws room noise as a nearly flat line', () => {
  expect(Math.max(...normalizePeaks([-82, -80]))).toBeLessThan(0.1);
});
