import { getButton, openVideoGrid, startFileImport } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

test('New Project', async ({ page, phone, media, captureState }) => {
  async function captureRefusal(name: string, path: string) {
    await getButton(page, 'Import file').click();
    await phone.pickFile(path);
    await getButton(page, 'Choose another').waitFor();
    await captureState(name);
    await getButton(page, 'Choose another').click();
  }

  phone.updateSettings({ freeBytes: 2e6 });
  const copying = await phone.interceptCalls('documentPicker.copyPickedFile', 'hold');
  await phone.launchApp();
  await startFileImport(page, phone);
  await getButton(page, 'Continue anyway').waitFor();
  await captureState('new-project-low-storage');

  phone.updateSettings({ freeBytes: 1e10 });
  await getButton(page, 'Continue anyway').click();
  await captureState('new-project-copying');

  await copying.restore();
  await getButton(page, 'Open in Editor').waitFor();
  await getButton(page, 'Close').click();
  await getButton(page, 'New project').click();
  await captureState('new-project');

  await captureRefusal('new-project-unsupported', await media.createFile('notes.mp3', 'Lyrics'));
  await captureRefusal(
    'new-project-too-long',
    await media.createWithFfmpeg('long.wav', ['-f', 'lavfi', '-i', 'sine=r=8000:d=300']),
  );
  await captureRefusal(
    'new-project-no-audio',
    await media.createWithFfmpeg('mute.mp4', ['-f', 'lavfi', '-i', 'testsrc2=d=1']),
  );
});

test('Video grid', async ({ page, phone, media, captureState }) => {
  const loading = await phone.interceptCalls('photoLibrary.listVideos', 'hold');
  await phone.launchApp();
  await openVideoGrid(page);
  await captureState('video-grid-loading');

  await loading.restore();
  await page.getByText('No videos selected').waitFor();
  await captureState('video-grid-limited-empty');

  phone.updateSettings({ readPhotos: 'denied' });
  await phone.setAppState('active');
  await getButton(page, 'Open Settings').waitFor();
  await captureState('video-grid-denied');

  phone.updateSettings({ readPhotos: 'granted' });
  await phone.setAppState('active');
  await page.getByText('No videos yet').waitFor();
  await captureState('video-grid-empty');

  for (const durationSec of [12, 58, 185, 32, 300, 108, 240]) {
    const picture = `gradients=s=160x160:r=1:d=${durationSec}:seed=${durationSec},format=yuv420p`;
    await phone.addLibraryVideo(
      await media.createWithFfmpeg(`${durationSec}.mp4`, ['-f', 'lavfi', '-i', picture]),
    );
  }
  await phone.setAppState('active');
  await page.getByText('0:58').waitFor();
  await captureState('video-grid');

  phone.updateSettings({ readPhotos: 'limited' });
  await phone.setAppState('active');
  await getButton(page, 'Change selection').waitFor();
  await captureState('video-grid-limited');

  const copying = await phone.interceptCalls('mediaPlatform.copyLibraryVideo', 'hold');
  await page.getByText('0:58').click();
  await copying.reportProgress(0.8);
  await captureState('video-grid-copying');
});
