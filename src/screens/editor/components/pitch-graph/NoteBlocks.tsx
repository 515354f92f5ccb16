import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DetectedNote, TimeRange } from '../../../../native/audio-module';
import { useNoteTarget, useSession, useSettings } from '../../editor-context';
import { getNoteFrame, type GraphScale } from './graph-geometry';
import { getNoteMidi } from './note-pitch';
import { findNotesInRange } from './note-search';

interface NoteBlocksProps extends TimeRange {
  scale: GraphScale;
}

export const NoteBlocks = memo(({ scale, ...timeRange }: NoteBlocksProps): ReactElement[] => {
  const { notes } = useSession().analysis;
  return findNotesInRange(notes, timeRange).map(note => (
    <NoteBlock key={note.id} note={note} scale={scale} />
  ));
});

interface NoteBlockProps {
  note: DetectedNote;
  scale: GraphScale;
}

/** Blue if the note is tuned and gray if it is left as sung, with a border if it is forced. */
const NoteBlock = memo(({ note, scale }: NoteBlockProps): ReactElement => {
  const target = useNoteTarget(note.id);
  const edit = useSettings(({ noteEdits }) => noteEdits[note.id]);
  const pulledClass =
    edit?.override === 'force' ? 'border border-tuned bg-tuned/40' : 'bg-tuned/25';
  return (
    <View
      testID={`note-block-${note.id}`}
      className={`absolute rounded ${target.isPulled ? pulledClass : 'bg-muted/30'}`}
      style={getNoteFrame(note, getNoteMidi(target, edit), scale)}
    />
  );
});
