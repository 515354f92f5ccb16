import type { Locator, Page } from '@playwright/test';

import { getButton } from './projects';

/** The visible graph: the monitor's, or the note editor's while that is open. */
export function getGraph(page: Page): Locator {
  return page.getByRole('img', { name: 'Pitch graph' });
}

export async function openNoteEditor(page: Page): Promise<void> {
  await getButton(page, 'Edit notes').click();
  await getButton(page, 'Next note').waitFor();
}

/** Moves the pointer onto the note's block once the graph is at rest, and returns the block's center. */
export async function hoverNote(
  page: Page,
  noteId: number,
): Promise<{ x: number; y: number; laneHeight: number }> {
  const block = (await getGraph(page).getByTestId(`note-block-${noteId}`).elementHandle())!;
  await block.waitForElementState('stable');
  const box = (await block.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x, center.y);
  return { ...center, laneHeight: box.height };
}

export async function dragNote(page: Page, noteId: number, semitoneCount: number): Promise<void> {
  const { x, y, laneHeight } = await hoverNote(page, noteId);
  await page.mouse.down();
  await page.mouse.move(x, y - semitoneCount * laneHeight, { steps: 8 });
  await page.mouse.up();
}
