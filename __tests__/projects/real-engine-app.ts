import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { waitForJob } from '../../dev/fakes/seed-project';
import { loadAddon } from '../../dev/host/addon';
import { createNodeFileStore } from '../../dev/host/node-file-store';
import { launchApp } from './test-app';

export const addon = loadAddon();

let dataDirectory;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'tunefinch-'));
});

afterEach(() => {
  addon.dspEngine.closePlayer();
  rmSync(dataDirectory, { recursive: true });
});

/** The real DspEngine and real files. Devices of one test share the files, but not the index. */
export function createRealEngineDevice() {
  const fileStore = createNodeFileStore(dataDirectory);
  return { ...createFakeDevice(), dspEngine: addon.dspEngine, fileStore };
}

export async function openWav(wavBytes, fileName = 'Take.wav') {
  const device = createRealEngineDevice();
  device.documentPicker.copyPickedFile = async (_file, destinationPath) =>
    writeFileSync(destinationPath, wavBytes);
  const app = await launchApp(device);
  const projectId = await app.importer.importFile(
    device.documentPicker.offerFile(fileName),
    'Take',
  );
  await waitForJob(app.analyzer, projectId);
  return { app, projectId, session: await app.openSession(projectId) };
}

/** Resolves with the content of the exported file. */
export async function exportWav({ device }, session) {
  const shareFile = jest.spyOn(device.shareSheet, 'shareFile').mockResolvedValue('completed');
  await session.exportProject({ format: 'wav', destination: 'share' });
  return readFileSync(shareFile.mock.lastCall[0].path);
}

/** The fractional MIDI pitch of each note that the engine finds in `wavBytes`. */
export async function measurePitches(wavBytes) {
  const wavPath = path.join(dataDirectory, 'measured.wav');
  writeFileSync(wavPath, wavBytes);
  const { notes } = await addon.dspEngine.analyze(0, wavPath, `${wavPath}.bin`, () => {});
  return notes.map(note => note.targetMidi + note.deviationCents / 100);
}

/** Matches pitches within 5 cents. */
export function matchPitches(expectedMidi) {
  return expectedMidi.map(midi => expect.closeTo(midi, 1));
}
