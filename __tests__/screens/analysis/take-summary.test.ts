import { createFakeAnalysis, createFakeNotes } from '../../../dev/fakes/fake-analysis';
import { classifyContent, summarizeNotes } from '../../../src/screens/analysis/take-summary';

function classifyNotes(noteCount, durationSec, confidence) {
  const notes = createFakeNotes(noteCount, durationSec);
  return classifyContent({ ...createFakeAnalysis(durationSec), notes, confidence });
}

function createNote(targetMidi, durationSec, deviationCents = 0) {
  return { targetMidi, startSec: 0, endSec: durationSec, deviationCents };
}

it('counts held notes as singing even if the key is unclear', () => {
  expect(classifyNotes(4, 4, 0)).toBe('singing');
});

it('counts a fast run in a clear key as singing', () => {
  expect(classifyNotes(40, 5, 0.9)).toBe('singing');
});

it('counts a few short syllables as speech even if they fit a key', () => {
  expect(classifyNotes(6, 1, 0.9)).toBe('speech');
});

it('leaves a scoop out of the range', () => {
  const notes = [createNote(52, 0.06), createNote(57, 1), createNote(64, 1)];

  expect(summarizeNotes(notes, 0)).toMatchObject({ lowestMidi: 57, highestMidi: 64 });
});

it('finds the range of a take that has only short notes', () => {
  const notes = [createNote(57, 0.1), createNote(64, 0.1)];

  expect(summarizeNotes(notes, 0)).toMatchObject({ lowestMidi: 57, highestMidi: 64 });
});

it('names the range of a flat singer by the intended notes', () => {
  const notes = [createNote(56, 1, 45), createNote(64, 1, -35)];

  expect(summarizeNotes(notes, -40)).toMatchObject({ lowestMidi: 57, highestMidi: 64 });
});

it('weights flat and sharp drift by duration', () => {
  const notes = [createNote(57, 3, -10), createNote(60, 1, 30)];

  expect(summarizeNotes(notes, 0).averageDriftCents).toBe(15);
});
