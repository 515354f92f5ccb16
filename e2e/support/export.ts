import type { Page } from '@playwright/test';

import { selectOption } from './editor';
import type { Phone } from './phone';
import { getButton } from './projects';

/** From the Editor and back, through Save to Files. Returns the saved file's path. */
export async function exportFile(
  page: Page,
  phone: Phone,
  format: 'Video' | 'M4A' | 'WAV',
): Promise<string> {
  await getButton(page, 'Export').click();
  await selectOption(page, format);
  const { path } = await phone.receiveFile(() => getButton(page, 'Save to Files').click());
  await getButton(page, 'Done').click();
  return path;
}

/** From the Editor and back. Returns the path of the library's new video. */
export async function saveToPhotos(page: Page, phone: Phone): Promise<string> {
  const earlierPaths = phone.listLibraryVideos();
  await getButton(page, 'Export').click();
  await getButton(page, 'Save to Photos').click();
  await getButton(page, 'Done').click();
  return phone.listLibraryVideos().find(path => !earlierPaths.includes(path))!;
}
