import type { Page } from '@playwright/test';

import type { Device } from '../src/native/device';
import { MAX_DRIFT_SEC } from '../src/screens/editor/components/video/video-sync';
import { getSlider, seekToFraction, startPlayback } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, importVideo } from './support/projects';

declare const device: Device;

const DURATION_SEC = 30;
const FRAME_SEC = 1 / 30;

function readVideo(page: Page) {
  return page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    const { positionSec } = await device.dspEngine.getPlayerState(
      device.mediaPlatform.getOutputLatencySec(),
    );
    return {
      isPaused: video.paused,
      timeSec: video.currentTime,
      driftSec: Math.abs(video.currentTime - positionSec),
    };
  });
}

function pollVideo(page: Page, name: 'isPaused' | 'timeSec' | 'driftSec') {
  return expect.poll(async () => (await readVideo(page))[name], { intervals: [100] });
}

test.beforeEach(async ({ page, phone, media }) => {
  await phone.launchApp();
  await importVideo(
    page,
    phone,
    await media.createVideo('clip.mp4', { durationSec: DURATION_SEC }),
  );
});

test('shows the frame at a scrubbed position', async ({ page }) => {
  await seekToFraction(page, 0.5);

  await pollVideo(page, 'timeSec').toBeCloseTo(DURATION_SEC / 2, 0);
  await pollVideo(page, 'driftSec').toBeLessThan(FRAME_SEC);
});

test("plays on the engine's clock", async ({ page }) => {
  await startPlayback(page);

  await pollVideo(page, 'timeSec').toBeGreaterThan(2);
  await pollVideo(page, 'driftSec').toBeLessThan(MAX_DRIFT_SEC);
});

test('stops on the frame at which playback pauses', async ({ page }) => {
  await startPlayback(page);
  await pollVideo(page, 'timeSec').toBeGreaterThan(0.5);

  await getButton(page, 'Pause').click();

  await pollVideo(page, 'isPaused').toBe(true);
  await pollVideo(page, 'driftSec').toBeLessThan(FRAME_SEC);
});

test('returns to the start of the loop region with the sound', async ({ page }) => {
  await page.getByRole('switch', { name: 'Loop' }).click();
  await expect(getSlider(page, 'Loop end')).toHaveAttribute('aria-valuetext', '0:04');

  await startPlayback(page);

  await pollVideo(page, 'timeSec').toBeGreaterThan(2.5);
  await pollVideo(page, 'timeSec').toBeLessThan(2);
  await pollVideo(page, 'driftSec').toBeLessThan(MAX_DRIFT_SEC);
});
