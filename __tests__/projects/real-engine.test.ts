import { truncateSync, writeFileSync } from 'node:fs';

import { waitForJob } from '../../dev/fakes/seed-project';
import { SAMPLE_SCORE } from '../../dev/synthesis/scores';
import { synthesizeTake } from '../../dev/synthesis/voice';
import { encodeWav } from '../../dev/synthesis/wav';
import {
  addon,
  createRealEngineDevice,
  exportWav,
  matchPitches,
  measurePitches,
  openWav,
} from './real-engine-app';
import { analyzeAgain, getRows, getSettings, launchApp } from './test-app';

jest.useFakeTimers();

const THREE_NOTE_SCORE = {
  durationSec: 2,
  notes: [
    { midi: 57, startSec: 0.1, durationSec: 0.5, detuneCents: -30 },
    { midi: 60, startSec: 0.7, durationSec: 0.5, detuneCents: 25 },
    { midi: 64, startSec: 1.3, durationSec: 0.5, detuneCents: -15 },
  ],
};
const THREE_NOTE_WAV = encodeWav(synthesizeTake(THREE_NOTE_SCORE));

function encodeSilence(frameCount, sampleRate = 44100) {
  return encodeWav({ sampleRate, channels: [new Float32Array(frameCount)] });
}

function waitForPlayerState({ player }) {
  const state = new Promise(resolve => player.subscribeToPlayback(resolve));
  jest.advanceTimersByTime(20);
  return state;
}

test('prefills A minor for a take sung in A minor', async () => {
  const { session } = await openWav(encodeWav(synthesizeTake(SAMPLE_SCORE)));

  expect(getSettings(session).tune).toMatchObject({ key: 9, scale: 'minor' });
});

test.each([8000, 44100, 192000])('exports a take of %d Hz in tune', async sampleRate => {
  const wavBytes = encodeWav(synthesizeTake({ ...THREE_NOTE_SCORE, sampleRate }));
  const { app, session } = await openWav(wavBytes);

  const exported = await exportWav(app, session);

  expect(await measurePitches(exported)).toEqual(matchPitches([57, 60, 64]));
});

test('exports a take whose file name has a wrong extension, %, # and an emoji', async () => {
  const { app, session } = await openWav(THREE_NOTE_WAV, '50% #1 🎤.MP3');

  expect(await exportWav(app, session)).toHaveLength(44 + 2 * 44100 * 6);
});

test('estimates the size of a WAV export with a reverb tail within 10 %', async () => {
  const { app, session } = await openWav(THREE_NOTE_WAV);
  session.updateMix({ reverbMix: 35, decaySec: 4 });

  const exported = await exportWav(app, session);

  expect(Math.abs(session.estimateExportBytes('wav') / exported.length - 1)).toBeLessThan(0.1);
});

test('applies each note edit to its own note', async () => {
  const { app, session } = await openWav(THREE_NOTE_WAV);
  session.setNoteEdit(0, { override: 'bypass' });
  session.setNoteEdit(1, { override: 'force', forcedMidi: 62 });

  const exported = await exportWav(app, session);

  expect(await measurePitches(exported)).toEqual(matchPitches([56.7, 62, 64]));
});

test('restores the previous export exactly with an undo', async () => {
  const { app, session } = await openWav(THREE_NOTE_WAV);
  const expected = await exportWav(app, session);
  session.setNoteEdit(1, { override: 'force', forcedMidi: 62 });

  session.undo();

  expect((await exportWav(app, session)).equals(expected)).toBe(true);
});

test('exports the same file after a relaunch', async () => {
  const { app, projectId, session } = await openWav(THREE_NOTE_WAV);
  session.updateMix({ reverbType: 'hall', reverbMix: 35 });
  session.setNoteEdit(1, { override: 'force', forcedMidi: 62 });
  await session.saveNow();
  const expected = await exportWav(app, session);

  const nextApp = await launchApp(createRealEngineDevice());
  const exported = await exportWav(nextApp, await nextApp.openSession(projectId));

  expect(exported.equals(expected)).toBe(true);
});

test('reports the sung and the tuned pitch of the note that is playing', async () => {
  const { session } = await openWav(THREE_NOTE_WAV);
  await session.player.play();

  addon.renderPlayerFrames(44100);

  const { pitch } = await waitForPlayerState(session);
  const pitches = [pitch.sungCents, pitch.tunedCents].map(cents => pitch.targetMidi + cents / 100);
  expect(pitches).toEqual(matchPitches([60.25, 60]));
});

test('reports a pause at the same position after an interruption', async () => {
  const { app, session } = await openWav(THREE_NOTE_WAV);
  await session.player.play();
  addon.renderPlayerFrames(44100);

  app.device.mediaPlatform.interruptOutput();

  expect(await waitForPlayerState(session)).toMatchObject({
    isPlaying: false,
    positionSec: expect.closeTo(1, 1),
  });
});

test.each([
  ['silence', 44100],
  ['a take shorter than one frame', 100],
])('opens %s with no notes and no key', async (_description, frameCount) => {
  const { session } = await openWav(encodeSilence(frameCount));

  expect(session.analysis).toMatchObject({ notes: [], detectedScale: 'chromatic', confidence: 0 });
});

test.each([
  ['no samples', encodeSilence(0), 'unsupported-format'],
  ['a rate of 4 kHz', encodeSilence(4000, 4000), 'unsupported-format'],
  ['a duration of 241 s', encodeSilence(241 * 8000, 8000), 'too-long'],
])('refuses a WAV with %s', async (_description, wavBytes, code) => {
  await expect(openWav(wavBytes)).rejects.toThrow(`[${code}]`);
});

test('recovers a recording whose length fields were never written', async () => {
  const crashedApp = await launchApp(createRealEngineDevice());
  const draft = await crashedApp.importer.createRecordingDraft('audio', 'Chorus');
  writeFileSync(draft.outputPath, THREE_NOTE_WAV.slice().fill(0, 4, 8).fill(0, 40, 44));

  const app = await launchApp(createRealEngineDevice());
  await waitForJob(app.analyzer, getRows(app)[0].id);

  expect(getRows(app)).toMatchObject([{ name: 'Chorus', durationSec: 2, status: 'ready' }]);
});

test('keeps the note edits through the analysis that replaces truncated pitch frames', async () => {
  const { app, projectId, session } = await openWav(THREE_NOTE_WAV);
  session.setNoteEdit(2, { override: 'bypass' });
  await session.saveNow();
  truncateSync(
    `${app.device.fileStore.documentDirectory}/projects/${projectId}/pitch-frames.bin`,
    100,
  );
  await expect(app.openSession(projectId)).rejects.toThrow('[corrupt-analysis]');

  await analyzeAgain(app, projectId);

  expect(getSettings(await app.openSession(projectId)).noteEdits).toEqual({
    2: { override: 'bypass' },
  });
});
