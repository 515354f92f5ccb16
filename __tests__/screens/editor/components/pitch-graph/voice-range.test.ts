import { createFakeNotes } from '../../../../../dev/fakes/fake-analysis';
import { findVoiceCenter } from '../../../../../src/screens/editor/components/pitch-graph/voice-range';

/** One note a second, in a graph of 11 semitones. */
function findCenter(pitches: number[], positionSec: number, centerMidi?: number) {
  return findVoiceCenter(
    createFakeNotes(pitches.length, pitches.length),
    pitches.map(targetMidi => ({ targetMidi, deviationCents: 0, isPulled: true })),
    { positionSec, visibleSemitones: 11, centerMidi },
  );
}

it('centers on the range of the nearby notes', () => {
  expect(findCenter([57, 60, 63], 1.4)).toBe(60);
});

it('shows whole lanes when the middle of the range is between two', () => {
  expect(findCenter([57, 60, 64], 1.4)).toBe(61);
});

it('stays still while the nearby notes are in view', () => {
  expect(findCenter([57, 60, 63], 1.4, 61)).toBe(61);
});

it('moves when a nearby note would leave the view', () => {
  expect(findCenter([57, 60, 63], 1.4, 62)).toBe(60);
});

it('prefers the current note when a leap does not fit', () => {
  expect(findCenter([48, 72], 1.1)).toBe(72);
});

it('shows the nearest note during a long silence', () => {
  expect(findCenter([48, 72], 30)).toBe(72);
});
