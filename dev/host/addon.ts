import { createRequire } from 'node:module';
import path from 'node:path';

import type { DspEngine } from '../../src/native/audio-module';

export interface Addon {
  dspEngine: DspEngine;
  /** Does the audio thread's job: returns the player's next frames as interleaved stereo. */
  renderPlayerFrames(frameCount: number): Float32Array;
  /** The stored pitch of each 10 ms frame; 0 where the frame is unvoiced. */
  readF0Hz(pitchFramesPath: string): number[];
}

/** The exports of binding/Addon.cpp. */
interface NativeAddon extends Pick<Addon, 'dspEngine' | 'readF0Hz'> {
  fillPlayerFrames(interleavedStereo: Float32Array): void;
}

/** Loads the output of `npm run build:engine`. As on a phone, a process has one engine. */
export function loadAddon(buildDirectory = path.join(__dirname, '../../build')): Addon {
  const addonPath = path.join(buildDirectory, 'host/engine_addon.node');
  const { dspEngine, fillPlayerFrames, readF0Hz }: NativeAddon =
    createRequire(__filename)(addonPath);
  return {
    dspEngine,
    readF0Hz,
    renderPlayerFrames(frameCount) {
      const interleavedStereo = new Float32Array(2 * frameCount);
      fillPlayerFrames(interleavedStereo);
      return interleavedStereo;
    },
  };
}
