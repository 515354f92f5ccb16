import * as z from 'zod';

const exportRecordSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  /** Relative to the project's exports directory. The record outlives the file. */
  path: z.string(),
  format: z.enum(['mp4', 'm4a', 'wav']),
  createdAt: z.iso.datetime(),
});

/** Oldest record first. */
export const exportLogSchema = z.object({ records: z.array(exportRecordSchema) });

export type ExportRecord = z.infer<typeof exportRecordSchema>;
export type ExportLog = z.infer<typeof exportLogSchema>;
