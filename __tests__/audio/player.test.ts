import { createFakeAnalysis } from '../../dev/fakes/fake-analysis';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeAudio, encodeFakeMedia } from '../../dev/fakes/fake-media';
import { createAudioEngine } from '../../src/audio/create-audio-engine';
import { createDefaultSettings } from '../../src/audio/default-settings';
import { createEngineParams } from '../../src/audio/engine-params';

jest.useFakeTimers();

const FRAME_MS = 16;
const PATHS = {
  sourcePath: '/container/documents/source.wav',
  pitchFramesPath: '/container/documents/pitch-frames.bin',
  decodedDirectory: '/container/cache/decoded',
  kind: 'audio',
  sampleRate: 44100,
};
const PARAMS = createEngineParams(createDefaultSettings(createFakeAnalysis(12)), {
  inputGainDb: 0,
  tuningOffsetCents: 0,
});

jest
  .spyOn(global, 'requestAnimationFrame')
  .mockImplementation(callback => setTimeout(callback, FRAME_MS));

let device;
let engine;
let listener;
let unsubscribe;

beforeEach(async () => {
  jest.clearAllTimers();
  device = createFakeDevice();
  device.disk.writeFile(PATHS.sourcePath, encodeFakeMedia(createFakeAudio()));
  engine = createAudioEngine(device, async () => PATHS);
  await engine.analyze('project');
  await engine.openPlayer('project', PARAMS);
  listener = jest.fn();
  unsubscribe = engine.subscribeToPlayback(listener);
});

describe('the output', () => {
  test("starts at the project's sample rate", async () => {
    await engine.play();

    expect(device.mediaPlatform.outputSampleRate).toBe(44100);
  });

  test('keeps running through the fade-out of a pause', async () => {
    await engine.play();

    engine.pause();
    await jest.advanceTimersByTimeAsync(500);

    expect(device.mediaPlatform.outputSampleRate).toBe(44100);
  });

  test('stops after the take ends, also without a listener', async () => {
    unsubscribe();
    await engine.play();

    device.dspEngine.playerState.isPlaying = false;
    await jest.advanceTimersByTimeAsync(1500);

    expect(device.mediaPlatform.outputSampleRate).toBeUndefined();
  });

  test('keeps running if playback resumes soon after a pause', async () => {
    await engine.play();
    engine.pause();
    await jest.advanceTimersByTimeAsync(900);

    await engine.playRange({ startSec: 1, endSec: 9 });
    await jest.advanceTimersByTimeAsync(1500);

    expect(device.mediaPlatform.outputSampleRate).toBe(44100);
  });

  test('stops if the player closes while it is starting', async () => {
    const start = device.calls.holdNext('startOutput');
    engine.play();

    engine.closePlayer();
    start.finish();
    await jest.advanceTimersByTimeAsync(1500);

    expect(device.mediaPlatform.outputSampleRate).toBeUndefined();
  });

  test('does not start once the player is closed', async () => {
    engine.closePlayer();

    await engine.play();

    expect(device.calls.names).not.toContain('startOutput');
  });
});

describe('playback', () => {
  test('pauses on an interruption', async () => {
    await engine.play();

    device.mediaPlatform.interruptOutput();
    await jest.advanceTimersByTimeAsync(FRAME_MS);

    expect(listener.mock.lastCall[0].isPlaying).toBe(false);
  });

  test('stays paused if the system refuses the output', async () => {
    device.calls.failNext('startOutput', 'audio-unavailable');

    await expect(engine.play()).rejects.toThrow('[audio-unavailable]');
    expect(device.dspEngine.playerState.isPlaying).toBe(false);
  });

  test('stays paused after a pause while the output is starting', async () => {
    const playback = engine.play();

    engine.pause();
    await playback;

    expect(device.dspEngine.playerState.isPlaying).toBe(false);
  });
});

describe('subscribeToPlayback', () => {
  test('reports once while paused', async () => {
    await jest.advanceTimersByTimeAsync(1000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports once per display frame during playback', async () => {
    await engine.play();

    await jest.advanceTimersByTimeAsync(10 * FRAME_MS);

    expect(listener).toHaveBeenCalledTimes(10);
  });

  test('never reports the position from before a seek', async () => {
    jest.advanceTimersByTime(FRAME_MS);

    engine.seek(5);
    await jest.advanceTimersByTimeAsync(FRAME_MS);

    expect(listener.mock.calls.map(([state]) => state.positionSec)).toEqual([5]);
  });

  test('corrects for the output latency', async () => {
    const getPlayerState = jest.spyOn(device.dspEngine, 'getPlayerState');
    device.mediaPlatform.outputLatencySec = 0.2;

    await jest.advanceTimersByTimeAsync(FRAME_MS);

    expect(getPlayerState).toHaveBeenCalledWith(0.2);
  });

  test('reports nothing after unsubscribing', async () => {
    await engine.play();

    unsubscribe();
    await jest.advanceTimersByTimeAsync(1000);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('closePlayer leaves no timer running', async () => {
  await engine.play();
  await jest.advanceTimersByTimeAsync(FRAME_MS);

  engine.closePlayer();

  expect(jest.getTimerCount()).toBe(0);
});
