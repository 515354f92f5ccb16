import { createFakeNotes } from '../../dev/fakes/fake-analysis';
import { createFakeVideo } from '../../dev/fakes/fake-media';
import { waitForJob } from '../../dev/fakes/seed-project';
import {
  analyzeAgain,
  createProject,
  getRows,
  getSettings,
  launchApp,
  launchWithHeldAnalysis,
  launchWithProject,
  launchWithSession,
  reopenAfterRelaunch,
} from './test-app';

test('publishes the job before startAnalysis returns', async () => {
  const { app, projectId } = await launchWithProject();

  app.analyzer.startAnalysis(projectId);

  expect(app.analyzer.store.getState()[projectId].status).toBe('running');
});

test('publishes the stage and the progress', async () => {
  const { app, projectId, analysis } = await launchWithHeldAnalysis();

  analysis.reportProgress(0.5);

  expect(app.analyzer.store.getState()[projectId]).toEqual({
    status: 'running',
    stage: 'pitch',
    fraction: 0.575,
  });
});

test('shows the row as analyzing while the job runs', async () => {
  const { app } = await launchWithHeldAnalysis();

  await app.library.loadProjects();

  expect(getRows(app)[0].status).toBe('analyzing');
});

test('gives the row nine peaks that follow the waveform', async () => {
  const app = await launchApp();
  const waveformPeaks = Array.from({ length: 128 }, (_, index) => (index < 64 ? 1 : 0));
  app.device.dspEngine.analysisOverrides = { waveformPeaks };

  await createProject(app);

  expect(getRows(app)[0].waveformPeaks).toEqual([1, 1, 1, 1, 0.5, 0, 0, 0, 0]);
});

test('ignores a second start while the job runs', async () => {
  const { app, device, projectId, analysis } = await launchWithHeldAnalysis();

  app.analyzer.startAnalysis(projectId);
  analysis.finish();
  await waitForJob(app.analyzer, projectId);

  expect(device.calls.names.filter(name => name === 'analyze')).toHaveLength(1);
});

test('keeps a cancelled take as a failed project', async () => {
  const { app, projectId } = await launchWithHeldAnalysis();

  app.analyzer.cancelAnalysis(projectId);

  expect(await waitForJob(app.analyzer, projectId)).toMatchObject({ errorCode: 'cancelled' });
  expect(getRows(app)).toMatchObject([{ id: projectId, status: 'failed' }]);
});

test('finishes a retry that starts right after a cancel', async () => {
  const { app, projectId } = await launchWithHeldAnalysis();
  app.analyzer.cancelAnalysis(projectId);

  await analyzeAgain(app, projectId);

  expect(getRows(app)[0].status).toBe('ready');
});

test('shows the row as failed even if that status cannot be written', async () => {
  const { app, device, projectId, analysis } = await launchWithHeldAnalysis();
  device.faults.failWhen(operation => operation.isWrite);

  analysis.finish();
  await waitForJob(app.analyzer, projectId);

  expect(getRows(app)[0].status).toBe('failed');
});

test('analyzes a video whose thumbnail cannot be made', async () => {
  const app = await launchApp();
  app.device.calls.failNext('createThumbnail', 'unsupported-format');

  await createProject(app, createFakeVideo());

  expect(getRows(app)[0].status).toBe('ready');
});

test('plays a quiet take with its stored input gain', async () => {
  const app = await launchApp();
  app.device.dspEngine.analysisOverrides = { truePeakDb: -23 };

  await app.openSession(await createProject(app));

  expect(app.device.dspEngine.player.params.inputGainDb).toBe(20);
});

describe('a note edit after another analysis', () => {
  async function readEditsAfterAnalysis(changeNotes) {
    const { app, device, projectId, session } = await launchWithSession();
    session.setNoteEdit(3, { override: 'bypass' });
    await session.saveNow();
    session.close();
    device.dspEngine.analysisOverrides = { notes: changeNotes(session.analysis.notes) };
    await analyzeAgain(app, projectId);
    return getSettings(await reopenAfterRelaunch(app, projectId)).noteEdits;
  }

  test('stays if the notes are the same', async () => {
    expect(await readEditsAfterAnalysis(notes => notes)).toEqual({ 3: { override: 'bypass' } });
  });

  test('follows its note to another id', async () => {
    const dropFirstNote = notes => notes.slice(1).map((note, id) => ({ ...note, id }));

    expect(await readEditsAfterAnalysis(dropFirstNote)).toEqual({ 2: { override: 'bypass' } });
  });

  test('is not applied to a different note with its id', async () => {
    expect(await readEditsAfterAnalysis(() => createFakeNotes(11, 12))).toEqual({});
  });
});
