import { createFakeAudio, createFakeVideo } from '../../dev/fakes/fake-media';
import { launchWithSession, relaunchApp } from './test-app';

jest.useFakeTimers();

const SHARE_M4A = { format: 'm4a', destination: 'share' };
const SAVE_TO_PHOTOS = { format: 'm4a', destination: 'photos' };

async function startHeldExport(callName, options = {}) {
  const { app, device, session } = await launchWithSession();
  const call = device.calls.holdNext(callName);
  const result = session.exportProject(SHARE_M4A, options);
  await call.started;
  return { app, device, session, call, result };
}

test.each([
  ['wav', 'audio/wav'],
  ['m4a', 'audio/mp4'],
  ['mp4', 'video/mp4'],
])('shares %s as %s under the name of the project', async (format, mimeType) => {
  const { device, session } = await launchWithSession(createFakeVideo());

  await session.exportProject({ format, destination: 'share' });

  expect(device.shareSheet.receivedFiles).toMatchObject([
    { fileName: `Take (tuned).${format}`, mimeType, media: { container: format } },
  ]);
});

test('renders the parameters that the player has', async () => {
  const { device, session } = await launchWithSession();
  session.updateMix({ reverbMix: 35, limiterCeilingDb: 0 });

  await session.exportProject({ format: 'wav', destination: 'files' });

  expect(device.documentPicker.receivedFiles[0].media.params).toEqual(
    device.dspEngine.player.params,
  );
});

test('leaves 1 dB of headroom for the AAC encoder', async () => {
  const { device, session } = await launchWithSession();
  session.updateMix({ limiterCeilingDb: 0 });

  await session.exportProject(SHARE_M4A);

  expect(device.shareSheet.receivedFiles[0].media.params.mix.limiterCeilingDb).toBe(-1);
});

test.each([
  ['a video with its own picture', createFakeVideo(), { width: 1080, height: 1920 }],
  ['audio with the still picture', createFakeAudio(), { width: 720, height: 720 }],
])('saves %s to Photos', async (_description, media, videoTrack) => {
  const { device, session } = await launchWithSession(media);

  await session.exportProject(SAVE_TO_PHOTOS);

  expect(device.photoLibrary.savedVideos).toMatchObject([{ container: 'mp4', videoTrack }]);
});

test('saves to Photos under limited access', async () => {
  const { device, session } = await launchWithSession();
  device.permissions.statuses.savePhotos = 'limited';

  expect(await session.exportProject(SAVE_TO_PHOTOS)).toBe('completed');
});

test('rejects before rendering if Photos access is denied', async () => {
  const { device, session } = await launchWithSession();
  device.permissions.statuses.savePhotos = 'denied';

  await expect(session.exportProject(SAVE_TO_PHOTOS)).rejects.toThrow('[photos-denied]');
  expect(device.calls.names).not.toContain('render');
});

test('reports a dismissed share sheet', async () => {
  const { device, session } = await launchWithSession();
  device.shareSheet.outcome = 'dismissed';

  expect(await session.exportProject(SHARE_M4A)).toBe('dismissed');
});

test('pauses the playback', async () => {
  const { device, session } = await launchWithSession();
  await session.player.play();

  await session.exportProject(SHARE_M4A);

  expect(device.dspEngine.playerState.isPlaying).toBe(false);
});

test('reports the progress of the mix and then of the encoding', async () => {
  const { session } = await launchWithSession();
  const onProgress = jest.fn();

  await session.exportProject(SHARE_M4A, { onProgress });

  expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.49)], [1]]);
});

test('stores an ExportRecord with a relative path for each export', async () => {
  const { device, projectId, session } = await launchWithSession();

  await session.exportProject(SHARE_M4A);
  await session.exportProject(SAVE_TO_PHOTOS);

  const { records } = JSON.parse(device.disk.readFile(device.disk.findFiles('exports.json')[0]));
  expect(records).toMatchObject([
    { projectId, format: 'm4a', path: `${records[0].id}/Take (tuned).m4a` },
    { projectId, format: 'mp4', path: `${records[1].id}/Take (tuned).mp4` },
  ]);
});

test('exports once for a double tap', async () => {
  const { device, session } = await launchWithSession();

  await Promise.all([1, 2].map(() => session.exportProject(SAVE_TO_PHOTOS)));

  expect(device.photoLibrary.savedVideos).toHaveLength(1);
});

test('exports again right after a cancel', async () => {
  const controller = new AbortController();
  const { session, result } = await startHeldExport('render', { signal: controller.signal });
  controller.abort();

  const outcomes = await Promise.allSettled([result, session.exportProject(SHARE_M4A)]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'completed' }]);
});

test('is cancelled by closing the session', async () => {
  const { session, result } = await startHeldExport('render');

  session.close();

  await expect(result).rejects.toThrow('[cancelled]');
});

test('keeps the screen awake while it runs', async () => {
  const { device } = await startHeldExport('render');

  expect(device.mediaPlatform.isKeptAwake).toBe(true);
});

test('lets the screen sleep after a failure', async () => {
  const { device, call, result } = await startHeldExport('render');

  call.fail('interrupted');

  await expect(result).rejects.toThrow('[interrupted]');
  expect(device.mediaPlatform.isKeptAwake).toBe(false);
});

describe('cleanup', () => {
  test.each(['render', 'encodeAudio'])('leaves no file when cancelled in %s', async callName => {
    const controller = new AbortController();
    const { device, result } = await startHeldExport(callName, { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow('[cancelled]');
    expect(device.disk.findFiles('/cache/')).toEqual([]);
  });

  test.each([100, 800])('leaves no file when the disk is full after %d bytes', async freeBytes => {
    const { device, session } = await launchWithSession();
    device.disk.setFreeBytes(freeBytes);

    await expect(session.exportProject(SHARE_M4A)).rejects.toThrow('[storage-full]');
    expect(device.disk.findFiles('/cache/')).toEqual([]);
  });

  test('keeps only the latest export', async () => {
    const { device, session } = await launchWithSession();

    await session.exportProject(SHARE_M4A);
    await session.exportProject(SHARE_M4A);

    expect(device.disk.findFiles('/cache/')).toEqual([device.shareSheet.receivedFiles[1].path]);
  });

  test('removes an interrupted export at the next launch', async () => {
    const { app, device } = await startHeldExport('encodeAudio');

    await relaunchApp(app);

    expect(device.disk.findFiles('/cache/')).toEqual([]);
  });
});

test('estimates a video export as its source plus the new audio', async () => {
  const { session } = await launchWithSession(createFakeVideo({ durationSec: 10 }));

  expect(session.estimateExportBytes('mp4')).toBe(session.project.sourceBytes + 320_000);
});
