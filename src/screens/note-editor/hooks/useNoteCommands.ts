import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { useDevice } from '../../../context/app-context';
import type { ReadonlyStore } from '../../../projects/services';
import { getNoteMidi } from '../../editor/components/pitch-graph/note-pitch';
import { findNearestNote } from '../../editor/components/pitch-graph/note-search';
import { useNoteTargetStore, usePlayback, useSession } from '../../editor/editor-context';
import { getForceRange } from '../../editor/force-range';
import { useUndoGroup } from '../../editor/hooks/useUndoGroup';
import type { GraphPoint } from '../note-touch';
import type { MovableViewport } from './useViewport';

/** One undo step, or none if the note ends where it began. */
interface NoteDrag {
  /** `semitoneOffset` is measured from the note's pitch before the drag. */
  moveNote(semitoneOffset: number): void;
  releaseNote(): void;
}

export interface NoteCommands {
  /** The selected note's id. While the viewport follows the playhead, so does the selection. */
  selection: ReadonlyStore<number>;
  getMidi(noteId: number): number;
  getCenter(noteId: number): GraphPoint;
  /** Selects the note and plays it once. */
  playNote(noteId: number): void;
  /** Like `playNote`, and scrolls the note into view. */
  revealNote(noteId: number): void;
  forceNote(noteId: number, forcedMidi: number): void;
  startNoteDrag(noteId: number): NoteDrag;
}

export function useNoteCommands({
  isFollowing,
  stopFollowing,
  revealPoint,
}: MovableViewport): NoteCommands {
  const { haptics } = useDevice();
  const session = useSession();
  const { notes } = session.analysis;
  const { store: playbackStore, playRange } = usePlayback();
  const { beginUndoGroup, endUndoGroup } = useUndoGroup();
  const targetStore = useNoteTargetStore();
  const [selection] = useState(() =>
    createStore(() => findNearestNote(notes, playbackStore.getState().readout.positionSec).id),
  );

  useEffect(() => {
    if (isFollowing) {
      return playbackStore.subscribe(({ readout }) =>
        selection.setState(findNearestNote(notes, readout.positionSec).id),
      );
    }
  }, [isFollowing, notes, playbackStore, selection]);

  function getMidi(noteId: number): number {
    return getNoteMidi(
      targetStore.getState()[noteId],
      session.store.getState().settings.noteEdits[noteId],
    );
  }

  function getCenter(noteId: number): GraphPoint {
    const { startSec, endSec } = notes[noteId];
    return { timeSec: (startSec + endSec) / 2, midi: getMidi(noteId) };
  }

  function playNote(noteId: number): void {
    const { startSec, endSec } = notes[noteId];
    stopFollowing();
    selection.setState(noteId);
    playRange({ startSec, endSec });
  }

  function revealNote(noteId: number): void {
    playNote(noteId);
    revealPoint(getCenter(noteId));
  }

  function forceNote(noteId: number, forcedMidi: number): void {
    session.setNoteEdit(noteId, { override: 'force', forcedMidi });
    haptics.playTick();
    revealNote(noteId);
  }

  function startNoteDrag(noteId: number): NoteDrag {
    const startEdit = session.store.getState().settings.noteEdits[noteId];
    const startMidi = getMidi(noteId);
    const { minMidi, maxMidi } = getForceRange(targetStore.getState()[noteId]);
    let forcedMidi = startMidi;
    selection.setState(noteId);
    beginUndoGroup();

    return {
      moveNote(semitoneOffset) {
        const midi = clamp(startMidi + Math.round(semitoneOffset), minMidi, maxMidi);
        if (midi !== forcedMidi) {
          forcedMidi = midi;
          session.setNoteEdit(
            noteId,
            midi === startMidi ? startEdit : { override: 'force', forcedMidi },
          );
          haptics.playTick();
        }
      },
      releaseNote() {
        endUndoGroup();
        playNote(noteId);
      },
    };
  }

  return { selection, getMidi, getCenter, playNote, revealNote, forceNote, startNoteDrag };
}
