import * as z from 'zod';

import { strings } from '../../i18n';
import { createTimestamp, projectSchema } from '../project';

const descriptionSchema = projectSchema.pick({
  name: true,
  kind: true,
  durationSec: true,
  updatedAt: true,
});

export const indexEntrySchema = z.object({
  ...descriptionSchema.shape,
  ...projectSchema.pick({ id: true, thumbnailPath: true, waveformPeaks: true }).shape,
  status: z.enum([...projectSchema.shape.status.options, 'newer-format']),
});

export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Keeps a project in the list although nothing is known about it. */
export function createUnreadableEntry(id: string): IndexEntry {
  return {
    id,
    name: strings.projects.recoveredName,
    kind: 'audio',
    durationSec: 0,
    updatedAt: createTimestamp(),
    status: 'failed',
    waveformPeaks: [],
  };
}

/** Uses the name, kind, duration and date in `projectJson` if the later format still has them. */
export function createNewerFormatEntry(id: string, projectJson: unknown): IndexEntry {
  return {
    ...createUnreadableEntry(id),
    ...descriptionSchema.partial().safeParse(projectJson).data,
    status: 'newer-format',
  };
}

export function failUnfinishedAnalysis<Entry extends IndexEntry>(entry: Entry): Entry {
  return entry.status === 'analyzing' ? { ...entry, status: 'failed' } : entry;
}
