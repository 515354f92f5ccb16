import { spellNote } from '../../src/audio/note-names';
import { getScalePitchClasses, SCALE_NAMES } from '../../src/audio/scales';

const PITCH_CLASSES = [...Array(12).keys()];

test.each([
  [5, 'major', 'F G A B♭ C D E'],
  [11, 'major', 'B C♯ D♯ E F♯ G♯ A♯'],
  [3, 'minor', 'E♭ F G♭ A♭ B♭ C♭ D♭'],
  [2, 'harmonicMinor', 'D E F G A B♭ C♯'],
  [9, 'blues', 'A C D E♭ E G'],
  [0, 'dorian', 'C D E♭ F G A B♭'],
  [4, 'mixolydian', 'E F♯ G♯ A B C♯ D'],
])('spells key %i in the %s scale as %s', (key, scale, expectedNames) => {
  const names = getScalePitchClasses({ key, scale }).map(
    pitchClass => spellNote(pitchClass, { key, scale }).name,
  );

  expect(names.join(' ')).toBe(expectedNames);
});

test('puts MIDI note 60 in octave 4', () => {
  expect(spellNote(60, { key: 0, scale: 'major' })).toEqual({ name: 'C', octave: 4 });
});

test('puts C♭ in the octave of its letter', () => {
  expect(spellNote(59, { key: 3, scale: 'minor' })).toEqual({ name: 'C♭', octave: 4 });
});

test.each(SCALE_NAMES)('uses at most one accidental in every %s key', scale => {
  const names = PITCH_CLASSES.flatMap(key =>
    PITCH_CLASSES.map(pitchClass => spellNote(pitchClass, { key, scale }).name),
  );

  expect(names.filter(name => !/^[A-G][♭♯]?$/.test(name))).toEqual([]);
});
