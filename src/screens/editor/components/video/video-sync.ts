import { clamp } from 'es-toolkit/math/clamp';

import type { PlayerState } from '../../../../native/audio-module';
import { ignoreFailure } from '../../../../native/errors';
import type { VideoHandle } from '../../../../native/video-view';
import { coalesceCalls } from '../../coalesce-calls';

/** Viewers start to notice a lip-sync error beyond this. */
export const MAX_DRIFT_SEC = 0.045;

/** Lets the player settle after it starts or seeks, and limits how often a correction interrupts it. */
export const DRIFT_CHECK_INTERVAL_MS = 700;

/** A step of the clock beyond this is a scrub or the end of a loop, not jitter. */
const MIN_JUMP_SEC = 0.2;

/** Keeps one stalled seek from spoiling the estimate. */
const MAX_SEEK_LATENCY_SEC = 0.5;

type ClockState = Pick<PlayerState, 'isPlaying' | 'positionSec'>;

/**
 * Returns the playback listener that keeps `video` on the engine's clock. The player has no clock
 * input, so it runs freely and seeks whenever it differs.
 */
export function createVideoSync(
  video: VideoHandle,
  setIsVideoPlaying: (isPlaying: boolean) => void,
): (state: ClockState) => void {
  let clock = { isRunning: false, positionSec: 0, timeMs: 0 };
  let hasClockJumped = false;
  let isVideoPlaying = false;
  let pausedVideoSec: number | undefined;
  let nextCheckTimeMs = 0;
  let seekLatencySec = 0;
  let isMeasuringLatency = false;

  function getClockSec(): number {
    return clock.positionSec + (clock.isRunning ? (Date.now() - clock.timeMs) / 1000 : 0);
  }

  function scheduleDriftCheck(): void {
    nextCheckTimeMs = Date.now() + DRIFT_CHECK_INTERVAL_MS;
  }

  /** Aims at where the clock will be when the seek ends. */
  async function seekAhead(): Promise<void> {
    await video.seek(getClockSec() + seekLatencySec);
    scheduleDriftCheck();
  }

  async function correctDrift(): Promise<void> {
    scheduleDriftCheck();
    const videoSec = await video.getPositionSec();
    if (hasClockJumped || !clock.isRunning) {
      return;
    }
    const lagSec = getClockSec() - videoSec;
    if (isMeasuringLatency) {
      // The lag that a correction leaves is the part of the latency that it did not allow for.
      seekLatencySec = clamp(seekLatencySec + lagSec, 0, MAX_SEEK_LATENCY_SEC);
    }
    const needsCorrection = Math.abs(lagSec) > MAX_DRIFT_SEC;
    isMeasuringLatency = needsCorrection;
    if (needsCorrection) {
      await seekAhead();
    }
  }

  const updateVideo = coalesceCalls(async () => {
    if (isVideoPlaying !== clock.isRunning) {
      isVideoPlaying = clock.isRunning;
      setIsVideoPlaying(isVideoPlaying);
      pausedVideoSec = undefined;
      isMeasuringLatency = false;
      scheduleDriftCheck();
    }
    const needsJump = hasClockJumped;
    hasClockJumped = false;

    if (!isVideoPlaying) {
      if (pausedVideoSec !== clock.positionSec) {
        pausedVideoSec = clock.positionSec;
        await video.seek(pausedVideoSec);
      }
    } else if (needsJump) {
      isMeasuringLatency = false;
      await seekAhead();
    } else if (Date.now() >= nextCheckTimeMs) {
      // The player can refuse to report its position. The next check asks again.
      await ignoreFailure(correctDrift());
    }
  });

  return ({ isPlaying, positionSec }) => {
    const isJump = Math.abs(positionSec - getClockSec()) > MIN_JUMP_SEC;
    // After `play`, the position stands still until the sound reaches the speaker.
    const isAdvancing = !isJump && positionSec > clock.positionSec;
    hasClockJumped ||= isJump;
    clock = {
      isRunning: isPlaying && (clock.isRunning || isAdvancing),
      positionSec,
      timeMs: Date.now(),
    };
    updateVideo();
  };
}
