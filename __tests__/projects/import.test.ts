import {
  AAC_TRACK,
  createFakeAudio,
  createFakeVideo,
  encodeFakeMedia,
} from '../../dev/fakes/fake-media';
import { waitForJob } from '../../dev/fakes/seed-project';
import { createProject, getRows, importMedia, launchApp } from './test-app';

let app;
let device;

beforeEach(async () => {
  app = await launchApp();
  device = app.device;
});

describe('importFile', () => {
  test('lists the analyzed project', async () => {
    const id = await createProject(app, createFakeAudio({ durationSec: 30 }), 'Verse');

    expect(getRows(app)).toMatchObject([
      { id, name: 'Verse', kind: 'audio', durationSec: 30, status: 'ready' },
    ]);
  });

  test('stores an exact copy under the extension of its content', async () => {
    const media = createFakeAudio({ container: 'm4a' });

    const id = await importMedia(app, media, 'Take.MP3');

    expect(device.disk.readFile(`/container/documents/projects/${id}/source.m4a`)).toBe(
      encodeFakeMedia(media),
    );
  });

  test('makes a video project of a video with an audio extension', async () => {
    await importMedia(app, createFakeVideo(), 'Clip.m4a');

    expect(getRows(app)[0].kind).toBe('video');
  });

  test.each([
    ['100% #1 take 🎤.WAV', '100% #1 take 🎤'],
    ['../../שיר.wav', '../../שיר'],
    ['Take 1.5', 'Take 1.5'],
    ['  .wav', 'Imported take'],
    [`${'a'.repeat(79)}🎤.wav`, 'a'.repeat(79)],
  ])('names the project of the file "%s" "%s"', async (fileName, expectedName) => {
    await importMedia(app, createFakeAudio(), fileName);

    expect(getRows(app)[0].name).toBe(expectedName);
  });

  test('keeps the file name out of every path', async () => {
    await createProject(app, createFakeAudio(), '../chorus');

    expect(device.faults.operations.filter(({ target }) => target.includes('chorus'))).toEqual([]);
  });

  test.each([240, 240.1])('accepts a duration of %d s', async durationSec => {
    await createProject(app, createFakeAudio({ container: 'm4a', durationSec }));

    expect(getRows(app)).toMatchObject([{ status: 'ready', durationSec }]);
  });

  test('accepts an mp3 whose header overstates its duration', async () => {
    await createProject(app, createFakeAudio({ container: 'mp3', headerDurationSec: 900 }));

    expect(getRows(app)).toMatchObject([{ status: 'ready', durationSec: 12 }]);
  });

  test('refuses a one-hour file without decoding it', async () => {
    const media = createFakeAudio({ container: 'm4a', durationSec: 3600 });

    await expect(importMedia(app, media)).rejects.toThrow('[too-long]');
    expect(device.calls.names).not.toContain('decodeAudio');
  });

  test.each([
    ['an empty file', '', 'unsupported-format'],
    ['a text file', 'These are the lyrics.', 'unsupported-format'],
    ['a truncated header', encodeFakeMedia(createFakeVideo()).slice(0, 30), 'unsupported-format'],
    [
      'truncated audio',
      createFakeAudio({ container: 'm4a', audioDurationSec: 3 }),
      'unsupported-format',
    ],
    ['a WAV without samples', createFakeAudio({ durationSec: 0 }), 'unsupported-format'],
    ['a WAV of 240.2 s', createFakeAudio({ durationSec: 240.2 }), 'too-long'],
    ['a video without audio', createFakeVideo({ audioTracks: [] }), 'no-audio'],
    [
      'an unknown codec',
      createFakeVideo({ audioTracks: [{ ...AAC_TRACK, isDecodable: false }] }),
      'unsupported-format',
    ],
  ])('rejects %s and leaves no file', async (_description, content, code) => {
    await expect(importMedia(app, content)).rejects.toThrow(`[${code}]`);
    expect(device.disk.findFiles('/')).toEqual([]);
  });

  test('leaves no file when the decoder fails', async () => {
    device.calls.failNext('decodeAudio', 'unsupported-format');

    await expect(importMedia(app, createFakeVideo())).rejects.toThrow('[unsupported-format]');
    expect(device.disk.findFiles('/')).toEqual([]);
  });

  test('leaves no file when the disk fills up', async () => {
    device.disk.setFreeBytes(300);

    await expect(importMedia(app)).rejects.toThrow('[storage-full]');
    expect(device.disk.findFiles('/')).toEqual([]);
  });

  test.each(['copyPickedFile', 'decodeAudio'])(
    'leaves no file when cancelled in %s',
    async name => {
      const call = device.calls.holdNext(name);
      const controller = new AbortController();
      const result = importMedia(app, createFakeVideo(), 'Clip.mp4', { signal: controller.signal });
      await call.started;

      controller.abort();

      await expect(result).rejects.toThrow('[cancelled]');
      expect(device.disk.findFiles('/')).toEqual([]);
    },
  );

  test('survives a reload of the list', async () => {
    const decoding = device.calls.holdNext('decodeAudio');
    const result = createProject(app, createFakeVideo());
    await decoding.started;

    await app.library.loadProjects();
    decoding.finish();
    await result;

    expect(getRows(app)).toMatchObject([{ status: 'ready' }]);
  });
});

