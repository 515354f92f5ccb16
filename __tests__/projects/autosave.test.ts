import { createFakeAudio } from '../../dev/fakes/fake-media';
import {
  createProject,
  getRows,
  getSettings,
  launchWithSession,
  reopenAfterRelaunch,
} from './test-app';

jest.useFakeTimers();

let app;
let device;
let projectId;
let session;

beforeEach(async () => {
  ({ app, device, projectId, session } = await launchWithSession());
});

/** Lets `delayMs` pass, and then force-quits the app. */
async function readSavedSettings(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return getSettings(await reopenAfterRelaunch(app, projectId));
}

test('restores every kind of edit after a force-quit 500 ms later', async () => {
  session.updateTune({ expert: true, referenceHz: 432.5 });
  session.updateMix({ reverbType: 'hall', reverbMix: 35 });
  session.setNoteEdit(7, { override: 'force', forcedMidi: 66 });

  expect(await readSavedSettings(500)).toEqual(getSettings(session));
});

test('is at most 500 ms behind during a long drag', async () => {
  session.beginUndoGroup();

  for (let elapsedMs = 10; elapsedMs <= 1000; elapsedMs += 10) {
    session.updateMix({ reverbMix: elapsedMs / 10 });
    await jest.advanceTimersByTimeAsync(10);
  }

  expect((await readSavedSettings(0)).mix.reverbMix).toBeGreaterThanOrEqual(50);
});

test('writes a burst of edits once', async () => {
  [10, 20, 30].forEach(reverbMix => session.updateMix({ reverbMix }));

  await jest.advanceTimersByTimeAsync(5000);

  expect(
    device.faults.operations.filter(
      ({ isWrite, target }) => isWrite && target.endsWith('settings.json'),
    ),
  ).toHaveLength(1);
});

test('touches neither the index nor another project', async () => {
  await createProject(app);
  const operationCount = device.faults.operations.length;

  session.updateMix({ reverbMix: 35 });
  await jest.advanceTimersByTimeAsync(5000);

  const operations = device.faults.operations.slice(operationCount);
  expect(operations.filter(({ target }) => !target.includes(projectId))).toEqual([]);
});

test.each([
  ['on closing', () => session.close()],
  ['on backgrounding', () => app.emitAppState('background')],
])('saves at once %s', async (_description, leave) => {
  session.updateMix({ reverbMix: 35 });

  leave();

  expect((await readSavedSettings(0)).mix.reverbMix).toBe(35);
});

test('saves an undo', async () => {
  session.updateMix({ reverbMix: 35 });
  await jest.advanceTimersByTimeAsync(5000);

  session.undo();

  expect((await readSavedSettings(500)).mix.reverbMix).toBe(0);
});

test('saves an edit that is made during a write', async () => {
  const { writeText } = device.fileStore;
  jest.spyOn(device.fileStore, 'writeText').mockImplementationOnce((path, text) => {
    session.updateMix({ reverbMix: 70 });
    return writeText(path, text);
  });

  session.updateMix({ reverbMix: 35 });

  expect((await readSavedSettings(1000)).mix.reverbMix).toBe(70);
});

test('moves the edited project to the top of the list on closing', async () => {
  await createProject(app, createFakeAudio(), 'Other');
  jest.advanceTimersByTime(1000);
  session.updateMix({ reverbMix: 35 });

  session.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(getRows(app)[0].id).toBe(projectId);
});

test.each([
  [0, 'saving'],
  [500, 'saved'],
])('%d ms after an edit, the status is %s', async (delayMs, saveStatus) => {
  session.updateMix({ reverbMix: 35 });

  await jest.advanceTimersByTimeAsync(delayMs);

  expect(session.store.getState().saveStatus).toBe(saveStatus);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    device.faults.failWhen(operation => operation.isWrite);
    session.updateMix({ reverbMix: 35 });
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('reports the failure and keeps the edit', () => {
    expect(session.store.getState()).toMatchObject({
      saveStatus: 'failed',
      settings: { mix: { reverbMix: 35 } },
    });
  });

  test('keeps reporting the failure through the next edit', () => {
    session.updateMix({ reverbMix: 40 });

    expect(session.store.getState().saveStatus).toBe('failed');
  });

  test('retries until the write succeeds', async () => {
    device.faults.clear();

    await jest.advanceTimersByTimeAsync(2000);

    expect(session.store.getState().saveStatus).toBe('saved');
  });

  test('still has the edit when the project is opened again', async () => {
    session.close();

    expect(getSettings(await app.openSession(projectId)).mix.reverbMix).toBe(35);
  });

  test('keeps reporting the failure after the session has closed', async () => {
    session.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.unsavedEdits.store.getState()).toEqual({ [projectId]: 'failed' });
  });

  test('saves the edit of a closed project once another project is deleted', async () => {
    session.close();
    await jest.advanceTimersByTimeAsync(0);
    device.faults.clear();

    await app.library.deleteProject(await createProject(app));

    expect((await readSavedSettings(0)).mix.reverbMix).toBe(35);
  });

  test('saves the edit of a closed project on backgrounding', async () => {
    session.close();
    await jest.advanceTimersByTimeAsync(0);
    device.faults.clear();

    app.emitAppState('background');

    expect((await readSavedSettings(0)).mix.reverbMix).toBe(35);
  });
});
