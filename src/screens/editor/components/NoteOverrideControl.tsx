import type { ReactElement } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { strings } from '../../../i18n';
import { useNoteTargetStore, useSession, useSettings } from '../editor-context';

const OVERRIDES = ['auto', 'bypass', 'force'] as const;

interface NoteOverrideControlProps {
  noteId: number;
  /** Called whenever Force is pressed, after the note is forced to its current target. */
  onForce?(): void;
}

export function NoteOverrideControl({ noteId, onForce }: NoteOverrideControlProps): ReactElement {
  const { setNoteEdit } = useSession();
  const targetStore = useNoteTargetStore();
  const edit = useSettings(({ noteEdits }) => noteEdits[noteId]);

  function selectOverride(override: (typeof OVERRIDES)[number]): void {
    if (override === 'force') {
      const { targetMidi } = targetStore.getState()[noteId];
      setNoteEdit(noteId, edit?.override === 'force' ? edit : { override, forcedMidi: targetMidi });
      onForce?.();
    } else {
      setNoteEdit(noteId, override === 'bypass' ? { override } : undefined);
    }
  }

  return (
    <SegmentedControl
      label={strings.editor.formatNoteLabel(noteId + 1)}
      values={OVERRIDES}
      selectedValue={edit?.override ?? 'auto'}
      getLabel={override => strings.editor.overrides[override]}
      onSelect={selectOverride}
    />
  );
}
