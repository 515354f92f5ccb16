import {
  createVideoSync,
  DRIFT_CHECK_INTERVAL_MS,
  MAX_DRIFT_SEC,
} from '../../../../../src/screens/editor/components/video/video-sync';

const FRAME_MS = 20;
const SEEK_DURATION_MS = 120;

beforeEach(() => jest.useFakeTimers());

/** A paused engine at 0 s, and a player that stands still while it seeks. */
async function createPlayers() {
  const engine = { isPlaying: false, positionSec: 0 };
  const video = { isPlaying: false, isSeeking: false, positionSec: 0, rate: 1 };
  const handle = {
    getPositionSec: jest.fn(async () => video.positionSec),
    seek: jest.fn(async (positionSec: number) => {
      video.isSeeking = true;
      await new Promise<void>(resolve => setTimeout(resolve, SEEK_DURATION_MS));
      Object.assign(video, { isSeeking: false, positionSec });
    }),
  };
  const reportState = createVideoSync(handle, isPlaying => (video.isPlaying = isPlaying));

  async function runFrames(durationMs: number, engineRate = 1) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS) {
      reportState(engine);
      await jest.advanceTimersByTimeAsync(FRAME_MS);
      engine.positionSec += engine.isPlaying ? (engineRate * FRAME_MS) / 1000 : 0;
      video.positionSec += video.isPlaying && !video.isSeeking ? (video.rate * FRAME_MS) / 1000 : 0;
    }
  }

  await runFrames(2 * SEEK_DURATION_MS);
  handle.seek.mockClear();
  const getDriftSec = () => Math.abs(video.positionSec - engine.positionSec);
  return { engine, video, handle, runFrames, getDriftSec };
}

async function startPlayers() {
  const players = await createPlayers();
  players.engine.isPlaying = true;
  await players.runFrames(1000);
  return players;
}

it('skips the positions that a scrub passes during a seek', async () => {
  const { engine, handle, runFrames } = await createPlayers();

  for (const positionSec of [1, 2, 3, 4]) {
    engine.positionSec = positionSec;
    await runFrames(FRAME_MS);
  }
  await runFrames(1000);

  expect(handle.seek.mock.calls).toEqual([[1], [4]]);
});

it('waits for the sound to reach the speaker before it starts the video', async () => {
  const { engine, video, runFrames } = await createPlayers();

  engine.isPlaying = true;
  await runFrames(200, 0);

  expect(video.isPlaying).toBe(false);
});

it('finishes seeking before it starts the video at a new position', async () => {
  const { engine, video, runFrames } = await createPlayers();

  Object.assign(engine, { isPlaying: true, positionSec: 30 });
  await runFrames(SEEK_DURATION_MS - FRAME_MS);

  expect(video).toMatchObject({ isSeeking: true, isPlaying: false });
});

it('never seeks a video that keeps time', async () => {
  const { handle, runFrames } = await startPlayers();

  await runFrames(5000);

  expect(handle.seek).not.toHaveBeenCalled();
});

it("stops the video at the engine's position on a pause", async () => {
  const { engine, video, runFrames } = await startPlayers();

  engine.isPlaying = false;
  await runFrames(200);

  expect(video).toMatchObject(engine);
});

it('follows the end of a loop at once', async () => {
  const { engine, handle, runFrames } = await startPlayers();

  engine.positionSec = 0.25;
  await runFrames(FRAME_MS);

  expect(handle.seek.mock.calls).toEqual([[0.25]]);
});

it('removes drift although a seek takes longer than the allowed drift', async () => {
  const { video, runFrames, getDriftSec } = await startPlayers();

  video.positionSec -= 0.1;
  await runFrames(2000);

  expect(getDriftSec()).toBeLessThan(MAX_DRIFT_SEC);
});

it('uses the measured seek latency on the next pass of a loop', async () => {
  const { engine, runFrames, getDriftSec } = await startPlayers();
  engine.positionSec = 0;
  await runFrames(3000);

  engine.positionSec = 0;
  await runFrames(200);

  expect(getDriftSec()).toBeLessThan(MAX_DRIFT_SEC);
});

it('limits how often it seeks a video that cannot keep up', async () => {
  const { video, handle, runFrames } = await startPlayers();

  video.rate = 0.2;
  await runFrames(5 * DRIFT_CHECK_INTERVAL_MS);

  expect(handle.seek.mock.calls.length).toBeLessThanOrEqual(5);
});

it('checks again after the player refuses to report its position', async () => {
  const { video, handle, runFrames, getDriftSec } = await startPlayers();
  handle.getPositionSec.mockRejectedValueOnce(new Error('player is not available'));

  video.positionSec -= 0.5;
  await runFrames(3000);

  expect(getDriftSec()).toBeLessThan(MAX_DRIFT_SEC);
});
