import { minBy } from 'es-toolkit/array/minBy';

import type { DetectedNote } from '../../native/audio-module';
import type { GraphScale } from '../editor/components/pitch-graph/graph-geometry';
import { findNotesInRange, getDistanceSec } from '../editor/components/pitch-graph/note-search';

/** In points from a note's center line: half of a touch target. */
const TOUCH_RADIUS = 22;

export interface GraphPoint {
  timeSec: number;
  midi: number;
}

/** The note nearest to `point`, if it is within reach at `scale`. */
export function findTouchedNote(
  notes: DetectedNote[],
  getMidi: (noteId: number) => number,
  { timeSec, midi }: GraphPoint,
  { pointsPerSec, pointsPerSemitone }: GraphScale,
): DetectedNote | undefined {
  const radiusSec = TOUCH_RADIUS / pointsPerSec;
  const radiusSemitones = Math.max(TOUCH_RADIUS / pointsPerSemitone, 0.5);
  const candidates = findNotesInRange(notes, {
    startSec: timeSec - radiusSec,
    endSec: timeSec + radiusSec,
  }).filter(note => Math.abs(getMidi(note.id) - midi) <= radiusSemitones);
  return minBy(candidates, note =>
    Math.hypot(
      getDistanceSec(note, timeSec) * pointsPerSec,
      Math.max(Math.abs(getMidi(note.id) - midi) - 0.5, 0) * pointsPerSemitone,
    ),
  );
}
