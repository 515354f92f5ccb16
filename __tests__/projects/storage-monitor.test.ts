import { createFakeVideo } from '../../dev/fakes/fake-media';
import { createProject, launchApp, launchWithSession } from './test-app';

jest.useFakeTimers();

async function createVideoProjects(app, projectCount) {
  const projectIds = [];
  while (projectIds.length < projectCount) {
    jest.advanceTimersByTime(1000);
    projectIds.push(await createProject(app, createFakeVideo()));
  }
  return projectIds;
}

test('counts projects, decoded audio, exports and drafts as used storage', async () => {
  const { app, device, session } = await launchWithSession(createFakeVideo());
  await session.exportProject({ format: 'mp4', destination: 'share' });
  await app.importer.createRecordingDraft('audio', 'Chorus');

  expect(await app.storage.measureUsedBytes()).toBe(device.disk.getUsedBytes());
});

test('measures 0 bytes at the first launch', async () => {
  const app = await launchApp();

  expect(await app.storage.measureUsedBytes()).toBe(0);
});

test.each([
  [2999, true],
  [3000, false],
])('with %d bytes free, isLowForSource(1000) is %s', async (freeBytes, isLow) => {
  const app = await launchApp();
  app.device.disk.setFreeBytes(freeBytes);

  expect(await app.storage.isLowForSource(1000)).toBe(isLow);
});

test.each([
  ['audio', false],
  ['video', true],
])('with 500 MB free, isLowForRecording(%s) is %s', async (kind, isLow) => {
  const app = await launchApp();
  app.device.disk.setFreeBytes(500_000_000);

  expect(await app.storage.isLowForRecording(kind)).toBe(isLow);
});

test('keeps the decoded audio of only the three newest projects', async () => {
  const app = await launchApp();

  const projectIds = await createVideoProjects(app, 5);

  expect(app.device.disk.findFiles('/decoded/')).toEqual(
    projectIds.slice(2).map(id => `/container/cache/decoded/${id}/audio.wav`),
  );
});

test("keeps a video's decoded audio if the newer projects need no decoding", async () => {
  const app = await launchApp();
  await createVideoProjects(app, 1);
  jest.advanceTimersByTime(1000);

  for (let index = 0; index < 3; index++) {
    await createProject(app);
  }

  expect(app.device.disk.findFiles('/decoded/')).toHaveLength(1);
});

test('also keeps the decoded audio of the open project', async () => {
  const { app, device, projectId } = await launchWithSession(createFakeVideo());

  await createVideoProjects(app, 4);

  expect(device.disk.findFiles(`/decoded/${projectId}`)).toHaveLength(1);
});
