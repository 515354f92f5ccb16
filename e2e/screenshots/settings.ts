import { expect } from '../support/fixtures';
import { getButton, openVideoGrid, startFileImport } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

test('Settings and About', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await startFileImport(page, phone);
  await getButton(page, 'Open in Editor').waitFor();
  await getButton(page, 'Close').click();
  await getButton(page, 'Settings').click();
  await page.getByText(/ MB$/).waitFor();
  await captureState('settings');

  await getButton(page, 'Delete all projects').click();
  await captureState('settings-delete-all');
  await getButton(page, 'Keep them').click();

  await getButton(page, 'About').click();
  await captureState('about');

  await getButton(page, 'Open-source licenses').click();
  await page.getByText('@hookform/resolvers').click();
  await captureState('about-licenses');
});

test('Unexpected error', async ({ page, phone, captureState, consoleErrors }) => {
  // A video without a date makes its tile throw.
  await phone.interceptCalls('photoLibrary.listVideos', { resolves: { videos: [{}] } });
  await phone.launchApp();
  await openVideoGrid(page);
  await getButton(page, 'Back to Projects').waitFor();
  await captureState('unexpected-error');
  expect(consoleErrors.splice(0).join()).toContain('Invalid time value');
});
