import * as z from 'zod';

import { noteEditSchema, settingsSchema, type Settings } from '../../audio/settings';
import type { DetectedNote, TimeRange } from '../../native/audio-module';

/** Another analysis can number the notes differently, so a stored edit names its note by time. */
export const storedSettingsSchema = settingsSchema.extend({
  noteEdits: z.array(z.object({ startSec: z.number(), endSec: z.number(), edit: noteEditSchema })),
});

export type StoredSettings = z.infer<typeof storedSettingsSchema>;

function getRangeKey({ startSec, endSec }: TimeRange): string {
  return `${startSec.toFixed(3)}-${endSec.toFixed(3)}`;
}

export function serializeSettings(settings: Settings, notes: DetectedNote[]): StoredSettings {
  const noteEdits = Object.entries(settings.noteEdits).map(([noteId, edit]) => {
    const { startSec, endSec } = notes[Number(noteId)];
    return { startSec, endSec, edit };
  });
  return { ...settings, noteEdits };
}

/** Drops each edit whose note is not among `notes`. */
export function deserializeSettings(stored: StoredSettings, notes: DetectedNote[]): Settings {
  const noteIds = new Map(notes.map(note => [getRangeKey(note), note.id]));
  const entries = stored.noteEdits.flatMap(storedEdit => {
    const noteId = noteIds.get(getRangeKey(storedEdit));
    return noteId === undefined ? [] : [[noteId, storedEdit.edit] as const];
  });
  return { ...stored, noteEdits: Object.fromEntries(entries) };
}
