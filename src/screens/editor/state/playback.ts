import { clamp } from 'es-toolkit/math/clamp';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { SILENCE_DB } from '../../../audio/limits';
import { subscribeToAbort } from '../../../audio/tasks';
import type { PlaybackSource, PlayerState, TimeRange } from '../../../native/audio-module';
import { getErrorCode, type ErrorCode } from '../../../native/errors';
import type { ProjectSession, ReadonlyStore } from '../../../projects/services';
import { findNearestNote, getDistanceSec } from '../components/pitch-graph/note-search';
import { getDisplayedPitch } from './displayed-pitch';

/** A number that changes faster than this cannot be read. */
const READOUT_INTERVAL_MS = 250;

/** A note that is farther from the playhead may be outside the graph. */
const MAX_NOTE_DISTANCE_SEC = 1;

/** The breath before a note. */
const PRE_ROLL_SEC = 0.4;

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
  /** Moves a playhead that is paused in a long rest to just before the nearest note. */
  seekToSinging(): void;
  setSource(source: PlaybackSource): void;
  setLoopRegion(loopRegion: TimeRange | undefined): void;
  dismissError(): void;
}

/** Holds the Editor's one subscription to the player, until `signal` aborts. */
export function createPlayback(
  { player, analysis }: ProjectSession,
  signal: AbortSignal,
): Playback {
  const { notes, durationSec } = analysis;
  const positionSec = makeMutable(0);
  const playerState = makeMutable(INITIAL_PLAYER_STATE);
  const store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    source: 'tuned',
    readout: INITIAL_PLAYER_STATE,
    playOrSeekCount: 0,
  }));
  let readoutTimeMs = 0;

  function publishState(engineState: PlayerState): void {
    const { readout } = store.getState();
    const state = { ...engineState, pitch: getDisplayedPitch(engineState, readout.pitch, notes) };
    positionSec.value = state.positionSec;
    playerState.value = state;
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

  function seek(requestedSec: number): void {
    const clampedSec = clamp(requestedSec, 0, durationSec);
    positionSec.value = clampedSec;
    countPlayOrSeek();
    player.seek(clampedSec);
  }

  function seekToSinging(): void {
    const { isPlaying, readout } = store.getState();
    if (isPlaying || notes.length === 0) {
      return;
    }
    const note = findNearestNote(notes, readout.positionSec);
    if (getDistanceSec(note, readout.positionSec) > MAX_NOTE_DISTANCE_SEC) {
      seek(note.startSec - PRE_ROLL_SEC);
    }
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
    seek,
    seekToSinging,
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
