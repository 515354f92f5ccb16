import { createFakeVideo } from '../../dev/fakes/fake-media';
import {
  createProject,
  getSettings,
  launchWithHeldAnalysis,
  launchWithProject,
  launchWithSession,
} from './test-app';

jest.useFakeTimers();

describe('openSession', () => {
  test('starts from the detected key', async () => {
    const { session } = await launchWithSession();

    expect(getSettings(session).tune).toMatchObject({ key: 9, scale: 'minor' });
  });

  test('neither decodes nor analyzes a video again', async () => {
    const { app, device, projectId } = await launchWithProject(createFakeVideo());
    const callCount = device.calls.names.length;

    await app.openSession(projectId);

    expect(device.calls.names.slice(callCount)).toEqual(['openPlayer']);
  });

  test('waits for a running analysis', async () => {
    const { app, projectId, analysis } = await launchWithHeldAnalysis();
    const opening = app.openSession(projectId);
    await jest.advanceTimersByTimeAsync(1000);

    analysis.finish();

    expect((await opening).project.status).toBe('ready');
  });

  test('cancels an earlier call that has not finished', async () => {
    const { app, projectId } = await launchWithProject();
    const failure = app.openSession(projectId).catch(String);

    await app.openSession(projectId);

    expect(await failure).toContain('[cancelled]');
  });
});

describe('a session that another has replaced', () => {
  test('does not close the new player', async () => {
    const { app, device, session } = await launchWithSession();
    await app.openSession(await createProject(app));

    session.close();

    expect(device.dspEngine.player).toBeDefined();
  });

  test('does not change the new player', async () => {
    const { app, device, session } = await launchWithSession();
    await app.openSession(await createProject(app));

    session.updateMix({ reverbMix: 35 });

    expect(device.dspEngine.player.params.mix.reverbMix).toBe(0);
  });
});

describe('an edit', () => {
  test('reaches the player before the store announces it', async () => {
    const { device, session } = await launchWithSession();
    const differences = [];
    session.store.subscribe(({ settings }) =>
      differences.push(
        settings.tune.retuneSpeedMs - device.dspEngine.player.params.tune.retuneSpeedMs,
      ),
    );

    session.updateTune({ retuneSpeedMs: 0 });

    expect(differences.at(-1)).toBe(0);
  });

  test('keeps the identity of the parts that it does not change', async () => {
    const { session } = await launchWithSession();
    const { tune } = getSettings(session);

    session.updateMix({ reverbMix: 35 });

    expect(getSettings(session).tune).toBe(tune);
  });

  test('that changes no value notifies no listener', async () => {
    const { session } = await launchWithSession();
    const listener = jest.fn();
    session.store.subscribe(listener);

    session.updateTune({ retuneSpeedMs: 20 });

    expect(listener).not.toHaveBeenCalled();
  });

  test('that sets a note to Auto removes only its entry', async () => {
    const { session } = await launchWithSession();
    session.setNoteEdit(1, { override: 'bypass' });
    session.setNoteEdit(2, { override: 'bypass' });

    session.setNoteEdit(1, undefined);

    expect(getSettings(session).noteEdits).toStrictEqual({ 2: { override: 'bypass' } });
  });

  test.each([
    ['retuneSpeedMs 401', session => session.updateTune({ retuneSpeedMs: 401 })],
    ['reverbMix NaN', session => session.updateMix({ reverbMix: NaN })],
    ['an unknown note id', session => session.setNoteEdit(8, { override: 'bypass' })],
    ['forcedMidi 60.5', session => session.setNoteEdit(0, { override: 'force', forcedMidi: 60.5 })],
  ])('with %s throws and changes nothing', async (_description, edit) => {
    const { session } = await launchWithSession();
    const stateBefore = session.store.getState();

    expect(() => edit(session)).toThrow();
    expect(session.store.getState()).toBe(stateBefore);
  });
});
