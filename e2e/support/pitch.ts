import { PitchDetector } from 'pitchy';

import { convertHzToMidi } from '../../dev/synthesis/pitch-units';

/** 23 ms at 44.1 kHz: five periods of A3, and short against a vibrato cycle. */
const WINDOW_FRAME_COUNT = 1024;

const detector = PitchDetector.forFloat32Array(WINDOW_FRAME_COUNT);

/** The fractional MIDI pitch around `timeSec`, by a tracker that is independent of the engine. */
export function measurePitchMidi(
  samples: Float32Array,
  sampleRate: number,
  timeSec: number,
): number {
  const startFrame = Math.round(timeSec * sampleRate - WINDOW_FRAME_COUNT / 2);
  const window = samples.subarray(startFrame, startFrame + WINDOW_FRAME_COUNT);
  const [pitchHz] = detector.findPitch(window, sampleRate);
  return convertHzToMidi(pitchHz);
}
