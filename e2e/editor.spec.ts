import type { Page } from '@playwright/test';

import type { SungNote, TakeScore } from '../dev/synthesis/voice';
import { DEGREES_PER_CENT } from '../src/screens/editor/sections/monitor/dial-geometry';
import {
  dragControl,
  getSlider,
  openTab,
  seekToFraction,
  selectOption,
  setSliderValue,
  startPlayback,
} from './support/editor';
import { decodeSamples } from './support/ffmpeg';
import { test as base, expect } from './support/fixtures';
import { measurePitchMidi } from './support/pitch';
import { getButton, importTake, openProject } from './support/projects';
import type { SpeakerRecording } from './support/speaker';

const SAMPLE_RATE = 44100;

const FLAT_NOTE = { midi: 57, startSec: 0.1, durationSec: 0.8, detuneCents: -30 };
const WAVERING_NOTE = {
  midi: 64,
  startSec: 1.1,
  durationSec: 0.8,
  detuneCents: 25,
  vibratoCents: 20,
};
const TWO_NOTES: TakeScore = { notes: [FLAT_NOTE, WAVERING_NOTE], durationSec: 2 };

/** Long enough that it is still playing when a busy machine delivers a tap. */
const LONG_NOTE: TakeScore = {
  notes: [{ ...FLAT_NOTE, startSec: 0, durationSec: 40 }],
  durationSec: 40,
};

interface OpenTake {
  sourceSamples: Float32Array;
  speaker: SpeakerRecording;
}

const test = base.extend<{ openTake(score: TakeScore): Promise<OpenTake> }>({
  openTake: ({ page, phone, media }, provide) =>
    provide(async score => {
      const path = await media.createTake('Take.wav', score);
      await phone.launchApp();
      await importTake(page, phone, path);
      return { sourceSamples: await decodeSamples(path), speaker: await phone.recordSpeaker() };
    }),
});

/** Returns everything recorded, once another `durationSec` has played. */
async function recordFurther(speaker: SpeakerRecording, durationSec: number) {
  const frameCount = (await speaker.countFrames()) + durationSec * SAMPLE_RATE;
  await expect.poll(speaker.countFrames).toBeGreaterThanOrEqual(frameCount);
  return speaker.readSamples();
}

/** Plays from the start, and returns at least the first `durationSec`. */
async function recordPlayback(page: Page, speaker: SpeakerRecording, durationSec: number) {
  const [samples] = await Promise.all([recordFurther(speaker, durationSec), startPlayback(page)]);
  return samples;
}

function sliceNote(samples: Float32Array, { startSec, durationSec }: SungNote) {
  const startFrame = Math.round(startSec * SAMPLE_RATE);
  return samples.subarray(startFrame, startFrame + Math.round(durationSec * SAMPLE_RATE));
}

function measureErrorCents(samples: Float32Array, note: SungNote, elapsedSec: number) {
  return (
    100 * Math.abs(measurePitchMidi(samples, SAMPLE_RATE, note.startSec + elapsedSec) - note.midi)
  );
}

function countDifferences(samples: Float32Array, expected: Float32Array) {
  return samples.filter((sample, index) => sample !== expected[index]).length;
}

function measureLongestSilenceMs(samples: Float32Array) {
  let frameCount = 0;
  let longestFrameCount = 0;
  for (const sample of samples) {
    frameCount = Math.abs(sample) < 0.001 ? frameCount + 1 : 0;
    longestFrameCount = Math.max(longestFrameCount, frameCount);
  }
  return (1000 * longestFrameCount) / SAMPLE_RATE;
}

/** The needle's drawn value in each of the next `frameCount` display frames. */
async function readNeedleCents(page: Page, frameCount: number) {
  const transforms = await page.getByTestId('dial-needle').evaluate(async (needle, count) => {
    const values = [];
    while (values.length < count) {
      await new Promise(requestAnimationFrame);
      values.push(needle.style.transform);
    }
    return values;
  }, frameCount);
  return transforms.map(value => parseFloat(value.replace('rotate(', '')) / DEGREES_PER_CENT);
}

test('points the needle at the sung pitch while Original is selected', async ({
  page,
  openTake,
}) => {
  await openTake(TWO_NOTES);
  await seekToFraction(page, 0.25);

  await selectOption(page, 'Original');

  await expect.poll(() => readNeedleCents(page, 1)).toEqual([expect.closeTo(-30, 0)]);
});

test('keeps the needle near 0 at a Retune Speed of 0', async ({ page, openTake }) => {
  await openTake({ notes: [{ ...WAVERING_NOTE, startSec: 0, durationSec: 40 }], durationSec: 40 });
  await setSliderValue(page, 'Retune Speed', 0);

  await startPlayback(page);

  await expect(getSlider(page, 'Position')).not.toHaveAttribute('aria-valuenow', '0');
  const readingsCents = await readNeedleCents(page, 30);
  await expect(page.getByRole('meter', { name: 'Pitch dial' })).toHaveText('E4');
  expect(Math.max(...readingsCents.map(Math.abs))).toBeLessThan(3);
});

test('plays each note on its target from the start at a Retune Speed of 0', async ({
  page,
  openTake,
}) => {
  const { speaker } = await openTake(TWO_NOTES);
  await setSliderValue(page, 'Retune Speed', 0);

  const samples = await recordPlayback(page, speaker, TWO_NOTES.durationSec);

  for (const note of TWO_NOTES.notes) {
    expect(measureErrorCents(samples, note, 0.04)).toBeLessThan(3);
  }
});

