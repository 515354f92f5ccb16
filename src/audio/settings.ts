import * as z from 'zod';

import { SCALE_NAMES } from './scales';

export const STANDARD_PITCH_HZ = 440;

function defineRange(min: number, max: number, defaultValue: number): z.ZodDefault<z.ZodNumber> {
  return z.number().min(min).max(max).default(defaultValue);
}

export const tuneSettingsSchema = z.object({
  key: z.int().min(0).max(11).default(0),
  scale: z.enum(SCALE_NAMES).default('chromatic'),
  /** True once the singer has chosen or confirmed the key. */
  isKeyConfirmed: z.boolean().default(false),
  referenceHz: defineRange(415, 466, STANDARD_PITCH_HZ),
  /** Replaces `referenceHz` with the take's own tuning. */
  matchVoice: z.boolean().default(false),
  retuneSpeedMs: defineRange(0, 400, 20),
  correctionAmount: defineRange(0, 100, 100),
  humanize: defineRange(0, 100, 100),
  preserveVibrato: z.boolean().default(false),
  expert: z.boolean().default(false),
  formantPreserve: z.boolean().default(true),
  offKeyMode: z.enum(['nearest', 'scale', 'ignore']).default('scale'),
  expressiveToleranceCents: defineRange(0, 100, 0),
});

export const mixSettingsSchema = z.object({
  compRatio: z.literal([4, 8, 12, 20]).default(4),
  compThresholdDb: defineRange(-40, 0, -18),
  attackMs: defineRange(0.1, 10, 3),
  releaseMs: defineRange(50, 1000, 200),
  compMix: defineRange(0, 100, 0),
  compOutputDb: defineRange(-12, 12, 0),
  reverbType: z.enum(['plate', 'hall']).default('plate'),
  decaySec: defineRange(0.3, 8, 1.6),
  damping: defineRange(0, 100, 50),
  reverbMix: defineRange(0, 100, 0),
  limiterCeilingDb: defineRange(-3, 0, -1),
});

export const noteEditSchema = z.discriminatedUnion('override', [
  z.object({ override: z.literal('bypass') }),
  z.object({ override: z.literal('force'), forcedMidi: z.int().min(0).max(127) }),
]);

/** Everything that the singer edits. */
export const settingsSchema = z.object({
  tune: tuneSettingsSchema,
  mix: mixSettingsSchema,
  /** By note id. A note without an entry is on Auto. */
  noteEdits: z.record(z.string().regex(/^\d+$/), noteEditSchema),
});

export type TuneSettings = z.infer<typeof tuneSettingsSchema>;
export type MixSettings = z.infer<typeof mixSettingsSchema>;
export type NoteEdit = z.infer<typeof noteEditSchema>;
export type Settings = z.infer<typeof settingsSchema>;
