import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { MediaFactory } from './media-factory';
import { Phone } from './phone';
import { type PreviewServer, startPreviewServer } from './preview-server';

interface TestFixtures {
  /** A phone with no data. The app is not running until `launchApp`. */
  phone: Phone;
  media: MediaFactory;
  /** Console errors, warnings and uncaught exceptions. The test fails unless it ends empty. */
  consoleErrors: string[];
}

export const test = base.extend<TestFixtures, { server: PreviewServer }>({
  server: [
    async ({}, provide, { project, workerIndex }) => {
      const server = await startPreviewServer(join(project.outputDir, `server-${workerIndex}`));
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  phone: [
    async ({ page, server }, provide) => {
      await rm(server.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
      await mkdir(server.dataDirectory, { recursive: true });
      await provide(new Phone(page, server));
    },
    { auto: true },
  ],

  media: ({}, provide, testInfo) => provide(new MediaFactory(testInfo.outputPath())),

  consoleErrors: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      context.on('weberror', event => messages.push(String(event.error())));
      await provide(messages);
      expect(messages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
