import { sortBy } from 'es-toolkit/array/sortBy';

import type { DetectedNote, NoteTarget } from '../../../../native/audio-module';
import { findNearestNote, findNotesInRange, getDistanceSec } from './note-search';

/** Notes this near the playhead are kept in view, as far as they fit. */
const CONTEXT_SEC = 2;

/** From a note's center to the graph's edge: half a lane, and room for vibrato. */
const EDGE_MARGIN_SEMITONES = 1;

interface VoiceView {
  positionSec: number;
  visibleSemitones: number;
  /** Kept if it already shows the voice, so that the graph moves only when it must. */
  centerMidi?: number;
}

/** The nearest center that puts the graph's bottom edge between two lanes, so that it cuts no label. */
function alignToLanes(centerMidi: number, visibleSemitones: number): number {
  const bottomLaneOffset = (visibleSemitones - 1) / 2;
  return Math.round(centerMidi - bottomLaneOffset) + bottomLaneOffset;
}

/** The pitch to center the graph on. `notes` must not be empty. */
export function findVoiceCenter(
  notes: DetectedNote[],
  targets: NoteTarget[],
  { positionSec, visibleSemitones, centerMidi }: VoiceView,
): number {
  const usableSemitones = visibleSemitones - 2 * EDGE_MARGIN_SEMITONES;
  const nearbyNotes = findNotesInRange(notes, {
    startSec: positionSec - CONTEXT_SEC,
    endSec: positionSec + CONTEXT_SEC,
  });

  let lowMidi = targets[findNearestNote(notes, positionSec).id].targetMidi;
  let highMidi = lowMidi;
  for (const { id } of sortBy(nearbyNotes, [note => getDistanceSec(note, positionSec)])) {
    const { targetMidi } = targets[id];
    if (Math.max(highMidi, targetMidi) - Math.min(lowMidi, targetMidi) > usableSemitones) {
      break;
    }
    lowMidi = Math.min(lowMidi, targetMidi);
    highMidi = Math.max(highMidi, targetMidi);
  }

  const isVoiceVisible =
    centerMidi !== undefined &&
    Math.max(highMidi - centerMidi, centerMidi - lowMidi) <= usableSemitones / 2;
  return alignToLanes(isVoiceVisible ? centerMidi : (lowMidi + highMidi) / 2, visibleSemitones);
}
