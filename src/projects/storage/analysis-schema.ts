import * as z from 'zod';

import { SEMITONES_PER_OCTAVE } from '../../audio/scales';
import { tuneSettingsSchema } from '../../audio/settings';
import type { AnalysisResult } from '../../native/audio-module';

const keySchema = tuneSettingsSchema.shape.key.unwrap();
const scaleSchema = z.enum(['major', 'minor', 'chromatic']);

const noteSchema = z.object({
  id: z.int(),
  startSec: z.number(),
  endSec: z.number(),
  meanHz: z.number().positive(),
  targetMidi: z.int(),
  deviationCents: z.number(),
});

export const analysisSchema: z.ZodType<AnalysisResult> = z.object({
  sampleRate: z.int().positive(),
  durationSec: z.number().nonnegative(),
  detectedKey: keySchema,
  detectedScale: scaleSchema,
  confidence: z.number(),
  keyCandidates: z.array(z.object({ key: keySchema, scale: scaleSchema, probability: z.number() })),
  pitchClassHistogram: z.array(z.number()).length(SEMITONES_PER_OCTAVE),
  tuningOffsetCents: z.number(),
  notes: z.array(noteSchema).refine(notes => notes.every((note, index) => note.id === index)),
  truePeakDb: z.number(),
  vocalLevelDb: z.number(),
  waveformPeaks: z.array(z.number()),
});
