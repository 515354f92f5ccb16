import type { NoteEdit } from '../../../../audio/settings';
import type { NoteTarget } from '../../../../native/audio-module';
import { useNoteTarget, useSettings } from '../../editor-context';

/** The lane of a note's block. A forced note moves at once, before the engine reports its target. */
export function getNoteMidi({ targetMidi }: NoteTarget, edit: NoteEdit | undefined): number {
  return edit?.override === 'force' ? edit.forcedMidi : targetMidi;
}

export function useNoteMidi(noteId: number): number {
  const target = useNoteTarget(noteId);
  return useSettings(({ noteEdits }) => getNoteMidi(target, noteEdits[noteId]));
}
