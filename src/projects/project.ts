import * as z from 'zod';

export const MAX_NAME_LENGTH = 80;

export const projectNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** Paths are relative to the project's directory. */
export const projectSchema = z.object({
  id: z.uuid(),
  name: projectNameSchema,
  kind: z.enum(['audio', 'video']),
  sourcePath: z.string(),
  sourceBytes: z.int(),
  durationSec: z.number(),
  /** The processing rate. */
  sampleRate: z.int(),
  /** Brings a very quiet or very loud source to a working level. */
  inputGainDb: z.number(),
  /** Display width over height of a video. */
  aspectRatio: z.number().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  status: z.enum(['analyzing', 'ready', 'failed']),
  thumbnailPath: z.string().optional(),
  analysisPath: z.string(),
});

export type Project = z.infer<typeof projectSchema>;
