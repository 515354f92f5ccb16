import { createFakeDevice } from '../../dev/fakes/fake-device';
import {
  AAC_TRACK,
  createFakeAudio,
  createFakeVideo,
  encodeFakeMedia,
} from '../../dev/fakes/fake-media';
import { SourceDecoder } from '../../src/audio/source-decoder';

function setUpDecoder(media) {
  const device = createFakeDevice();
  const paths = {
    sourcePath: `/container/documents/source.${media.container}`,
    decodedDirectory: '/container/cache/decoded',
  };
  device.disk.writeFile(paths.sourcePath, encodeFakeMedia(media));
  const decoder = new SourceDecoder(device);
  return {
    decodeAudio: jest.spyOn(device.mediaPlatform, 'decodeAudio'),
    validateImport: () => decoder.validateImport(paths, {}),
    probeDecodedWav: () => decoder.runWithWav(paths, {}, device.dspEngine.probeWav),
  };
}

test('leaves PCM WAV to DspEngine', async () => {
  const { decodeAudio, probeDecodedWav } = setUpDecoder(createFakeAudio());

  await probeDecodedWav();

  expect(decodeAudio).not.toHaveBeenCalled();
});

test('decodes a compressed WAV through MediaPlatform', async () => {
  const media = createFakeAudio({ audioTracks: [{ ...AAC_TRACK, codec: 'ulaw' }] });
  const { decodeAudio, probeDecodedWav } = setUpDecoder(media);

  await probeDecodedWav();

  expect(decodeAudio).toHaveBeenCalledTimes(1);
});

test('decodes once for two concurrent users', async () => {
  const { decodeAudio, probeDecodedWav } = setUpDecoder(createFakeVideo());

  await Promise.all([probeDecodedWav(), probeDecodedWav()]);

  expect(decodeAudio).toHaveBeenCalledTimes(1);
});

test.each([
  ['APAC', { codec: 'apac' }],
  ['undecodable', { isDecodable: false }],
  ['above 192 kHz', { sampleRate: 384_000 }],
  ['above 8 channels', { channelCount: 16 }],
])('skips a first track that is %s', async (_description, overrides) => {
  const audioTracks = [
    { ...AAC_TRACK, ...overrides },
    { ...AAC_TRACK, trackId: 7 },
  ];
  const { decodeAudio, validateImport } = setUpDecoder(createFakeVideo({ audioTracks }));

  await validateImport();

  expect(decodeAudio.mock.lastCall[1].trackId).toBe(7);
});

test("uses the decoder's format for HE-AAC that is declared as 22.05 kHz mono", async () => {
  const audioTracks = [{ ...AAC_TRACK, sampleRate: 22050, channelCount: 1 }];
  const { probeDecodedWav } = setUpDecoder(createFakeAudio({ container: 'm4a', audioTracks }));

  expect(await probeDecodedWav()).toEqual({ sampleRate: 48000, channelCount: 2, durationSec: 12 });
});

test.each([5, 13])('makes %d s of audio span a video of 12 s', async audioDurationSec => {
  const { probeDecodedWav } = setUpDecoder(createFakeVideo({ durationSec: 12, audioDurationSec }));

  expect((await probeDecodedWav()).durationSec).toBe(12);
});

describe.each(['mp3', 'aac'])('%s with an estimated duration', container => {
  test('is accepted if its packets are within the limit', async () => {
    const media = createFakeAudio({ container, durationSec: 200, headerDurationSec: 900 });

    expect(await setUpDecoder(media).validateImport()).toEqual({ kind: 'audio', durationSec: 200 });
  });

  test('is refused if its packets exceed the limit', async () => {
    const media = createFakeAudio({ container, durationSec: 300, headerDurationSec: 100 });

    await expect(setUpDecoder(media).validateImport()).rejects.toThrow('[too-long]');
  });
});

test('measures a fragmented mp4 that declares no duration', async () => {
  const { validateImport } = setUpDecoder(createFakeVideo({ headerDurationSec: 0 }));

  expect(await validateImport()).toEqual({ kind: 'video', durationSec: 12, aspectRatio: 9 / 16 });
});

test('refuses a silent five-minute video for its length', async () => {
  const { validateImport } = setUpDecoder(createFakeVideo({ durationSec: 300, audioTracks: [] }));

  await expect(validateImport()).rejects.toThrow('[too-long]');
});
