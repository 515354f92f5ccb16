import { getButton, openRecorder, startRecording } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

const RECORDING_STATES = [
  { name: 'too-quiet', text: 'Too quiet', status: { durationSec: 42, peakDb: -64 } },
  { name: 'clipping', text: 'Too loud', status: { durationSec: 75, peakDb: 0 } },
  { name: 'last-seconds', text: 'Good level', status: { durationSec: 233, peakDb: -12 } },
];

test('Recorder, audio', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await openRecorder(page, 'audio');
  await page.getByRole('timer').waitFor();
  await captureState('recorder-ready');
  await getButton(page, 'Cancel').click();

  await startRecording(page, 'audio', 5);
  await captureState('recorder-recording');

  for (const { name, text, status } of RECORDING_STATES) {
    const reading = await phone.interceptCalls('mediaPlatform.getRecordingStatus', {
      returns: status,
    });
    await page.getByText(text).waitFor();
    await captureState(`recorder-${name}`);
    await reading.restore();
  }

  await getButton(page, 'Cancel').click();
  await captureState('recorder-discard');
  await getButton(page, 'Keep recording').click();

  await phone.interceptCalls('fileStore.writeText', { rejects: 'storage-full' });
  await getButton(page, 'Stop').click();
  await getButton(page, 'Try again').waitFor();
  await captureState('recorder-save-failed');
});

test('Recorder, interrupted', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await startRecording(page, 'audio', 3);
  await phone.setAppState('background');
  await phone.setAppState('active');
  await getButton(page, /^Open /).waitFor();
  await captureState('recorder-interrupted');
});

test('Recorder, video', async ({ page, phone, captureState }) => {
  await page.clock.install();
  await phone.launchApp();
  await openRecorder(page, 'video');
  await getButton(page, 'Flip camera').click();
  await page.getByText('Starting the camera…').waitFor({ state: 'detached' });
  await captureState('recorder-video-ready');
  await getButton(page, 'Cancel').click();

  await startRecording(page, 'video', 2);
  await page.clock.fastForward('00:40');
  await captureState('recorder-video-recording');

  await page.clock.fastForward('04:00');
  await getButton(page, /^Open /).waitFor();
  await captureState('recorder-stopped-at-limit');
});

test('Recorder, unable to record', async ({ page, phone, captureState }) => {
  phone.updateSettings({ microphone: 'denied', camera: 'denied', freeBytes: 1e6 });
  await phone.launchApp();
  await openRecorder(page, 'video');
  await getButton(page, 'Open Settings').waitFor();
  await captureState('recorder-microphone-denied');

  phone.updateSettings({ microphone: 'granted' });
  await phone.setAppState('active');
  await getButton(page, 'Continue anyway').waitFor();
  await captureState('recorder-low-storage');

  await getButton(page, 'Continue anyway').click();
  await getButton(page, 'Open Settings').waitFor();
  await captureState('recorder-camera-denied');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('no camera'));
  });
  phone.updateSettings({ camera: 'granted' });
  await phone.setAppState('active');
  await getButton(page, 'Try the other camera').waitFor();
  await captureState('recorder-no-camera');
});
