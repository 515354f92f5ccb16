import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeAudio, createFakeVideo, encodeFakeMedia } from '../../dev/fakes/fake-media';
import { waitForJob } from '../../dev/fakes/seed-project';
import { truncateFiles, deleteFiles, getRows, launchApp, relaunchApp } from './test-app';

const CAMERA_VIDEO = createFakeVideo({ container: 'mov' });
const VIDEO_PACKETS = 'x'.repeat(200_000);

async function recordTake(media = createFakeAudio({ durationSec: 3 })) {
  const app = await launchApp();
  const kind = media.videoTrack ? 'video' : 'audio';
  const draft = await app.importer.createRecordingDraft(kind, 'Chorus');
  app.device.disk.writeFile(draft.outputPath, encodeFakeMedia(media));
  return { app, device: app.device, draft };
}

test.each([
  ['ios', 'video', '.mov'],
  ['android', 'video', '.mp4'],
  ['android', 'audio', '.wav'],
])('on %s, records %s into a %s file', async (platform, kind, extension) => {
  const app = await launchApp(createFakeDevice({ platform }));

  const draft = await app.importer.createRecordingDraft(kind, 'Chorus');

  expect(draft.outputPath.slice(-4)).toBe(extension);
});

test('saves the take as an analyzed project', async () => {
  const { app, draft } = await recordTake();

  await waitForJob(app.analyzer, await draft.save());

  expect(getRows(app)).toMatchObject([{ name: 'Chorus', durationSec: 3, status: 'ready' }]);
});

test('neither rejects nor cuts a take that ran past the limit', async () => {
  const { app, draft } = await recordTake({ ...CAMERA_VIDEO, durationSec: 240.6 });

  await waitForJob(app.analyzer, await draft.save());

  expect(getRows(app)).toMatchObject([{ durationSec: 240.6, status: 'ready' }]);
});

test('creates one project for a double tap on Stop', async () => {
  const { app, draft } = await recordTake();

  await Promise.all([draft.save(), draft.save()]);

  expect(getRows(app)).toHaveLength(1);
});

test('keeps a take that is discarded while it is being saved', async () => {
  const { device, draft } = await recordTake();

  const [projectId] = await Promise.all([draft.save(), draft.discard()]);

  expect(device.disk.findFiles(`${projectId}/source.wav`)).toHaveLength(1);
});

test('saves a take that filled the disk', async () => {
  const { app, device, draft } = await recordTake();
  device.disk.setFreeBytes(0);

  await draft.save();

  expect(getRows(app)).toMatchObject([{ name: 'Chorus', durationSec: 3 }]);
});

test('saves on a second attempt after a failed write', async () => {
  const { app, device, draft } = await recordTake();
  device.faults.failWhen(operation => operation.name === 'movePath');
  await expect(draft.save()).rejects.toThrow('[io-failed]');
  device.faults.clear();

  await draft.save();

  expect(getRows(app)).toHaveLength(1);
});

test('keeps a video whose probe is interrupted by backgrounding', async () => {
  const { device, draft } = await recordTake(CAMERA_VIDEO);
  device.calls.failNext('probeMedia', 'interrupted');

  await expect(draft.save()).rejects.toThrow('[interrupted]');
  expect(device.disk.hasPath(draft.outputPath)).toBe(true);
});

test('keeps a long video whose first probe fails as unsupported-format', async () => {
  const { app, device, draft } = await recordTake({ ...CAMERA_VIDEO, packets: VIDEO_PACKETS });
  device.calls.failNext('probeMedia', 'unsupported-format');

  await waitForJob(app.analyzer, await draft.save());

  expect(getRows(app)).toMatchObject([{ name: 'Chorus', durationSec: 12, status: 'ready' }]);
});

test.each([
  ['missing', deleteFiles],
  ['only a header', truncateFiles],
])('rejects a take whose file is %s, and leaves nothing', async (_description, corruptFiles) => {
  const { device, draft } = await recordTake(CAMERA_VIDEO);
  corruptFiles(device, 'source.');

  await expect(draft.save()).rejects.toThrow('[empty-recording]');
  expect(device.disk.findFiles('/')).toEqual([]);
});

test('deletes a discarded take', async () => {
  const { device, draft } = await recordTake();

  await draft.discard();

  expect(device.disk.findFiles('/')).toEqual([]);
});

test('keeps the screen awake during the take', async () => {
  const { device } = await recordTake();

  expect(device.mediaPlatform.isKeptAwake).toBe(true);
});

test.each(['save', 'discard'])('lets the screen sleep after %s', async method => {
  const { device, draft } = await recordTake();

  await draft[method]();

  expect(device.mediaPlatform.isKeptAwake).toBe(false);
});

test('does not recover a take that is still being recorded', async () => {
  const { app } = await recordTake();

  await app.library.loadProjects();

  expect(getRows(app)).toEqual([]);
});

test('recovers a take whose save failed when the list is loaded again', async () => {
  const { app, device, draft } = await recordTake();
  device.faults.failWhen(operation => operation.isWrite);
  await Promise.allSettled([draft.save()]);
  device.faults.clear();

  await app.library.loadProjects();

  expect(getRows(app)).toMatchObject([{ name: 'Chorus' }]);
});

describe('after a crash', () => {
  test('recovers the take under its name', async () => {
    const { app } = await recordTake();

    expect(getRows(await relaunchApp(app))).toMatchObject([{ name: 'Chorus', durationSec: 3 }]);
  });

  test.each(['fail', 'terminate'])(
    'recovers the take after a fault of type %s at each storage operation of its save',
    async type => {
      for (let operationIndex = 0, hasFaulted = true; hasFaulted; operationIndex++) {
        const { app, device, draft } = await recordTake();
        device.faults.scheduleFault({ type, operationIndex, completedFraction: 0.5 });

        await Promise.allSettled([draft.save()]);
        ({ hasFaulted } = device.faults);

        expect(getRows(await relaunchApp(app))).toMatchObject([{ name: 'Chorus', durationSec: 3 }]);
      }
    },
  );

  test('recovers a take whose name is lost', async () => {
    const { app, device } = await recordTake();
    truncateFiles(device, '/project.');

    expect(getRows(await relaunchApp(app))).toMatchObject([
      { name: 'Recovered take', durationSec: 3 },
    ]);
  });

  test('recovers the take at a later launch if the first cannot write', async () => {
    const { device } = await recordTake();
    const readOnlyDevice = device.relaunch();
    readOnlyDevice.faults.failWhen(operation => operation.isWrite);
    const app = await launchApp(readOnlyDevice);

    expect(getRows(await relaunchApp(app))).toMatchObject([{ name: 'Chorus' }]);
  });

  test('lists a long video that was never finalized as failed', async () => {
    const { app, device, draft } = await recordTake(CAMERA_VIDEO);
    device.disk.writeFile(draft.outputPath, VIDEO_PACKETS);

    const nextApp = await relaunchApp(app);
    await waitForJob(nextApp.analyzer, getRows(nextApp)[0].id);

    expect(getRows(nextApp)).toMatchObject([{ name: 'Chorus', status: 'failed' }]);
  });

  test('removes a video that is only a header', async () => {
    const { app, device } = await recordTake(CAMERA_VIDEO);
    truncateFiles(device, 'source.');

    await relaunchApp(app);

    expect(device.disk.findFiles('/')).toEqual([]);
  });
});
