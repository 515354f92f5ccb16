import { probeFile } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { getButton, getProjectRow, openRecorder, startRecording } from './support/projects';

function probeTake(phone: Phone) {
  return probeFile(phone.findAppFiles(/source\./)[0]);
}

test('explains a denied microphone and offers Settings', async ({ page, phone }) => {
  phone.updateSettings({ microphone: 'denied' });
  await phone.launchApp();

  await openRecorder(page, 'audio');

  await expect(page.getByRole('alert')).toContainText('Tunefinch needs the microphone');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('records the microphone losslessly and finds singing in the take', async ({ page, phone }) => {
  await phone.launchApp();
  await startRecording(page, 'audio', 3);

  await getButton(page, 'Stop').click();

  await expect(page.getByText('Detected key')).toBeVisible();
  const { format, streams } = await probeTake(phone);
  expect(streams).toMatchObject([{ codec_name: 'pcm_f32le' }]);
  expect(Number(format.duration)).toBeGreaterThanOrEqual(3);
});

test('records a video with picture and sound', async ({ page, phone }) => {
  await phone.launchApp();
  await startRecording(page, 'video', 3);

  await getButton(page, 'Stop').click();

  await expect(page.getByText('Detected key')).toBeVisible();
  const { streams } = await probeTake(phone);
  expect(streams.map(stream => stream.codec_type).sort()).toEqual(['audio', 'video']);
});

test('recovers a take after the app is terminated while recording', async ({ page, phone }) => {
  await phone.launchApp();
  await startRecording(page, 'audio', 3);
  await phone.forceQuitApp();

  await phone.launchApp();

  await expect(getProjectRow(page, /^Audio · /)).toBeVisible();
  expect(Number((await probeTake(phone)).format.duration)).toBeGreaterThan(2.5);
});
