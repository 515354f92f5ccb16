import { createFakeAudio, createFakeVideo } from '../../dev/fakes/fake-media';
import { waitForJob } from '../../dev/fakes/seed-project';
import {
  createProject,
  getRows,
  getSettings,
  launchWithHeldAnalysis,
  launchWithProject,
  launchWithSession,
  reopenAfterRelaunch,
} from './test-app';

jest.useFakeTimers();

function getNames(app) {
  return getRows(app).map(row => row.name);
}

describe('renameProject', () => {
  test('moves the project to the top of the list under its trimmed name', async () => {
    const { app, projectId } = await launchWithProject();
    await createProject(app, createFakeAudio(), 'Other');
    jest.advanceTimersByTime(1000);

    await app.library.renameProject(projectId, '  Bridge ');

    expect(getNames(app)).toEqual(['Bridge', 'Other']);
  });

  test('keeps the identity of the other rows', async () => {
    const { app, projectId } = await launchWithProject();
    await createProject(app, createFakeAudio(), 'Other');
    const [otherRow] = getRows(app);

    await app.library.renameProject(projectId, 'Bridge');

    expect(getRows(app)[1]).toBe(otherRow);
  });

  test('refuses a blank name', async () => {
    const { app, projectId } = await launchWithProject();

    await expect(app.library.renameProject(projectId, ' ')).rejects.toThrow();
    expect(getNames(app)).toEqual(['Take']);
  });

  test('leaves the row as it was if the storage fails', async () => {
    const { app, device, projectId } = await launchWithProject();
    device.faults.failWhen(() => true);

    await expect(app.library.renameProject(projectId, 'Bridge')).rejects.toThrow('[io-failed]');
    expect(getRows(app)).toMatchObject([{ name: 'Take', status: 'ready' }]);
  });

  test('is not undone by an analysis that finishes later', async () => {
    const { app, projectId, analysis } = await launchWithHeldAnalysis();
    await app.library.renameProject(projectId, 'Bridge');

    analysis.finish();
    await waitForJob(app.analyzer, projectId);

    expect(getRows(app)).toMatchObject([{ name: 'Bridge', status: 'ready' }]);
  });
});

describe('duplicateProject', () => {
  test('copies edits that are not saved yet', async () => {
    const { app, projectId, session } = await launchWithSession();
    session.updateMix({ reverbMix: 35 });

    await app.library.duplicateProject(projectId, 'Copy');

    expect(getSettings(await reopenAfterRelaunch(app, getRows(app)[0].id)).mix.reverbMix).toBe(35);
  });

  test('shortens a name over the limit', async () => {
    const { app, projectId } = await launchWithProject();

    await app.library.duplicateProject(projectId, 'a'.repeat(85));

    expect(getNames(app)[0]).toBe('a'.repeat(80));
  });

  test('makes one copy for a double tap', async () => {
    const { app, projectId } = await launchWithProject();

    await Promise.all([1, 2].map(() => app.library.duplicateProject(projectId, 'Copy')));

    expect(getNames(app)).toEqual(['Copy', 'Take']);
  });

  test('analyzes the copy of a project that is being analyzed', async () => {
    const { app, projectId } = await launchWithHeldAnalysis();

    await app.library.duplicateProject(projectId, 'Copy');
    await waitForJob(app.analyzer, getRows(app)[0].id);

    expect(getRows(app).map(row => row.status)).toEqual(['ready', 'analyzing']);
  });

  test('does not stop the playback', async () => {
    const { app, device, projectId, session } = await launchWithSession();
    await session.player.play();

    await app.library.duplicateProject(projectId, 'Copy');

    expect(device.dspEngine.playerState.isPlaying).toBe(true);
  });

  test('does not stop the export', async () => {
    const { app, device, projectId, session } = await launchWithSession(createFakeVideo());
    const render = device.calls.holdNext('render');
    const outcome = session.exportProject({ format: 'mp4', destination: 'share' });
    await render.started;

    await app.library.duplicateProject(projectId, 'Copy');
    render.finish();

    expect(await outcome).toBe('completed');
  });

  test('makes a complete copy although the original is deleted at once', async () => {
    const { app, projectId } = await launchWithProject(createFakeVideo());

    await Promise.all([
      app.library.duplicateProject(projectId, 'Copy'),
      app.library.deleteProject(projectId),
    ]);

    expect((await app.openSession(getRows(app)[0].id)).project.name).toBe('Copy');
  });

  test('leaves no partial copy on a full disk', async () => {
    const { app, device, projectId } = await launchWithProject();
    device.disk.setFreeBytes(500);

    await expect(app.library.duplicateProject(projectId, 'Copy')).rejects.toThrow('[storage-full]');
    expect(device.disk.getFreeBytes()).toBe(500);
  });
});