describe('importFile with a large file', () => {
  function importLargeFile(media) {
    const file = { ...device.documentPicker.offerFile('Take.wav', media), sizeBytes: 700e6 };
    return app.importer.importFile(file, 'Imported take');
  }

  test('refuses one hour without copying it', async () => {
    const media = createFakeAudio({ durationSec: 3600 });

    await expect(importLargeFile(media)).rejects.toThrow('[too-long]');
    expect(device.calls.names).not.toContain('copyPickedFile');
  });

  test('copies it if its header cannot be read in place', async () => {
    device.calls.failNext('estimateDurationSec', 'unsupported-format');

    await importLargeFile(createFakeAudio());

    expect(getRows(app)).toHaveLength(1);
  });
});

describe('importLibraryVideo', () => {
  test('lists the video with a thumbnail', async () => {
    const id = await app.importer.importLibraryVideo(device.photoLibrary.addVideo(), 'Clip');
    await waitForJob(app.analyzer, id);

    expect(getRows(app)).toMatchObject([
      { kind: 'video', thumbnailUri: `file:///container/documents/projects/${id}/thumbnail.jpg` },
    ]);
  });

  test('refuses a five-minute video without copying it', async () => {
    const video = device.photoLibrary.addVideo(createFakeVideo({ durationSec: 300 }));

    await expect(app.importer.importLibraryVideo(video, 'Clip')).rejects.toThrow('[too-long]');
    expect(device.calls.names).toEqual([]);
  });

  test('refuses a video of 240.9 s that the library reports as 240 s', async () => {
    const media = createFakeVideo({ durationSec: 240.9 });
    const video = device.photoLibrary.addVideo(media, { durationSec: 240 });

    await expect(app.importer.importLibraryVideo(video, 'Clip')).rejects.toThrow('[too-long]');
  });

  test('reports a failed copy of a video larger than the free space as a full disk', async () => {
    const video = device.photoLibrary.addVideo(createFakeVideo(), { sizeBytes: 2e9 });
    device.disk.setFreeBytes(1e9);
    device.calls.failNext('copyLibraryVideo', 'io-failed');

    await expect(app.importer.importLibraryVideo(video, 'Clip')).rejects.toThrow('[storage-full]');
  });

  test('reports the progress of the copy and then of the decoding', async () => {
    const onProgress = jest.fn();

    await app.importer.importLibraryVideo(device.photoLibrary.addVideo(), 'Clip', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
  });
});
