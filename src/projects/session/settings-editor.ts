import { omit } from 'es-toolkit/object/omit';

import { mixSettingsSchema, noteEditSchema, tuneSettingsSchema } from '../../audio/settings';
import type { ProjectSession } from '../services';
import type { SettingsHistory } from './settings-history';

type SettingsEditor = Pick<
  ProjectSession,
  | 'updateTune'
  | 'updateMix'
  | 'setNoteEdit'
  | 'resetNoteEdits'
  | 'beginUndoGroup'
  | 'endUndoGroup'
  | 'undo'
  | 'redo'
>;

/** An invalid value throws and changes nothing, because it would make the stored file invalid. */
export function createSettingsEditor(history: SettingsHistory, noteCount: number): SettingsEditor {
  const { getSettings } = history;

  return {
    updateTune(changes) {
      const tune = tuneSettingsSchema.parse({ ...getSettings().tune, ...changes });
      history.applyChanges({ tune });
    },
    updateMix(changes) {
      const mix = mixSettingsSchema.parse({ ...getSettings().mix, ...changes });
      history.applyChanges({ mix });
    },
    setNoteEdit(noteId, edit) {
      if (!Number.isInteger(noteId) || noteId < 0 || noteId >= noteCount) {
        throw new RangeError(`noteId ${noteId} is not an index below noteCount ${noteCount}`);
      }
      const { noteEdits } = getSettings();
      history.applyChanges({
        noteEdits: edit
          ? { ...noteEdits, [noteId]: noteEditSchema.parse(edit) }
          : omit(noteEdits, [String(noteId)]),
      });
    },
    resetNoteEdits: () => history.applyChanges({ noteEdits: {} }),
    beginUndoGroup: history.beginGroup,
    endUndoGroup: history.endGroup,
    undo: history.undo,
    redo: history.redo,
  };
}
