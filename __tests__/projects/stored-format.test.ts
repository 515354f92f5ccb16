import { cpSync } from 'node:fs';
import path from 'node:path';

import { createRealEngineDevice, exportWav, matchPitches, measurePitches } from './real-engine-app';
import { getRows, getSettings, launchApp } from './test-app';

jest.useFakeTimers();

// The fixture stands for the projects on singers' phones. If a change breaks these tests, the change
// needs a migration, not a new fixture. Its take is A3 - 30 cents, C4 + 25 cents and E4 - 15 cents.
async function openFormat1Project() {
  const device = createRealEngineDevice();
  const projectsDirectory = path.join(device.fileStore.documentDirectory, 'projects');
  cpSync(path.join(__dirname, 'fixtures/format-1'), projectsDirectory, { recursive: true });
  const app = await launchApp(device);
  return { app, session: await app.openSession(getRows(app)[0].id) };
}

test('lists a project in format 1', async () => {
  const { app } = await openFormat1Project();

  expect(getRows(app)).toMatchObject([
    { name: 'Three notes', kind: 'audio', durationSec: 1.5, status: 'ready' },
  ]);
});

test('restores the settings of a project in format 1', async () => {
  const { session } = await openFormat1Project();

  expect(getSettings(session)).toMatchObject({
    tune: { key: 9, scale: 'minor', retuneSpeedMs: 0, expert: true },
    mix: { compRatio: 8, compMix: 50 },
    noteEdits: { 0: { override: 'bypass' }, 1: { override: 'force', forcedMidi: 62 } },
  });
});

test('renders a project in format 1 from its stored analysis', async () => {
  const { app, session } = await openFormat1Project();

  const exported = await exportWav(app, session);

  expect(await measurePitches(exported)).toEqual(matchPitches([56.7, 62, 64]));
});
