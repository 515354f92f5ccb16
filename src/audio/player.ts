import type { EngineParams, Take } from '../native/audio-module';
import type { AudioEngine, AudioPlayer } from './audio-engine';
import { AudioOutput } from './audio-output';
import { PlaybackMonitor } from './playback-monitor';
import type { AudioDevice } from './source-probe';
import { throwIfAborted } from './tasks';

interface Player extends AudioPlayer, Pick<AudioEngine, 'setParams'> {
  openTake(
    take: Take,
    params: EngineParams,
    sampleRate: number,
    signal: AbortSignal,
  ): Promise<void>;
  closeTake(): void;
}

/** Connects DspEngine's player to the speaker and to the listeners. */
export function createPlayer({ dspEngine, mediaPlatform }: AudioDevice): Player {
  const output = new AudioOutput(mediaPlatform);
  const monitor = new PlaybackMonitor(() =>
    dspEngine.getPlayerState(mediaPlatform.getOutputLatencySec()),
  );
  let openSampleRate: number | undefined;

  monitor.subscribe(state => output.setIdle(!state.isPlaying));

  function pause(): void {
    dspEngine.pause();
    monitor.handleTransportCommand();
  }

  async function startPlayback(sendCommand: () => void): Promise<void> {
    if (openSampleRate === undefined) {
      return;
    }
    // First, so that a pause while the output is starting overrides it.
    sendCommand();
    try {
      await output.start(openSampleRate, pause);
    } catch (error) {
      pause();
      throw error;
    }
    monitor.handleTransportCommand();
  }

  return {
    async openTake(take, params, sampleRate, signal) {
      throwIfAborted(signal);
      await dspEngine.openPlayer(take, params);
      throwIfAborted(signal);
      openSampleRate = sampleRate;
    },
    closeTake() {
      openSampleRate = undefined;
      monitor.stopPolling();
      output.stop();
      dspEngine.closePlayer();
    },
    play: () => startPlayback(() => dspEngine.play()),
    playRange: range => startPlayback(() => dspEngine.playRange(range)),
    pause,
    seek(positionSec) {
      dspEngine.seek(positionSec);
      monitor.handleTransportCommand();
    },
    setLoopRegion(region) {
      dspEngine.setLoopRegion(region);
      monitor.requestState();
    },
    setAB(source) {
      dspEngine.setPlaybackSource(source);
      monitor.requestState();
    },
    setParams(params) {
      dspEngine.setParams(params);
      monitor.requestState();
    },
    getNoteTargets: () => dspEngine.getNoteTargets(),
    getPitchCurve: range => dspEngine.getPitchCurve(range),
    subscribeToPlayback(listener) {
      monitor.requestState();
      return monitor.subscribe(listener);
    },
  };
}
