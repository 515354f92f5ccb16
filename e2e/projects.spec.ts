import { expect, test } from './support/fixtures';
import {
  getButton,
  getProjectRow,
  importTake,
  openProject,
  swipeProjectRow,
} from './support/projects';

test('shows "No projects yet" with Record and Import at the first launch', async ({
  page,
  phone,
}) => {
  await phone.launchApp();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test.describe('with one project', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchApp();
    await importTake(page, phone);
    await getButton(page, 'Back').click();
  });

  test('keeps a new name after a relaunch', async ({ page, phone }) => {
    const name = '../שיר/Take 🎤';
    await swipeProjectRow(page, 'Sample take');
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').click();
    await page.getByRole('textbox').waitFor({ state: 'detached' });

    await phone.launchApp();

    await expect(getProjectRow(page, name)).toBeVisible();
  });

  test('opens a duplicate after its original is deleted', async ({ page }) => {
    await swipeProjectRow(page, 'Sample take');
    await getButton(page, 'Duplicate').click();
    await getProjectRow(page, 'Sample take copy').waitFor();
    await swipeProjectRow(page, 'Sample take');
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete project').click();
    await getProjectRow(page, 'Sample take').waitFor({ state: 'detached' });

    await openProject(page, 'Sample take copy');

    await expect(getButton(page, 'Key: A')).toBeVisible();
  });
});
