import { SAMPLE_SCORE } from '../../dev/synthesis/scores';
import { getButton, getProjectRow, startFileImport, swipeProjectRow } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

const LONG_NAME = 'The second verse again, slower this time and with the high harmony at the end';

test('Projects without a list', async ({ page, phone, captureState }) => {
  const loading = await phone.interceptCalls('fileStore.listDirectory', 'hold');
  await phone.launchApp();
  await page.getByText('Loading your projects…').waitFor();
  await captureState('projects-loading');

  await loading.restore();
  await page.getByText('No projects yet').waitFor();
  await captureState('projects-empty');

  await phone.interceptCalls('fileStore.listDirectory', { rejects: 'io-failed' });
  await phone.interceptCalls('fileStore.hasPath', { rejects: 'io-failed' });
  await phone.launchApp();
  await getButton(page, 'Try again').waitFor();
  await captureState('projects-storage-error');
});

test('Projects with a list', async ({ page, phone, media, captureState }) => {
  async function addProject(path: string, expectedText = 'Open in Editor') {
    await startFileImport(page, phone, path);
    await page.getByText(expectedText, { exact: true }).waitFor();
    await getButton(page, 'Close').click();
  }
  function createTake(name: string, durationSec: number) {
    return media.createTake(`${name}.wav`, { ...SAMPLE_SCORE, durationSec });
  }

  test.slow();
  await phone.launchApp();
  await addProject(await createTake('Demo for the band', 3));
  await phone.forceQuitApp();
  for (const path of phone.findAppFiles(/project\..*json$/)) {
    const stored = JSON.parse(await phone.storage.readText(path));
    await phone.storage.writeText(path, JSON.stringify({ ...stored, formatVersion: 999 }));
  }
  await phone.storage.removeItem('project-index');
  await phone.launchApp();
  await addProject(await createTake(LONG_NAME, 6));
  const failure = await phone.interceptCalls('dspEngine.analyze', { rejects: 'interrupted' });
  await addProject(await createTake('Bridge idea', 2), 'Try again');
  await failure.restore();
  const audioPath = await createTake('Midnight chorus', 18);
  await addProject(await media.createSungVideo('Kitchen cover.mp4', '180x320'));
  await addProject(audioPath);
  await captureState('projects-list');

  await phone.interceptCalls('dspEngine.analyze', 'hold');
  await addProject(await createTake('Verse two, take 4', 2), 'Tracking your pitch');
  await captureState('projects-analyzing');

  await getProjectRow(page, 'Demo for the band').click();
  await captureState('projects-newer-format');
  await getButton(page, 'Close').click();

  await swipeProjectRow(page, 'Kitchen cover');
  await captureState('projects-swipe');
  await getButton(page, 'Delete').click();
  await captureState('projects-delete');
  await getButton(page, 'Keep it').click();

  await getProjectRow(page, LONG_NAME).hover();
  await page.mouse.down();
  await getButton(page, 'Close').waitFor();
  await page.mouse.up();
  await captureState('projects-menu');
  await page.getByRole('dialog').getByText('Rename').click();
  await captureState('projects-rename');
  await page.getByRole('textbox').fill('');
  await getButton(page, 'Save').click();
  await captureState('projects-rename-invalid');
  await getButton(page, 'Close').click();
  await captureState('projects-rename-discard');
  await getButton(page, 'Discard').click();

  await phone.interceptCalls('fileStore.copyFile', { rejects: 'storage-full' });
  await swipeProjectRow(page, 'Midnight chorus');
  await getButton(page, 'Duplicate').click();
  await page.getByRole('alert').waitFor();
  await captureState('projects-duplicate-failed');
});