describe('deleteProject', () => {
  test('deletes the project, its decoded audio and its export', async () => {
    const { app, device, projectId, session } = await launchWithSession(createFakeVideo());
    await session.exportProject({ format: 'mp4', destination: 'share' });

    await app.library.deleteProject(projectId);

    expect(device.disk.findFiles('/')).toEqual([]);
  });

  test('leaves the files of another project unchanged', async () => {
    const { app, device } = await launchWithProject(createFakeVideo());
    const filesBefore = new Map(device.disk.files);

    await app.library.deleteProject(await createProject(app));

    expect(device.disk.files).toEqual(filesBefore);
  });

  test('refuses an id that is a path', async () => {
    const { app } = await launchWithProject();

    await expect(app.library.deleteProject('..')).rejects.toThrow('is not a UUID');
  });

  test('works on a full disk', async () => {
    const { app, device, projectId } = await launchWithProject();
    device.disk.setFreeBytes(0);

    await app.library.deleteProject(projectId);

    expect(getRows(app)).toEqual([]);
  });

  test('accepts a double tap', async () => {
    const { app, projectId } = await launchWithProject();

    await Promise.all([1, 2].map(() => app.library.deleteProject(projectId)));

    expect(getRows(app)).toEqual([]);
  });

  test('stops the analysis', async () => {
    const { app, projectId } = await launchWithHeldAnalysis();

    await app.library.deleteProject(projectId);

    expect(app.analyzer.store.getState()[projectId]).toMatchObject({ errorCode: 'cancelled' });
  });

  test('stops the playback', async () => {
    const { app, device, projectId, session } = await launchWithSession();
    await session.player.play();

    await app.library.deleteProject(projectId);

    expect(device.mediaPlatform.outputSampleRate).toBeUndefined();
  });

  test('stops the export', async () => {
    const { app, device, projectId, session } = await launchWithSession();
    const render = device.calls.holdNext('render');
    const failure = session.exportProject({ format: 'wav', destination: 'share' }).catch(String);
    await render.started;

    await app.library.deleteProject(projectId);

    expect(await failure).toContain('[cancelled]');
  });

  test('is not reverted by a pending autosave', async () => {
    const { app, device, projectId, session } = await launchWithSession();
    session.updateMix({ reverbMix: 35 });

    await app.library.deleteProject(projectId);
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.disk.findFiles('/')).toEqual([]);
  });
});

test('deleteAllProjects leaves no row and no file', async () => {
  const { app, device } = await launchWithHeldAnalysis();
  await createProject(app, createFakeVideo());

  await app.library.deleteAllProjects();

  expect([getRows(app), device.disk.findFiles('/')]).toEqual([[], []]);
});

test('deleteAllProjects keeps only the project that the disk refuses to remove', async () => {
  const { app, device, projectId } = await launchWithProject();
  await createProject(app);
  device.faults.failWhen(({ name, target }) => name === 'movePath' && target.includes(projectId));

  await expect(app.library.deleteAllProjects()).rejects.toThrow('[io-failed]');

  expect(getRows(app).map(row => row.id)).toEqual([projectId]);
});

test('deleteAllProjects also deletes a duplicate that is being made', async () => {
  const { app, projectId } = await launchWithProject();

  await Promise.all([
    app.library.duplicateProject(projectId, 'Copy'),
    app.library.deleteAllProjects(),
  ]);

  expect(getRows(app)).toEqual([]);
});
