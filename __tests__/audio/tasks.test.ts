import { runNativeTask } from '../../src/audio/tasks';

const owner = { cancelTask: jest.fn() };

test('gives each task its own id', async () => {
  const taskIds = await Promise.all([1, 2].map(() => runNativeTask(owner, {}, async id => id)));

  expect(taskIds[0]).not.toBe(taskIds[1]);
});

test('does not start a task whose signal is already aborted', async () => {
  const controller = new AbortController();
  const startTask = jest.fn();
  controller.abort();

  const result = runNativeTask(owner, { signal: controller.signal }, startTask);

  await expect(result).rejects.toThrow('[cancelled]');
  expect(startTask).not.toHaveBeenCalled();
});

test('rejects a task that finishes although it was cancelled', async () => {
  const controller = new AbortController();

  const result = runNativeTask(owner, { signal: controller.signal }, async () =>
    controller.abort(),
  );

  await expect(result).rejects.toThrow('[cancelled]');
});

test('drops progress that arrives after the result', async () => {
  const onProgress = jest.fn();
  const reportProgress = await runNativeTask(owner, { onProgress }, async (_id, report) => report);

  reportProgress(0.9);

  expect(onProgress).not.toHaveBeenCalled();
});
