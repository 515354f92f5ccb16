import { getButton, importTake, importVideo } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

test('Export of an audio project', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  await getButton(page, 'Export').click();
  await captureState('export-audio');

  phone.updateSettings({ savePhotos: 'denied' });
  await getButton(page, 'Save to Photos').click();
  await getButton(page, 'Open Settings').waitFor();
  await captureState('export-photos-denied');

  const failedRender = await phone.interceptCalls('dspEngine.render', { rejects: 'storage-full' });
  await getButton(page, 'Save to Files').click();
  await getButton(page, 'Try again').waitFor();
  await captureState('export-failed');
  await failedRender.restore();

  phone.updateSettings({ freeBytes: 1000 });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Continue anyway').waitFor();
  await captureState('export-low-storage');

  const heldRender = await phone.interceptCalls('dspEngine.render', 'hold');
  await getButton(page, 'Continue anyway').click();
  await heldRender.reportProgress(0.6);
  await captureState('export-progress');

  await heldRender.restore();
  await getButton(page, 'Done').waitFor();
  await captureState('export-success');
});

test('Video preview and export', async ({ page, phone, media, captureState }) => {
  const path = await media.createSungVideo('cover.mp4', '180x320');
  await phone.launchApp();
  await importVideo(page, phone, path);
  await getButton(page, 'Export').click();
  await captureState('export-video');

  await getButton(page, 'Close').click();
  await page.locator('video').dispatchEvent('error', { bubbles: false });
  await captureState('editor-video-unavailable');
});
