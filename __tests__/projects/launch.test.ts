import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeAudio, createFakeVideo } from '../../dev/fakes/fake-media';
import { seedProject } from '../../dev/fakes/seed-project';
import { createProjectServices } from '../../src/projects/create-services';
import {
  analyzeAgain,
  createProject,
  getRows,
  importMedia,
  launchApp,
  launchWithHeldAnalysis,
  launchWithProject,
  relaunchApp,
} from './test-app';

test('starts with an empty list', async () => {
  const app = await launchApp();

  expect(app.library.store.getState()).toEqual({ status: 'ready', projects: [] });
});

test('shows the index before it touches any file', async () => {
  const device = createFakeDevice();
  await seedProject(device);
  const { library } = createProjectServices(device);
  const operationsWhenReady = new Promise(resolve =>
    library.store.subscribe(
      ({ status }) => status === 'ready' && resolve([...device.faults.operations]),
    ),
  );

  await library.loadProjects();

  expect(await operationsWhenReady).toMatchObject([{ name: 'getItem' }]);
});

test('reads no project and writes nothing when nothing has changed', async () => {
  const device = createFakeDevice();
  await seedProject(device, { edit: session => session.updateMix({ reverbMix: 35 }) });

  await launchApp(device);

  expect(
    device.faults.operations.filter(({ name, isWrite }) => isWrite || name === 'readText'),
  ).toEqual([]);
});

test.each([
  ['lost', ({ disk }) => disk.keyValues.clear()],
  ['not JSON', ({ disk }) => disk.keyValues.set('project-index', '{"entr')],
  [
    'invalid',
    ({ disk }) => disk.keyValues.set('project-index', '{"formatVersion":1,"entries":[7]}'),
  ],
  ['unreadable', ({ faults }) => faults.failWhen(({ target }) => target === 'project-index')],
])('lists the projects if the index is %s', async (_description, corruptIndex) => {
  const { app } = await launchWithProject(createFakeVideo());
  const device = app.device.relaunch();
  corruptIndex(device);

  expect(getRows(await launchApp(device))).toEqual(getRows(app));
});

test('shows a rename that never reached the index', async () => {
  const { app, device, projectId } = await launchWithProject();
  device.faults.failWhen(operation => operation.name === 'setItem');
  await app.library.renameProject(projectId, 'Bridge');

  expect(getRows(await relaunchApp(app))[0].name).toBe('Bridge');
});

test('drops the row of a project whose directory is gone', async () => {
  const { app, device, projectId } = await launchWithProject();
  await device.fileStore.deletePath(`/container/documents/projects/${projectId}`);

  expect(getRows(await relaunchApp(app))).toEqual([]);
});

test('shows an interrupted analysis as failed', async () => {
  const { app } = await launchWithHeldAnalysis();

  expect(getRows(await relaunchApp(app))[0].status).toBe('failed');
});

test('removes an interrupted import', async () => {
  const app = await launchApp();
  const decoding = app.device.calls.holdNext('decodeAudio');
  importMedia(app, createFakeVideo());
  await decoding.started;

  await relaunchApp(app);

  expect(app.device.disk.findFiles('/')).toEqual([]);
});

test("removes the document picker's partial copies", async () => {
  const device = createFakeDevice();
  const deletePartialCopies = jest.spyOn(device.documentPicker, 'deletePartialCopies');

  await launchApp(device);

  expect(deletePartialCopies).toHaveBeenCalled();
});

test('leaves a file that it did not create in the projects directory', async () => {
  const { app, device } = await launchWithProject();
  device.disk.writeFile('/container/documents/projects/notes.partial', 'text');

  await relaunchApp(app);

  expect(device.disk.findFiles('notes.partial')).toHaveLength(1);
});

test('opens a project after the container directory has moved', async () => {
  const { device, projectId } = await launchWithProject(createFakeVideo());
  device.disk.moveTree('/container', '/updated');
  const app = await launchApp(
    createFakeDevice({ disk: device.disk, containerDirectory: '/updated' }),
  );

  const session = await app.openSession(projectId);

  expect([session.sourceUri, getRows(app)[0].thumbnailUri]).toEqual([
    `file:///updated/documents/projects/${projectId}/source.mp4`,
    `file:///updated/documents/projects/${projectId}/thumbnail.jpg`,
  ]);
});

test('lists the other projects beside one that cannot be read', async () => {
  const { app, projectId } = await launchWithProject();
  await createProject(app, createFakeAudio(), 'Other');
  const device = app.device.relaunch();
  device.disk.keyValues.clear();
  device.faults.failWhen(({ target }) => target.includes(projectId));

  const rows = getRows(await launchApp(device));

  expect(rows.map(row => row.status).sort()).toEqual(['failed', 'ready']);
});

describe('if the projects directory cannot be listed', () => {
  async function launchWithFailedListing() {
    const device = createFakeDevice();
    await seedProject(device);
    device.faults.failWhen(operation => operation.name === 'listDirectory');
    return launchApp(device);
  }

  test('reports the failure', async () => {
    const app = await launchWithFailedListing();

    expect(app.library.store.getState().status).toBe('failed');
  });

  test('loads the list on a retry', async () => {
    const app = await launchWithFailedListing();
    app.device.faults.clear();

    await app.library.loadProjects();

    expect(app.library.store.getState()).toMatchObject({ status: 'ready', projects: [{}] });
  });
});

describe('a project from a newer format version', () => {
  async function launchWithNewerProject() {
    const device = createFakeDevice();
    const projectId = await seedProject(device, { name: 'Later', status: 'newer-format' });
    const filesBefore = new Map(device.disk.files);
    return { app: await launchApp(device), projectId, filesBefore };
  }

  test('is listed under its name', async () => {
    const { app } = await launchWithNewerProject();

    expect(getRows(app)).toMatchObject([{ name: 'Later', status: 'newer-format' }]);
  });

  test.each([
    ['opened', (app, id) => app.openSession(id)],
    ['renamed', (app, id) => app.library.renameProject(id, 'Changed')],
    ['duplicated', (app, id) => app.library.duplicateProject(id, 'Copy')],
  ])('is left untouched instead of being %s', async (_description, runAction) => {
    const { app, projectId, filesBefore } = await launchWithNewerProject();

    await expect(runAction(app, projectId)).rejects.toThrow('[newer-format]');
    expect(app.device.disk.files).toEqual(filesBefore);
  });

  test('is left untouched instead of being analyzed', async () => {
    const { app, projectId, filesBefore } = await launchWithNewerProject();

    await analyzeAgain(app, projectId);

    expect(app.device.disk.files).toEqual(filesBefore);
  });

  test('can be deleted', async () => {
    const { app, projectId } = await launchWithNewerProject();

    await app.library.deleteProject(projectId);

    expect(getRows(app)).toEqual([]);
  });
});
