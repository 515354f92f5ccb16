import { SAMPLE_SCORE } from '../dev/synthesis/scores';
import { openTab, setSliderValue } from './support/editor';
import { exportFile, saveToPhotos } from './support/export';
import { decodeSamples, listVideoPackets, measureSyncOffsetSec, probeFile } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { measurePitchMidi } from './support/pitch';
import { getButton, importTake, importVideo } from './support/projects';

const SAMPLE_RATE = 44100;

async function measurePeakDb(path: string) {
  const samples = await decodeSamples(path);
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

test.beforeEach(({ phone }) => phone.launchApp());

test.describe('an audio project', () => {
  test.beforeEach(({ page, phone }) => importTake(page, phone));

  test('exports a WAV with every note in tune at a Retune Speed of 0', async ({ page, phone }) => {
    await setSliderValue(page, 'Retune Speed', 0);

    const samples = await decodeSamples(await exportFile(page, phone, 'WAV'));

    for (const { midi, startSec, durationSec } of SAMPLE_SCORE.notes) {
      expect(measurePitchMidi(samples, SAMPLE_RATE, startSec + durationSec / 2)).toBeCloseTo(
        midi,
        1,
      );
    }
  });

  test('shares an M4A named after the project', async ({ page, phone }) => {
    await getButton(page, 'Export').click();

    const { fileName, path } = await phone.receiveFile(() => getButton(page, 'Share').click());

    expect(fileName).toBe('Sample take (tuned).m4a');
    expect((await probeFile(path)).streams).toMatchObject([{ codec_name: 'aac' }]);
  });

  test('reaches Photos as an mp4 with a still picture', async ({ page, phone }) => {
    const path = await saveToPhotos(page, phone);

    const { format, streams } = await probeFile(path);
    expect(streams).toMatchObject([{ codec_name: 'h264' }, { codec_name: 'aac' }]);
    expect(Number(format.duration)).toBeCloseTo(SAMPLE_SCORE.durationSec, 0);
  });

  test.describe('at a compressor output of +12 dB', () => {
    test.beforeEach(async ({ page }) => {
      await openTab(page, 'Mix');
      await setSliderValue(page, 'Output', 12);
    });

    test('exports a WAV that peaks just below the ceiling of -1 dB', async ({ page, phone }) => {
      const peakDb = await measurePeakDb(await exportFile(page, phone, 'WAV'));

      expect(peakDb).toBeLessThanOrEqual(-1);
      expect(peakDb).toBeGreaterThan(-2);
    });

    test('exports an M4A that does not clip when decoded', async ({ page, phone }) => {
      const peakDb = await measurePeakDb(await exportFile(page, phone, 'M4A'));

      expect(peakDb).toBeLessThan(0);
      expect(peakDb).toBeGreaterThan(-3);
    });
  });
});

test.describe('a video project', () => {
  for (const [description, options] of [
    ['at 30 fps', { frameRate: 30 }],
    ['at 60 fps', { frameRate: 60 }],
    ['that is rotated', { frameRate: 30, isRotated: true }],
    ['whose audio starts 0.5 s late', { frameRate: 30, audioStartSec: 0.5 }],
  ] as const) {
    test(`${description} keeps its picture, in sync within one frame`, async ({
      page,
      phone,
      media,
    }) => {
      const sourcePath = await media.createVideo('clap.mp4', options);
      await importVideo(page, phone, sourcePath);

      const path = await saveToPhotos(page, phone);

      expect(await listVideoPackets(path)).toEqual(await listVideoPackets(sourcePath));
      expect(Math.abs(await measureSyncOffsetSec(path))).toBeLessThan(1 / options.frameRate);
    });
  }

  for (const [description, options] of [
    ['rotation', { isRotated: true }],
    ['mirroring', { isRotated: true, isMirrored: true }],
  ] as const) {
    test(`keeps its ${description}`, async ({ page, phone, media }) => {
      const sourcePath = await media.createVideo('selfie.mp4', options);
      const [displayMatrix] = (await probeFile(sourcePath)).streams[0].side_data_list!;
      await importVideo(page, phone, sourcePath);

      const path = await exportFile(page, phone, 'Video');

      expect((await probeFile(path)).streams[0].side_data_list).toEqual([displayMatrix]);
    });
  }

  test('loses its location', async ({ page, phone, media }) => {
    const sourcePath = await media.createVideo('holiday.mp4');
    await importVideo(page, phone, sourcePath);

    const path = await exportFile(page, phone, 'Video');

    expect((await probeFile(sourcePath)).format.tags).toHaveProperty('location');
    expect((await probeFile(path)).format.tags).not.toHaveProperty('location');
  });
});
