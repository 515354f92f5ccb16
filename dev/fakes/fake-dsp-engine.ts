import { PITCH_FRAMES_PER_SEC, SILENCE_DB } from '../../src/audio/limits';
import type {
  AnalysisResult,
  AnalysisStage,
  DetectedNote,
  DspEngine,
  EngineParams,
  NoteTarget,
  PitchCurve,
  PitchReading,
  PlaybackSource,
  PlayerState,
  Take,
  TimeRange,
} from '../../src/native/audio-module';
import { AppError, getErrorCode } from '../../src/native/errors';
import { createFakeAnalysis } from './fake-analysis';
import type { FakeCalls } from './fake-calls';
import { createFakeAudio, type FakeMediaFiles } from './fake-media';

/** What the app last told the player. */
interface OpenPlayer {
  take: Take;
  params: EngineParams;
  notes: DetectedNote[];
  durationSec: number;
  source: PlaybackSource;
  loopRegion?: TimeRange;
  playedRange?: TimeRange;
}

export interface FakeDspEngine extends DspEngine {
  /** Replaces fields of the canned result in later analyses. */
  analysisOverrides: Partial<AnalysisResult>;
  /** Undefined while no take is open. */
  player: OpenPlayer | undefined;
  /** Time does not pass by itself: a test assigns the position, the meters or the pitch. */
  playerState: PlayerState;
}

function createIdleState(): PlayerState {
  return {
    isPlaying: false,
    positionSec: 0,
    compressorReductionDb: 0,
    limiterReductionDb: 0,
    outputPeakDb: SILENCE_DB,
  };
}

function getAnalysisStage(fraction: number): AnalysisStage {
  if (fraction < 0.1) {
    return 'decoding';
  }
  return fraction < 0.9 ? 'pitch' : 'key';
}

/** Follows only Bypass and Force. The pitch rules exist once, in the real engine. */
function getNoteTarget({ params: { tune } }: OpenPlayer, note: DetectedNote): NoteTarget {
  const forcedNote = tune.forcedNotes.find(({ noteId }) => noteId === note.id);
  const targetMidi = forcedNote?.midi ?? note.targetMidi;
  return {
    targetMidi,
    deviationCents: note.deviationCents + 100 * (note.targetMidi - targetMidi),
    isPulled: !tune.bypassedNoteIds.includes(note.id),
  };
}

function getPitchReading(player: OpenPlayer, timeSec: number): PitchReading | undefined {
  const note = player.notes.find(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec);
  if (!note) {
    return undefined;
  }
  const { targetMidi, deviationCents: sungCents, isPulled } = getNoteTarget(player, note);
  const tunedCents = isPulled ? 0 : sungCents;
  return {
    noteId: note.id,
    targetMidi,
    sungCents,
    tunedCents,
    sungCenterCents: sungCents,
    tunedCenterCents: tunedCents,
  };
}

function getPitchCurve(player: OpenPlayer, range: TimeRange): PitchCurve {
  const startSec = Math.max(range.startSec, 0);
  const endSec = Math.min(range.endSec, player.durationSec);
  const readings = Array.from(
    { length: Math.round((endSec - startSec) * PITCH_FRAMES_PER_SEC) },
    (_, index) => getPitchReading(player, startSec + index / PITCH_FRAMES_PER_SEC),
  );
  return {
    startSec,
    sungMidi: readings.map(pitch => (pitch ? pitch.targetMidi + pitch.sungCents / 100 : 0)),
    tunedMidi: readings.map(pitch => (pitch ? pitch.targetMidi + pitch.tunedCents / 100 : 0)),
  };
}

/** Returns canned notes, and renders a short file with no sound that records its parameters. */
export function createFakeDspEngine(files: FakeMediaFiles, calls: FakeCalls): FakeDspEngine {
  let openRequestId = 0;

  async function readTake(take: Take): Promise<Pick<OpenPlayer, 'notes' | 'durationSec'>> {
    const { durationSec } = await files.readMedia(take.wavPath);
    try {
      return { durationSec, notes: JSON.parse(await files.readContent(take.pitchFramesPath)) };
    } catch (error) {
      throw getErrorCode(error) === 'io-failed'
        ? error
        : new AppError('corrupt-analysis', `${take.pitchFramesPath} is missing or invalid`);
    }
  }

  function updatePlayer(changes: Partial<OpenPlayer>, state: Partial<PlayerState> = {}): void {
    if (engine.player) {
      Object.assign(engine.player, changes);
      Object.assign(engine.playerState, state);
    }
  }

  const engine: FakeDspEngine = {
    analysisOverrides: {},
    player: undefined,
    playerState: createIdleState(),

    async probeWav(path) {
      const media = await files.probeMedia(path);
      if (media?.container !== 'wav' || media.audioTracks[0].codec !== 'lpcm') {
        return undefined;
      }
      const { sampleRate, channelCount } = media.audioTracks[0];
      return { sampleRate, channelCount, durationSec: media.durationSec };
    },
    async analyze(taskId, wavPath, pitchFramesPath, onProgress) {
      await calls.runCall('analyze', taskId, fraction =>
        onProgress(getAnalysisStage(fraction), fraction),
      );
      const { durationSec } = await files.readMedia(wavPath);
      const analysis = { ...createFakeAnalysis(durationSec), ...engine.analysisOverrides };
      await files.writeContent(pitchFramesPath, JSON.stringify(analysis.notes));
      return analysis;
    },
    async render(taskId, take, params, outputPath, onProgress) {
      await calls.runCall('render', taskId, onProgress);
      const { durationSec } = await readTake(take);
      await files.writeMedia(outputPath, createFakeAudio({ durationSec, params }));
    },
    cancelTask: taskId => calls.cancelTask(taskId),

    async openPlayer(take, params) {
      engine.closePlayer();
      const requestId = openRequestId;
      await calls.runCall('openPlayer');
      const content = await readTake(take);
      if (requestId !== openRequestId) {
        throw new AppError('cancelled', 'openPlayer was superseded');
      }
      engine.player = { ...content, take, params, source: 'tuned' };
    },
    closePlayer() {
      openRequestId++;
      engine.player = undefined;
      engine.playerState = createIdleState();
    },
    setParams: params => updatePlayer({ params }),
    play: () => updatePlayer({ playedRange: undefined }, { isPlaying: true }),
    playRange: playedRange =>
      updatePlayer({ playedRange }, { isPlaying: true, positionSec: playedRange.startSec }),
    pause: () => updatePlayer({}, { isPlaying: false }),
    seek: positionSec => updatePlayer({}, { positionSec }),
    setLoopRegion: loopRegion => updatePlayer({ loopRegion }),
    setPlaybackSource: source => updatePlayer({ source }),
    async getPlayerState() {
      const { player, playerState } = engine;
      return { pitch: player && getPitchReading(player, playerState.positionSec), ...playerState };
    },
    async getNoteTargets() {
      const { player } = engine;
      return player ? player.notes.map(note => getNoteTarget(player, note)) : [];
    },
    async getPitchCurve(range) {
      const { player } = engine;
      return player ? getPitchCurve(player, range) : { startSec: 0, sungMidi: [], tunedMidi: [] };
    },
  };
  return engine;
}
