import { clamp } from 'es-toolkit/math/clamp';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { SILENCE_DB } from '../../../audio/limits';
import { subscribeToAbort } from '../../../audio/tasks';
import type { PlaybackSource, PlayerState, TimeRange } from '../../../native/audio-module';
import { getErrorCode, type ErrorCode } from '../../../native/errors';
import type { ProjectSession, ReadonlyStore } from '../../../projects/services';

/** A number that changes faster than this cannot be read. */
const READOUT_INTERVAL_MS = 250;

const INITIAL_PLAYER_STATE: PlayerState = {
  isPlaying: false,
  positionSec: 0,
  compressorReductionDb: 0,
  limiterReductionDb: 0,
  outputPeakDb: SILENCE_DB,
};

export interface PlaybackState {
  isPlaying: boolean;
  source: PlaybackSource;
  loopRegion?: TimeRange;
  /** For text. During playback it updates when the note changes, and otherwise at 4 Hz. */
  readout: PlayerState;
  /** Changes when the user plays or seeks, which returns a panned graph to the playhead. */
  playOrSeekCount: number;
  /** Why the latest `play` or `playRange` call was refused. */
  errorCode?: ErrorCode;
}

export interface Playback {
  /** Updates on every display frame, like `playerState`. */
  positionSec: SharedValue<number>;
  playerState: SharedValue<PlayerState>;
  store: ReadonlyStore<PlaybackState>;
  play(): void;
  playRange(range: TimeRange): void;
  pause(): void;
  /** `positionSec` is clamped to the take. */
  seek(positionSec: number): void;
  setSource(source: PlaybackSource): void;
  setLoopRegion(loopRegion: TimeRange | undefined): void;
  dismissError(): void;
}

/** Holds the Editor's one subscription to the player, until `signal` aborts. */
export function createPlayback(
  { player, analysis }: ProjectSession,
  signal: AbortSignal,
): Playback {
  const positionSec = makeMutable(0);
  const playerState = makeMutable(INITIAL_PLAYER_STATE);
  const store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    source: 'tuned',
    readout: INITIAL_PLAYER_STATE,
    playOrSeekCount: 0,
  }));
  let readoutTimeMs = 0;

  function publishState(state: PlayerState): void {
    positionSec.value = state.positionSec;
    playerState.value = state;
    const { readout } = store.getState();
    const isSameNotePlaying =
      state.isPlaying && readout.isPlaying && state.pitch?.noteId === readout.pitch?.noteId;
    if (!isSameNotePlaying || Date.now() - readoutTimeMs >= READOUT_INTERVAL_MS) {
      readoutTimeMs = Date.now();
      store.setState({ isPlaying: state.isPlaying, readout: state });
    }
  }

  function countPlayOrSeek(): void {
    store.setState(state => ({ playOrSeekCount: state.playOrSeekCount + 1 }));
  }

  function dismissError(): void {
    store.setState({ errorCode: undefined });
  }

  function publishError(error: unknown): void {
    store.setState({ errorCode: getErrorCode(error) });
  }

  subscribeToAbort(signal, player.subscribeToPlayback(publishState));

  return {
    positionSec,
    playerState,
    store,
    play() {
      countPlayOrSeek();
      player.play().then(dismissError, publishError);
    },
    playRange: range => player.playRange(range).then(dismissError, publishError),
    pause: () => player.pause(),
    seek(requestedSec) {
      const clampedSec = clamp(requestedSec, 0, analysis.durationSec);
      positionSec.value = clampedSec;
      countPlayOrSeek();
      player.seek(clampedSec);
    },
    setSource(source) {
      player.setAB(source);
      store.setState({ source });
    },
    setLoopRegion(loopRegion) {
      player.setLoopRegion(loopRegion);
      store.setState({ loopRegion });
    },
    dismissError,
  };
}
