import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeVideo } from '../../dev/fakes/fake-media';
import { seedProject } from '../../dev/fakes/seed-project';
import {
  analyzeAgain,
  truncateFiles,
  deleteFiles,
  getRows,
  getSettings,
  launchApp,
  reopenAfterRelaunch,
} from './test-app';

let app;
let device;
let projectId;

beforeEach(async () => {
  device = createFakeDevice();
  projectId = await seedProject(device, {
    name: 'Chorus',
    media: createFakeVideo(),
    edit: session => session.updateMix({ reverbMix: 35 }),
  });
  app = await launchApp(device);
});

test.each(['settings.json', 'settings.backup.json', 'project.json', 'project.backup.json'])(
  'loses nothing if %s is damaged',
  async fileName => {
    truncateFiles(device, fileName);

    const session = await app.openSession(projectId);

    expect(getSettings(session).mix.reverbMix).toBe(35);
  },
);

describe('with both copies of the settings damaged', () => {
  beforeEach(() => truncateFiles(device, '/settings.'));

  test('opens with the defaults', async () => {
    const session = await app.openSession(projectId);

    expect(getSettings(session).mix.reverbMix).toBe(0);
  });

  test('reports the loss', async () => {
    const session = await app.openSession(projectId);

    expect(session.hasLostSettings).toBe(true);
  });
});

test('opens a project beside one whose files are all damaged', async () => {
  truncateFiles(device, await seedProject(device));
  device.disk.keyValues.clear();

  const session = await reopenAfterRelaunch(app, projectId);

  expect(getSettings(session).mix.reverbMix).toBe(35);
});

test('does not report lost settings for a project that was never edited', async () => {
  const session = await app.openSession(await seedProject(device));

  expect(session.hasLostSettings).toBe(false);
});

test('does not mistake a failed read of the settings for their loss', async () => {
  device.faults.failWhen(({ name, target }) => name === 'readText' && target.includes('settings'));

  await expect(app.openSession(projectId)).rejects.toThrow('[io-failed]');
});

describe.each(['analysis.json', 'pitch-frames.bin', '/project.'])('with %s damaged', text => {
  beforeEach(() => truncateFiles(device, text));

  test('asks for another analysis', async () => {
    await expect(app.openSession(projectId)).rejects.toThrow('[corrupt-analysis]');
    expect(getRows(app)).toMatchObject([{ name: 'Chorus', status: 'failed' }]);
  });

  test('restores the project through that analysis', async () => {
    await analyzeAgain(app, projectId);

    const session = await app.openSession(projectId);

    expect(session.project).toMatchObject({ name: 'Chorus', durationSec: 12, aspectRatio: 9 / 16 });
    expect(getSettings(session).mix.reverbMix).toBe(35);
  });
});

test('does not follow a stored path out of the project', async () => {
  const [path] = device.disk.findFiles('project.json');
  device.disk.writeFile(path, device.disk.readFile(path).replace('source.mp4', '../other.mp4'));

  const session = await app.openSession(projectId);

  expect(session.project.sourcePath).toBe('source.mp4');
});

test('reports a missing source', async () => {
  deleteFiles(device, 'source.');

  await expect(app.openSession(projectId)).rejects.toThrow('[file-missing]');
});

test('decodes the source again if the system emptied the cache', async () => {
  await device.fileStore.deletePath(device.fileStore.cacheDirectory);

  await app.openSession(projectId);

  expect(device.calls.names).toContain('decodeAudio');
});

test('opens on a retry if the decoded audio is damaged', async () => {
  truncateFiles(device, '/decoded/');
  await expect(app.openSession(projectId)).rejects.toThrow();

  await expect(app.openSession(projectId)).resolves.toMatchObject({ project: { id: projectId } });
});
