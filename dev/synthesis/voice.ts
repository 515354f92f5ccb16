import { convertMidiToHz } from './pitch-units';

export interface SungNote {
  midi: number;
  startSec: number;
  durationSec: number;
  /** From `midi` to the center of the sung pitch. */
  detuneCents?: number;
  /** How far below its center the note starts. */
  scoopCents?: number;
  /** The vibrato's peak deviation from the center. */
  vibratoCents?: number;
  /** Linear, at most 1. */
  gain?: number;
}

export interface TakeScore {
  notes: SungNote[];
  durationSec: number;
  sampleRate?: number;
  /** Every channel carries the same signal. */
  channelCount?: number;
}

export interface PcmAudio {
  sampleRate: number;
  channels: Float32Array[];
}

/** The first three formants of "ah", "eh" and "oh". Consecutive notes cycle through them. */
const VOWEL_FORMANTS_HZ = [
  [750, 1200, 2800],
  [550, 1800, 2600],
  [480, 850, 2800],
];
const FORMANT_BANDWIDTH_HZ = 160;
const MAX_HARMONIC_HZ = 6000;
const WAVETABLE_LENGTH = 2048;
const PEAK_AMPLITUDE = 0.5;
const FADE_SEC = 0.025;
const SCOOP_TIME_CONSTANT_SEC = 0.035;
const VIBRATO_RATE_HZ = 5.5;
/** Singers start a note straight and let the vibrato grow. */
const VIBRATO_ONSET_SEC = 0.3;
/** Pitch changes slowly, so computing it once per block saves most of the time. */
const PITCH_BLOCK_FRAMES = 16;

const SINE_TABLE = Float32Array.from({ length: WAVETABLE_LENGTH }, (_, index) =>
  Math.sin((2 * Math.PI * index) / WAVETABLE_LENGTH),
);

/** The magnitude response of cascaded two-pole resonators, as in a source-filter voice model. */
function computeFormantGain(frequencyHz: number, formantsHz: number[]): number {
  return formantsHz.reduce(
    (gain, formantHz) =>
      (gain * formantHz ** 2) /
      Math.hypot(formantHz ** 2 - frequencyHz ** 2, FORMANT_BANDWIDTH_HZ * frequencyHz),
    1,
  );
}

/** One period of a vowel, followed by its first sample again for interpolation. */
function createWavetable(pitchHz: number, formantsHz: number[], sampleRate: number): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_LENGTH + 1);
  // The margin below the Nyquist frequency keeps vibrato from aliasing.
  const maxHz = Math.min(MAX_HARMONIC_HZ, 0.45 * sampleRate);
  for (let harmonic = 1; harmonic * pitchHz < maxHz; harmonic++) {
    const amplitude = computeFormantGain(harmonic * pitchHz, formantsHz) / harmonic ** 1.5;
    for (let index = 0; index < wavetable.length; index++) {
      wavetable[index] += amplitude * SINE_TABLE[(harmonic * index) % WAVETABLE_LENGTH];
    }
  }
  const peak = Math.max(...wavetable);
  return wavetable.map(sample => (PEAK_AMPLITUDE * sample) / peak);
}

function computePitchHz(note: SungNote, elapsedSec: number): number {
  const { midi, detuneCents = 0, scoopCents = 0, vibratoCents = 0 } = note;
  const scoop = Math.exp(-elapsedSec / SCOOP_TIME_CONSTANT_SEC);
  const vibrato =
    Math.min(1, elapsedSec / VIBRATO_ONSET_SEC) *
    Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * elapsedSec);
  return convertMidiToHz(midi + (detuneCents - scoopCents * scoop + vibratoCents * vibrato) / 100);
}

function addNote(
  samples: Float32Array,
  sampleRate: number,
  note: SungNote,
  formantsHz: number[],
): void {
  const wavetable = createWavetable(convertMidiToHz(note.midi), formantsHz, sampleRate);
  const startFrame = Math.round(note.startSec * sampleRate);
  const output = samples.subarray(startFrame, startFrame + note.durationSec * sampleRate);
  const fadeFrames = FADE_SEC * sampleRate;
  const gain = note.gain ?? 1;
  let phase = 0;
  let phaseStep = 0;
  for (let frame = 0; frame < output.length; frame++) {
    if (frame % PITCH_BLOCK_FRAMES === 0) {
      phaseStep = (computePitchHz(note, frame / sampleRate) * WAVETABLE_LENGTH) / sampleRate;
    }
    const index = Math.floor(phase);
    const sample = wavetable[index] + (phase - index) * (wavetable[index + 1] - wavetable[index]);
    const fade = Math.min(1, Math.min(frame, output.length - frame) / fadeFrames);
    output[frame] += gain * fade * sample;
    phase += phaseStep;
    if (phase >= WAVETABLE_LENGTH) {
      phase -= WAVETABLE_LENGTH;
    }
  }
}

/** Sings `notes` on vowels, with digital silence between them. The result is deterministic. */
export function synthesizeTake(score: TakeScore): PcmAudio {
  const { notes, durationSec, sampleRate = 44100, channelCount = 1 } = score;
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  notes.forEach((note, index) =>
    addNote(samples, sampleRate, note, VOWEL_FORMANTS_HZ[index % VOWEL_FORMANTS_HZ.length]),
  );
  return { sampleRate, channels: Array.from({ length: channelCount }, () => samples.slice()) };
}
