import assert from 'node:assert/strict';

import { memoize } from 'es-toolkit/function/memoize';
import fc from 'fast-check';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { FakeDisk } from '../../dev/fakes/fake-disk';
import { createFakeAudio, createFakeVideo, encodeFakeMedia } from '../../dev/fakes/fake-media';
import { analyzeAgain, createProject, getRows, getSettings, launchApp } from './test-app';

// Inner loops use `assert`, which costs far less per call than `expect`.

const SEQUENCES_PER_PLATFORM = 500;
const SEEDS = { ios: 1, android: 2 };
const TIMEOUT_MS = 300_000;

function createMedia({ isVideo, value }) {
  return (isVideo ? createFakeVideo : createFakeAudio)({ durationSec: value });
}

/**
 * `apply` gives the expected projects, by name. `run` uses the services, and rejects if they report
 * a failure.
 */
const COMMANDS = {
  create: {
    apply: (projects, step) => ({
      ...projects,
      [step.newName]: { source: encodeFakeMedia(createMedia(step)), reverbMix: 0, noteEdits: {} },
    }),
    run: (app, _projectId, step) => createProject(app, createMedia(step), step.newName),
  },
  edit: {
    apply: (projects, { name, value }) => ({
      ...projects,
      [name]: {
        ...projects[name],
        reverbMix: value,
        noteEdits: { 2: { override: 'force', forcedMidi: value } },
      },
    }),
    async run(app, projectId, { value }) {
      const session = await openWithRetry(app, projectId);
      session.updateMix({ reverbMix: value });
      session.setNoteEdit(2, { override: 'force', forcedMidi: value });
      await session.saveNow();
      session.close();
      await app.emitAppState('background');
      if (session.store.getState().saveStatus !== 'saved') {
        throw new Error('the edit was not saved');
      }
    },
  },
  rename: {
    apply: (projects, { name, newName }) => ({
      ...projects,
      [name]: undefined,
      [newName]: projects[name],
    }),
    run: (app, projectId, { newName }) => app.library.renameProject(projectId, newName),
  },
  duplicate: {
    apply: (projects, { name, newName }) => ({ ...projects, [newName]: projects[name] }),
    run: (app, projectId, { newName }) => app.library.duplicateProject(projectId, newName),
  },
  delete: {
    apply: (projects, { name }) => ({ ...projects, [name]: undefined }),
    run: (app, projectId) => app.library.deleteProject(projectId),
  },
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Object.keys(COMMANDS)),
  targetIndex: fc.nat(3),
  isVideo: fc.boolean(),
  value: fc.integer({ min: 1, max: 100 }),
  fault: fc.record({
    // Often beyond the command's last operation, which lets it finish.
    operationIndex: fc.noBias(fc.nat(40)),
    type: fc.constantFrom('fail', 'terminate'),
    completedFraction: fc.constantFrom(0, 0.5, 0.99, 1),
  }),
});

/** Presses Retry first if the row offers it. */
async function openWithRetry(app, projectId) {
  if (getRows(app).find(row => row.id === projectId).status === 'failed') {
    await analyzeAgain(app, projectId);
  }
  return app.openSession(projectId);
}

async function readProject(app, projectId) {
  const { disk } = app.device;
  const session = await openWithRetry(app, projectId);
  const { mix, noteEdits } = getSettings(session);
  const source = disk.readFile(disk.findFiles(`${projectId}/source.`)[0]);
  return { name: session.project.name, source, reverbMix: mix.reverbMix, noteEdits };
}

/** Most steps leave most projects byte-identical, and those need not be opened again. */
const readProjectOnce = memoize(({ app, row }) => readProject(app, row.id), {
  getCacheKey({ app, row }) {
    const files = [...app.device.disk.files].filter(([path]) => path.includes(row.id));
    return [row.status, files].join();
  },
});

/** The projects after a launch, by name. It works on a copy of `disk`, so it repairs nothing. */
async function readProjects(platform, disk) {
  const app = await launchApp(createFakeDevice({ platform, disk: disk.clone() }));
  const projects = {};
  for (const row of getRows(app)) {
    const { name, ...content } = await readProjectOnce({ app, row });
    assert.equal(row.name, name);
    projects[name] = content;
  }
  assert.deepEqual(app.device.disk.findFiles('.partial/'), []);
  return projects;
}

/** Runs one command with its fault, and checks what the next launch finds. */
async function runStep(platform, previous, step) {
  const names = Object.keys(previous.projects).sort();
  const name = names[step.targetIndex % names.length];
  const command = COMMANDS[name ? step.command : 'create'];
  const device = createFakeDevice({ platform, disk: previous.disk.clone() });
  const app = await launchApp(device);

  device.faults.scheduleFault(step.fault);
  const projectId = getRows(app).find(row => row.name === name)?.id;
  const [outcome] = await Promise.allSettled([command.run(app, projectId, step)]);
  device.faults.terminate();

  const projects = await readProjects(platform, device.disk);
  const nextProjects = command.apply(previous.projects, { ...step, name });
  const isAcknowledged = outcome.status === 'fulfilled';
  expect(isAcknowledged ? [nextProjects] : [previous.projects, nextProjects]).toContainEqual(
    projects,
  );

  const { hasFaulted } = device.faults;
  assert(isAcknowledged || hasFaulted, `${step.command} failed without a fault`);
  return { disk: device.disk, projects, hasFaulted };
}

async function runSequence(platform, steps) {
  let state = { disk: new FakeDisk(), projects: {} };
  for (const [index, step] of steps.entries()) {
    state = await runStep(platform, state, { ...step, newName: `Take ${index}` });
  }
  return state;
}

describe.each(['ios', 'android'])(
  'on %s, every project is in its previous or next state',
  platform => {
    test(
      'after each random fault in random sequences',
      async () => {
        const sequences = fc.array(stepArbitrary, { minLength: 2, maxLength: 5 });

        await fc.assert(
          fc.asyncProperty(sequences, async steps => {
            await runSequence(platform, steps);
          }),
          { numRuns: SEQUENCES_PER_PLATFORM, seed: SEEDS[platform] },
        );
      },
      TIMEOUT_MS,
    );

    describe.each(['fail', 'terminate'])('after a fault of type %s', type => {
      test.each(Object.keys(COMMANDS))('at each storage operation of %s', async command => {
        const step = {
          targetIndex: 0,
          isVideo: true,
          value: 30,
          fault: { operationIndex: Infinity },
        };
        const state = await runSequence(platform, [
          { ...step, command: 'create' },
          { ...step, command: 'edit' },
        ]);

        for (let operationIndex = 0, hasFaulted = true; hasFaulted; operationIndex++) {
          const fault = { type, operationIndex, completedFraction: 0.5 };
          const faultyStep = { ...step, command, value: 60, newName: 'Next', fault };
          ({ hasFaulted } = await runStep(platform, state, faultyStep));
        }
      });
    });
  },
);
