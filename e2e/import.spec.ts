import { readFile } from 'node:fs/promises';

import { SAMPLE_SCORE } from '../dev/synthesis/scores';
import { expect, test } from './support/fixtures';
import type { MediaFactory } from './support/media-factory';
import {
  getButton,
  importTake,
  startFileImport,
  startVideoImport,
  swipeProjectRow,
} from './support/projects';

const SHORT_SCORE = { ...SAMPLE_SCORE, durationSec: 9 };

async function encodeTake(media: MediaFactory, extension: string) {
  const wavPath = await media.createTake('take.wav', SHORT_SCORE);
  return readFile(await media.createWithFfmpeg(`encoded.${extension}`, ['-i', wavPath]));
}

test.describe('a vocal in A minor', () => {
  test('shows A minor and a confidence value in Analysis', async ({ page, phone }) => {
    await phone.launchApp();

    await startFileImport(page, phone);

    await expect(page.getByText('A minor', { exact: true })).toBeVisible();
    await expect(page.getByText(/^\d+% sure$/)).toBeVisible();
  });

  test("prefills the Editor's key and scale", async ({ page, phone }) => {
    await phone.launchApp();

    await importTake(page, phone);

    await expect(getButton(page, 'Key: A')).toBeVisible();
    await expect(getButton(page, 'Scale: Minor')).toBeVisible();
  });
});

test('refuses a 5-minute video and creates no project', async ({ page, phone, media }) => {
  await phone.addLibraryVideo(
    await media.createWithFfmpeg('five.mp4', [
      ['-f', 'lavfi', '-i', 'color=s=64x64:r=1:d=300'],
      ['-f', 'lavfi', '-i', 'sine=r=8000:d=300'],
    ]),
  );
  await phone.launchApp();

  await startVideoImport(page);

  await expect(page.getByText('Media must be 4 minutes or shorter.')).toBeVisible();
  expect(phone.findAppFiles(/^projects\//)).toEqual([]);
});

test('refuses a video without audio and creates no project', async ({ page, phone, media }) => {
  await phone.addLibraryVideo(
    await media.createWithFfmpeg('mute.mp4', ['-f', 'lavfi', '-i', 'color=d=1']),
  );
  await phone.launchApp();

  await startVideoImport(page);

  await expect(page.getByText('This video has no audio.')).toBeVisible();
  expect(phone.findAppFiles(/^projects\//)).toEqual([]);
});

test('leaves the video in Photos unchanged when its project is deleted', async ({
  page,
  phone,
  media,
}) => {
  const originalPath = await media.createVideo('original.mp4');
  const libraryPath = await phone.addLibraryVideo(originalPath);
  await phone.launchApp();
  await startVideoImport(page);
  await getButton(page, 'Open it anyway').waitFor();
  await getButton(page, 'Close').click();
  await swipeProjectRow(page, /^Video \w/);
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete project').click();

  await expect.poll(() => phone.findAppFiles(/source/)).toEqual([]);
  expect((await readFile(libraryPath)).equals(await readFile(originalPath))).toBe(true);
});

test('opens a file whose name has spaces, %, # and an emoji', async ({ page, phone, media }) => {
  const path = await media.createTake('100% take #2 🎤.WAV', SHORT_SCORE);
  await phone.launchApp();

  await importTake(page, phone, path);

  await expect(page.getByRole('heading', { name: '100% take #2 🎤', exact: true })).toBeVisible();
});

test('analyzes an m4a file that is named .mp3', async ({ page, phone, media }) => {
  const path = await media.createFile('mislabeled.mp3', await encodeTake(media, 'm4a'));
  await phone.launchApp();

  await startFileImport(page, phone, path);

  await expect(page.getByText('A minor', { exact: true })).toBeVisible();
});

/** Its header comes first, and therefore survives a truncation. */
async function encodeFastStartVideo(media: MediaFactory) {
  const path = await media.createWithFfmpeg('fast-start.mp4', [
    ['-i', await media.createVideo('video.mp4')],
    ['-c', 'copy', '-movflags', '+faststart'],
  ]);
  return readFile(path);
}

const UNREADABLE_FILES = {
  'empty.wav': async () => '',
  'text.mp3': async () => 'Verse one: these are only the lyrics.',
  'truncated.m4a': async (media: MediaFactory) =>
    (await encodeTake(media, 'm4a')).subarray(0, 20_000),
  'truncated.mp3': async (media: MediaFactory) =>
    (await encodeTake(media, 'mp3')).subarray(0, 20_000),
  'truncated.mp4': async (media: MediaFactory) =>
    (await encodeFastStartVideo(media)).subarray(0, 50_000),
  'truncated.wav': async (media: MediaFactory) =>
    (await encodeTake(media, 'wav')).subarray(0, 20_000),
};

for (const [fileName, createContent] of Object.entries(UNREADABLE_FILES)) {
  test(`refuses ${fileName} and creates no project`, async ({ page, phone, media }) => {
    const path = await media.createFile(fileName, await createContent(media));
    await phone.launchApp();

    await startFileImport(page, phone, path);

    await expect(page.getByText("This file format can't be opened.")).toBeVisible();
    expect(phone.findAppFiles(/^projects\//)).toEqual([]);
  });
}

for (const { name, filter, message } of [
  { name: 'silence', filter: 'anullsrc=d=3', message: 'This take is silent.' },
  { name: 'noise', filter: 'anoisesrc=d=3:seed=1', message: 'no notes to tune' },
]) {
  test(`finds no singing in ${name}`, async ({ page, phone, media }) => {
    const path = await media.createWithFfmpeg(`${name}.wav`, ['-f', 'lavfi', '-i', filter]);
    await phone.launchApp();

    await startFileImport(page, phone, path);

    await expect(page.getByRole('alert')).toContainText(message);
  });
}
