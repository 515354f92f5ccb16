import * as z from 'zod';

import { ANALYSIS_FILE } from './storage/layout';

export const MAX_NAME_LENGTH = 80;

export const projectNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** A plain file name, so that a damaged value cannot refer to a file outside the project. */
const relativePathSchema = z.string().regex(/^\w[\w.-]*$/);

/** Paths are relative to the project's directory. */
export const projectSchema = z.object({
  id: z.uuid(),
  name: projectNameSchema,
  kind: z.enum(['audio', 'video']),
  sourcePath: relativePathSchema,
  sourceBytes: z.int(),
  durationSec: z.number(),
  /** The processing rate; 0 until the project is analyzed. */
  sampleRate: z.int(),
  /** Brings a very quiet or very loud source to a working level. */
  inputGainDb: z.number(),
  /** Display width over height of a video. */
  aspectRatio: z.number().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  status: z.enum(['analyzing', 'ready', 'failed']),
  thumbnailPath: relativePathSchema.optional(),
  analysisPath: relativePathSchema,
  /** For the project's row in the list; empty until the project is analyzed. */
  waveformPeaks: z.array(z.number()),
});

export type Project = z.infer<typeof projectSchema>;

type NewProjectFields = Pick<
  Project,
  'id' | 'name' | 'kind' | 'sourcePath' | 'sourceBytes' | 'durationSec' | 'aspectRatio'
>;

export function createTimestamp(): string {
  return new Date().toISOString();
}

export function createUnanalyzedProject(fields: NewProjectFields): Project {
  const createdAt = createTimestamp();
  return {
    ...fields,
    sampleRate: 0,
    inputGainDb: 0,
    createdAt,
    updatedAt: createdAt,
    status: 'analyzing',
    analysisPath: ANALYSIS_FILE,
    waveformPeaks: [],
  };
}
