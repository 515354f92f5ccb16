import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './projects';

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

/** Presses a preset, a segment or a picker's option. */
export async function selectOption(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: 'Tune' | 'Mix'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Uses the slider's number field. */
export async function setSliderValue(page: Page, name: string, value: number): Promise<void> {
  await getButton(page, `Type a value for ${name}`).click();
  await page.getByRole('textbox').fill(String(value));
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByRole('textbox')).toBeHidden();
}

export async function startPlayback(page: Page): Promise<void> {
  await getButton(page, 'Play').click();
}

/** Taps the waveform at `fraction` of the take. */
export async function seekToFraction(page: Page, fraction: number): Promise<void> {
  const waveform = getSlider(page, 'Position');
  const { width, height } = (await waveform.boundingBox())!;
  await waveform.click({ position: { x: fraction * width, y: height / 2 } });
}

/** Drags horizontally from the center of `control`. */
export async function dragControl(control: Locator, distance: number): Promise<void> {
  const { mouse } = control.page();
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await mouse.up();
}
