import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page, server }) => {
  await page.goto(server.url);
  await page.frameLocator('iframe').getByRole('button').first().waitFor();
});

test('gives the app a phone-sized window on a desktop', async ({ page }) => {
  const box = await page.frameLocator('iframe').locator('#root').boundingBox();

  expect(box).toMatchObject({ width: 390, height: 844 });
});

test("adds the user's video to the photo library", async ({ page, phone, media }) => {
  const path = await media.createVideo('video.mp4');

  await page.getByRole('button', { name: 'Photos' }).click();
  await page.frameLocator('iframe').getByLabel('Add videos').setInputFiles(path);

  await expect.poll(() => phone.listLibraryVideos()).toHaveLength(1);
});
