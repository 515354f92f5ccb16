import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';

import { getScalePitchClasses, SEMITONES_PER_OCTAVE } from '../../../../audio/scales';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatNote, formatNoteTime } from '../../../../i18n/format';
import { useMusicalKey, useNoteTarget, usePlayback, useSession } from '../../editor-context';
import { getForceRange, getSungMidi } from '../../force-range';
import { NoteGrid } from './NoteGrid';
import { PickerSheet } from './PickerSheet';

interface ForceSheetProps {
  noteId: number;
  onClose(): void;
}

export function ForceSheet({ noteId, onClose }: ForceSheetProps): ReactElement {
  const { analysis, setNoteEdit } = useSession();
  const { playRange } = usePlayback();
  const musicalKey = useMusicalKey();
  const target = useNoteTarget(noteId);
  const { startSec, endSec } = analysis.notes[noteId];
  const { minMidi, maxMidi } = getForceRange(target);
  const scalePitchClasses = getScalePitchClasses(musicalKey);
  const text = strings.tune.force;

  function playNote(): void {
    playRange({ startSec, endSec });
  }

  function forceNote(forcedMidi: number): void {
    setNoteEdit(noteId, { override: 'force', forcedMidi });
    playNote();
  }

  return (
    <PickerSheet title={text.title} onListen={playNote} onClose={onClose}>
      <Text color="muted">
        {text.formatMessage(formatNote(getSungMidi(target), musicalKey), formatNoteTime(startSec))}
      </Text>
      <NoteGrid
        label={text.title}
        pitches={range(minMidi, maxMidi + 1)}
        columnCount={5}
        selectedPitch={target.targetMidi}
        getLabel={midi => formatNote(midi, musicalKey)}
        isHighlighted={midi => scalePitchClasses.includes(midi % SEMITONES_PER_OCTAVE)}
        onSelect={forceNote}
      />
    </PickerSheet>
  );
}
