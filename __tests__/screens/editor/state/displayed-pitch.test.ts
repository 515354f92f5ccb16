import { getDisplayedPitch } from '../../../../src/screens/editor/state/displayed-pitch';

const NOTES = [{ id: 0, startSec: 0, endSec: 1 }];
const SCOOP = {
  noteId: 0,
  sungCents: -90,
  tunedCents: -60,
  sungCenterCents: -20,
  tunedCenterCents: -1,
};
const CENTER = { sungCents: -20, tunedCents: -1 };

it('follows a scoop during playback', () => {
  const state = { isPlaying: true, positionSec: 0, pitch: SCOOP };

  expect(getDisplayedPitch(state, undefined, NOTES)).toEqual(SCOOP);
});

it("shows the note's center while paused", () => {
  const state = { isPlaying: false, positionSec: 0, pitch: SCOOP };

  expect(getDisplayedPitch(state, undefined, NOTES)).toMatchObject(CENTER);
});

it("holds the note's center through a consonant", () => {
  const state = { isPlaying: true, positionSec: 1.1 };

  expect(getDisplayedPitch(state, SCOOP, NOTES)).toMatchObject(CENTER);
});

it('shows no pitch while paused in a consonant', () => {
  const state = { isPlaying: false, positionSec: 1.1 };

  expect(getDisplayedPitch(state, SCOOP, NOTES)).toBeUndefined();
});
