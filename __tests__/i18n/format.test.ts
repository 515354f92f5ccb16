import {
  formatBytes,
  formatCents,
  formatDb,
  formatDuration,
  formatKey,
  formatNoteTime,
} from '../../src/i18n/format';

test.each([
  [-28.4, '−28¢'],
  [-0.2, '0¢'],
  [33, '+33¢'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [-4.84, '−4.8 dB'],
  [3, '+3 dB'],
])('formats %d dB as %s', (levelDb, expected) => {
  expect(formatDb(levelDb)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [240.05, '4:00'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0:00.0'],
  [59.99, '0:59.9'],
  [108.3, '1:48.3'],
])('formats a note at %d s as %s', (timeSec, expected) => {
  expect(formatNoteTime(timeSec)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [20_000, '0.1 MB'],
  [64_400_000, '64 MB'],
  [1_240_000_000, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('names a key by its tonic and scale', () => {
  expect(formatKey({ key: 10, scale: 'minor' })).toBe('B♭ minor');
});

test('omits the tonic of the chromatic scale', () => {
  expect(formatKey({ key: 9, scale: 'chromatic' })).toBe('Chromatic');
});
