import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './phone';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getProjectRow(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** From Projects, empty or not. */
async function chooseImport(page: Page, choice: string): Promise<void> {
  await getButton(page, /^(Import|New project)$/).click();
  await getButton(page, choice).click();
}

export async function openFilePicker(page: Page): Promise<void> {
  await chooseImport(page, 'Import file');
}

/** From Projects, to Analysis or a refusal. Without `path`, it picks the sample take. */
export async function startFileImport(page: Page, phone: Phone, path?: string): Promise<void> {
  await openFilePicker(page);
  await (path ? phone.pickFile(path) : phone.pickSampleTake());
}

export async function openVideoGrid(page: Page): Promise<void> {
  await chooseImport(page, 'Import from photo library');
}

/** From Projects, to Analysis or a refusal. It picks the library's newest video. */
export async function startVideoImport(page: Page): Promise<void> {
  await openVideoGrid(page);
  await getButton(page, /^Video · /)
    .first()
    .click();
}

export async function openRecorder(page: Page, kind: 'audio' | 'video'): Promise<void> {
  await getButton(page, /^(Record|New project)$/).click();
  await getButton(page, `Record ${kind}`).click();
}

/** From Analysis, also if it finds no singing. */
export async function continueToEditor(page: Page): Promise<void> {
  await getButton(page, /^Open (in Editor|it anyway)$/).click();
  await getButton(page, 'Play').waitFor();
}

/** From Projects to the Editor. Without `path`, it imports "Sample take". */
export async function importTake(page: Page, phone: Phone, path?: string): Promise<void> {
  await startFileImport(page, phone, path);
  await continueToEditor(page);
}

/** From Projects to the Editor, through the photo library. */
export async function importVideo(page: Page, phone: Phone, path: string): Promise<void> {
  await phone.addLibraryVideo(path);
  await startVideoImport(page);
  await continueToEditor(page);
}

/** From Projects to the Editor. */
export async function openProject(page: Page, name: string): Promise<void> {
  await getProjectRow(page, name).click();
  await getButton(page, 'Play').waitFor();
}

/** Reveals the row's Rename, Duplicate and Delete buttons. */
export async function swipeProjectRow(page: Page, name: string | RegExp): Promise<void> {
  const row = getProjectRow(page, name);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + 0.9 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.1 * width, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** From Projects. Resolves once the timer shows at least `durationSec`, which must be under 60. */
export async function startRecording(
  page: Page,
  kind: 'audio' | 'video',
  durationSec: number,
): Promise<void> {
  await openRecorder(page, kind);
  await page.getByRole('timer').waitFor();
  await getButton(page, 'Record').click();
  await expect
    .poll(() => readTimerSec(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(durationSec);
}

async function readTimerSec(page: Page): Promise<number> {
  return Number((await page.getByRole('timer').innerText()).slice('0:'.length, '0:00'.length));
}