test('leaves a note 30 cents flat unchanged at a Correction Amount of 40 %', async ({
  page,
  openTake,
}) => {
  const { sourceSamples, speaker } = await openTake(TWO_NOTES);
  await setSliderValue(page, 'Correction Amount', 40);

  const samples = await recordPlayback(page, speaker, 1);

  expect(countDifferences(sliceNote(samples, FLAT_NOTE), sliceNote(sourceSamples, FLAT_NOTE))).toBe(
    0,
  );
});

test('corrects a note 30 cents flat at a Correction Amount of 100 %', async ({
  page,
  openTake,
}) => {
  const { speaker } = await openTake(TWO_NOTES);
  await setSliderValue(page, 'Correction Amount', 40);
  await setSliderValue(page, 'Correction Amount', 100);

  const samples = await recordPlayback(page, speaker, 1);

  expect(measureErrorCents(samples, FLAT_NOTE, 0.5)).toBeLessThan(2);
});

test('plays a bypassed note exactly as the original', async ({ page, openTake }) => {
  const { sourceSamples, speaker } = await openTake(TWO_NOTES);
  await page.getByRole('switch', { name: 'Expert' }).click();
  await selectOption(page.getByRole('radiogroup', { name: 'Note 2' }), 'Bypass');

  const samples = await recordPlayback(page, speaker, TWO_NOTES.durationSec);

  const changedNotes = TWO_NOTES.notes.filter(
    note => countDifferences(sliceNote(samples, note), sliceNote(sourceSamples, note)) > 0,
  );
  expect(changedNotes).toEqual([FLAT_NOTE]);
});

test('switches to Original without a gap, at the same position', async ({ page, openTake }) => {
  const { sourceSamples, speaker } = await openTake(LONG_NOTE);
  const tunedSamples = await recordPlayback(page, speaker, 0.5);

  await selectOption(page, 'Original');

  const samples = await recordFurther(speaker, 1.5);
  const tailFrame = samples.length - SAMPLE_RATE / 2;
  expect(countDifferences(tunedSamples, sourceSamples)).toBeGreaterThan(0);
  expect(countDifferences(samples.subarray(tailFrame), sourceSamples.subarray(tailFrame))).toBe(0);
  expect(measureLongestSilenceMs(samples)).toBeLessThan(2);
});

test('keeps playing when the tab changes', async ({ page, openTake }) => {
  const { sourceSamples, speaker } = await openTake(LONG_NOTE);
  await selectOption(page, 'Original');
  await startPlayback(page);

  await openTab(page, 'Mix');

  expect(countDifferences(await recordFurther(speaker, 1), sourceSamples)).toBe(0);
});

test('repeats the loop region', async ({ page, openTake }) => {
  const { speaker } = await openTake(TWO_NOTES);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await getSlider(page, 'Loop end').press('ArrowLeft');

  const samples = await recordPlayback(page, speaker, 2);

  // The region is the first second, so the first note plays where the second one would.
  expect(measurePitchMidi(samples, SAMPLE_RATE, 1.5)).toBeCloseTo(FLAT_NOTE.midi, 1);
});

test('moves a loop handle by dragging', async ({ page, openTake }) => {
  await openTake(LONG_NOTE);
  await page.getByRole('switch', { name: 'Loop' }).click();
  const { width } = (await getSlider(page, 'Position').boundingBox())!;

  await dragControl(getSlider(page, 'Loop end'), width / 2);

  await expect(getSlider(page, 'Loop end')).toHaveAttribute('aria-valuetext', '0:26');
});

test('undoes a slider drag in one step', async ({ page, openTake }) => {
  await openTake(TWO_NOTES);
  const slider = getSlider(page, 'Retune Speed');
  await dragControl(slider, 170);
  await expect(slider).toHaveAttribute('aria-valuetext', '400 ms');

  await getButton(page, 'Undo').click();

  await expect(slider).toHaveAttribute('aria-valuetext', '20 ms');
});

test('resets a slider on a double tap', async ({ page, openTake }) => {
  await openTake(TWO_NOTES);
  await setSliderValue(page, 'Retune Speed', 300);

  await getSlider(page, 'Retune Speed').dblclick();

  await expect(getSlider(page, 'Retune Speed')).toHaveAttribute('aria-valuetext', '20 ms');
});

test('restores a hall reverb at 35 % after a force quit', async ({ page, phone, openTake }) => {
  await openTake(TWO_NOTES);
  await openTab(page, 'Mix');
  await selectOption(page, 'Hall');
  await setSliderValue(page, 'Reverb mix', 35);
  await page.getByText('Saved', { exact: true }).waitFor();

  await phone.forceQuitApp();
  await phone.launchApp();
  await openProject(page, 'Take');
  await openTab(page, 'Mix');

  await expect(page.getByRole('radio', { name: 'Hall', exact: true })).toBeChecked();
  await expect(getSlider(page, 'Reverb mix')).toHaveAttribute('aria-valuetext', '35%');
});

test("gives a slider's value and its track 44 pt each", async ({ page, phone }) => {
  await phone.launchApp();
  await importTake(page, phone);

  const button = (await getButton(page, 'Type a value for Retune Speed').boundingBox())!;
  const track = (await getSlider(page, 'Retune Speed').boundingBox())!;

  expect([button.height, track.y - button.y, track.height]).toEqual([44, 44, 44]);
});
