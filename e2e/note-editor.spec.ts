import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { median } from 'es-toolkit/math';

import { SAMPLE_SCORE } from '../dev/synthesis/scores';
import { NOTE_EDITOR_SCALE } from '../src/screens/note-editor/zoom-levels';
import { getSlider, setSliderValue, startPlayback } from './support/editor';
import { exportFile } from './support/export';
import { decodeSamples } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { dragNote, getGraph, hoverNote, openNoteEditor } from './support/note-editor';
import { measurePitchMidi } from './support/pitch';
import { getButton, importTake } from './support/projects';

const SAMPLE_RATE = 44100;
const DRAGGED_NOTE_ID = 1;
const DRAGGED_NOTE = SAMPLE_SCORE.notes[DRAGGED_NOTE_ID];
const A3 = 57;

async function getCenter(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Reads the vertices as a singer would: against the A3 lane and a playhead at 0 s. */
async function readTunedCurve(page: Page) {
  const graph = getGraph(page);
  const { laneHeight } = await hoverNote(page, 0);
  const playhead = await getCenter(graph.getByTestId('graph-playhead'));
  const lane = await getCenter(graph.getByTestId(`lane-${A3}`));
  const vertices = await graph
    .getByTestId('tuned-curve')
    .evaluateAll((paths: SVGPathElement[]) =>
      paths.flatMap(path =>
        Array.from(path.getAttribute('d')!.matchAll(/(-?\d+) (-?\d+)/g), ([, x, y]) =>
          new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()!).toJSON(),
        ),
      ),
    );
  return vertices.map(({ x, y }) => ({
    timeSec: (x - playhead.x) / NOTE_EDITOR_SCALE.pointsPerSec,
    midi: A3 + (lane.y - y) / laneHeight,
  }));
}

async function pinchAround(page: Page, { x, y }: { x: number; y: number }, distances: number[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, distance] of distances.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x, y: y + (side * distance) / 2 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp();
  await importTake(page, phone);
});

test('changes only the note that is dragged up two semitones', async ({ page, phone }) => {
  const previousSamples = await decodeSamples(await exportFile(page, phone, 'WAV'));
  await openNoteEditor(page);

  await dragNote(page, DRAGGED_NOTE_ID, 2);

  const samples = await decodeSamples(await exportFile(page, phone, 'WAV'));
  const changedNotes = SAMPLE_SCORE.notes.filter(({ startSec, durationSec }) => {
    const startFrame = Math.round(startSec * SAMPLE_RATE);
    return samples
      .subarray(startFrame, startFrame + durationSec * SAMPLE_RATE)
      .some((sample, index) => sample !== previousSamples[startFrame + index]);
  });
  const middleSec = DRAGGED_NOTE.startSec + DRAGGED_NOTE.durationSec / 2;
  expect(changedNotes).toEqual([DRAGGED_NOTE]);
  expect(measurePitchMidi(samples, SAMPLE_RATE, middleSec)).toBeCloseTo(
    measurePitchMidi(previousSamples, SAMPLE_RATE, middleSec) + 2,
    1,
  );
});

test('restores the previous export exactly when a drag is undone', async ({ page, phone }) => {
  const expected = await readFile(await exportFile(page, phone, 'WAV'));
  await openNoteEditor(page);
  await dragNote(page, DRAGGED_NOTE_ID, 2);

  await getButton(page, 'Undo').click();

  const bytes = await readFile(await exportFile(page, phone, 'WAV'));
  expect(bytes.equals(expected)).toBe(true);
});

test('draws the tuned curve within 5 cents of the exported pitch', async ({ page, phone }) => {
  await setSliderValue(page, 'Retune Speed', 60);
  await openNoteEditor(page);

  const vertices = await readTunedCurve(page);

  const samples = await decodeSamples(await exportFile(page, phone, 'WAV'));
  const errorsCents = vertices.map(
    ({ timeSec, midi }) => 100 * Math.abs(midi - measurePitchMidi(samples, SAMPLE_RATE, timeSec)),
  );
  expect(errorsCents.length).toBeGreaterThan(100);
  expect(median(errorsCents)).toBeLessThan(5);
});

test('redraws the tuned curve before a slider is released', async ({ page }) => {
  const curve = getGraph(page).getByTestId('tuned-curve').first();
  const previousPath = (await curve.getAttribute('d'))!;
  const { x, y } = await getCenter(getSlider(page, 'Retune Speed'));
  await page.mouse.move(x, y);
  await page.mouse.down();

  await page.mouse.move(x + 100, y, { steps: 4 });

  await expect(curve).not.toHaveAttribute('d', previousPath);
});

test('scrolls a note past the playhead during playback', async ({ page }) => {
  const graph = getGraph(page);
  const playhead = await getCenter(graph.getByTestId('graph-playhead'));

  await startPlayback(page);

  await expect
    .poll(async () => (await getCenter(graph.getByTestId('note-block-2'))).x)
    .toBeLessThan(playhead.x);
});

test('zooms about the point between two fingers', async ({ page }) => {
  await openNoteEditor(page);
  const before = await hoverNote(page, DRAGGED_NOTE_ID);

  await pinchAround(page, before, [60, 80, 100, 120, 140, 160, 180, 200, 220]);

  const after = await hoverNote(page, DRAGGED_NOTE_ID);
  expect(after.laneHeight).toBeGreaterThan(1.9 * before.laneHeight);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(before.laneHeight);
});

test('does not treat a quick pinch as a tap', async ({ page }) => {
  await openNoteEditor(page);
  const { x, y, laneHeight } = await hoverNote(page, DRAGGED_NOTE_ID);

  await pinchAround(page, { x, y: y + 2 * laneHeight }, [60, 80, 100, 120]);

  await hoverNote(page, DRAGGED_NOTE_ID);
  await expect(getSlider(page, 'Position')).toHaveAttribute('aria-valuenow', '0');
});
