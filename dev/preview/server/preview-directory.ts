import { join, resolve } from 'node:path';

/** Holds everything that one server writes. Vite allows one server per cache directory. */
export const PREVIEW_DIRECTORY = resolve(process.env.PREVIEW_DIRECTORY ?? '.preview');

export const BUNDLE_DIRECTORY = join(PREVIEW_DIRECTORY, 'bundle');

/** The phone's storage. */
export function getDataDirectory(previewDirectory: string): string {
  return resolve(previewDirectory, 'data');
}
