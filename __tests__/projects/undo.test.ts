import { getSettings, launchWithSession } from './test-app';

jest.useFakeTimers();

let device;
let session;

beforeEach(async () => {
  ({ device, session } = await launchWithSession());
});

function dragReverbMix(values) {
  session.beginUndoGroup();
  values.forEach(reverbMix => session.updateMix({ reverbMix }));
  session.endUndoGroup();
}

test('has nothing to undo or redo at first', () => {
  expect(session.store.getState()).toMatchObject({ canUndo: false, canRedo: false });
});

test.each([
  ['a Tune edit', () => session.updateTune({ key: 2, scale: 'dorian' })],
  ['a Mix edit', () => session.updateMix({ reverbType: 'hall' })],
  ['a note edit', () => session.setNoteEdit(2, { override: 'force', forcedMidi: 66 })],
  ['a reset of the notes', () => session.resetNoteEdits()],
  ['a whole drag', () => dragReverbMix([10, 20, 30])],
])('undoes %s in one step', (_description, edit) => {
  session.setNoteEdit(0, { override: 'bypass' });
  const settingsBefore = getSettings(session);
  edit();

  session.undo();

  expect(getSettings(session)).toEqual(settingsBefore);
});

test('sends the restored settings to the player', () => {
  const paramsBefore = device.dspEngine.player.params;
  session.setNoteEdit(2, { override: 'force', forcedMidi: 66 });

  session.undo();

  expect(device.dspEngine.player.params).toEqual(paramsBefore);
});

test('keeps the identity of the parts that an undo does not change', () => {
  session.updateMix({ reverbMix: 35 });
  const { tune } = getSettings(session);

  session.undo();

  expect(getSettings(session).tune).toBe(tune);
});

test('redoes a drag to its last value', () => {
  dragReverbMix([10, 20, 30]);
  session.undo();

  session.redo();

  expect(getSettings(session).mix.reverbMix).toBe(30);
});

test('makes two steps of two drags', () => {
  dragReverbMix([10, 20]);
  dragReverbMix([30, 40]);

  session.undo();

  expect(getSettings(session).mix.reverbMix).toBe(20);
});

test('makes no step of a drag that ends where it began', () => {
  dragReverbMix([10, 0]);

  expect(session.store.getState().canUndo).toBe(false);
});

test('undoes a drag that has not ended', () => {
  session.beginUndoGroup();
  session.updateMix({ reverbMix: 10 });

  session.undo();

  expect(getSettings(session).mix.reverbMix).toBe(0);
});

test('forgets the redo steps after a new edit', () => {
  session.updateMix({ reverbMix: 10 });
  session.undo();

  session.updateMix({ damping: 10 });

  expect(session.store.getState()).toMatchObject({ canUndo: true, canRedo: false });
});

test('makes no step of the Expert switch', () => {
  session.updateTune({ expert: true });

  expect(session.store.getState().canUndo).toBe(false);
});

test('leaves the Expert switch on when an earlier edit is undone', () => {
  session.updateTune({ retuneSpeedMs: 0 });
  session.updateTune({ expert: true });

  session.undo();

  expect(getSettings(session).tune).toMatchObject({ retuneSpeedMs: 20, expert: true });
});
