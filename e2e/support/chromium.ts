import { join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { PREVIEW_DIRECTORY } from '../../dev/preview/server/preview-directory';

/** Chromium's fake microphone plays this file in a loop. */
export const MICROPHONE_WAV_PATH = join(PREVIEW_DIRECTORY, 'microphone.wav');

export const LAUNCH_OPTIONS = {
  // Without a UTF-8 locale, Chromium cannot open a file whose name is not ASCII.
  env: { ...process.env, LC_ALL: 'C.UTF-8' },
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${MICROPHONE_WAV_PATH}`,
  ],
} satisfies LaunchOptions;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  permissions: ['microphone', 'camera'],
} satisfies BrowserContextOptions;
