import { readdirSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';

import type { PhoneSettings } from '../../dev/preview/server/phone-settings';
import {
  createStorageFunctions,
  type StorageFunctions,
} from '../../dev/preview/server/storage-functions';
import {
  type Behavior,
  type DeviceMethod,
  interceptCalls,
  type Interception,
} from './interception';
import type { PreviewServer } from './preview-server';
import { recordSpeaker, type SpeakerRecording } from './speaker';

/** What a user does on the phone outside the app. */
export class Phone {
  /** The phone's FileStore and KeyValueStore, to inspect or damage what the app stored. */
  readonly storage: StorageFunctions;

  constructor(
    private readonly page: Page,
    private readonly server: PreviewServer,
  ) {
    this.storage = createStorageFunctions(server.dataDirectory);
  }

  /** If the app is running, this quits it first. */
  async launchApp(): Promise<void> {
    await this.page.goto(this.server.url);
    await this.page.waitForFunction(() => 'device' in window);
  }

  /** Quits without the backgrounding event that would let the app save. */
  async forceQuitApp(): Promise<void> {
    await this.page.evaluate(() =>
      window.addEventListener('visibilitychange', event => event.stopPropagation(), {
        capture: true,
      }),
    );
    await this.page.goto('about:blank');
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Sets permissions and free space. */
  updateSettings(changes: Partial<PhoneSettings>): void {
    this.storage.updatePhoneSettings(changes);
  }

  /** Answers the Files dialog that the app opened. */
  async pickFile(path: string): Promise<void> {
    await this.page.getByRole('dialog', { name: 'Files' }).getByLabel('Browse').setInputFiles(path);
  }

  /** Answers the Files dialog that the app opened with SAMPLE_SCORE, as "Sample take.wav". */
  async pickSampleTake(): Promise<void> {
    await this.page.getByRole('dialog', { name: 'Files' }).getByText('Sample take').click();
  }

  /** Returns the path of the library's copy. */
  async addLibraryVideo(path: string): Promise<string> {
    const libraryPath = join(this.storage.getDirectories().libraryDirectory, basename(path));
    await copyFile(path, libraryPath);
    return libraryPath;
  }

  /** Returns paths, newest first. */
  listLibraryVideos(): string[] {
    return this.storage.listLibraryFiles().map(file => file.path);
  }

  /** Returns the paths in the app's document directory that match `pattern`. */
  findAppFiles(pattern: RegExp): string[] {
    const { documentDirectory } = this.storage.getDirectories();
    return readdirSync(documentDirectory, { encoding: 'utf8', recursive: true })
      .filter(path => pattern.test(path))
      .map(path => join(documentDirectory, path));
  }

  /** Returns the file that `action` shares or saves to Files. */
  async receiveFile(action: () => Promise<unknown>): Promise<{ fileName: string; path: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  /** Holds, fails or answers a device method, for states that are too brief or rare to wait for. */
  interceptCalls(name: DeviceMethod, behavior: Behavior): Promise<Interception> {
    return interceptCalls(this.page, name, behavior);
  }

  /** Records what the running app sends to the speaker from now on. */
  recordSpeaker(): Promise<SpeakerRecording> {
    return recordSpeaker(this.page);
  }
}
