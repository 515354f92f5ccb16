import type { DetectedNote, TimeRange } from '../../../../native/audio-module';

/** Binary search for the length of the leading run of `notes` for which `isBefore` holds. */
function countLeadingNotes(
  notes: DetectedNote[],
  isBefore: (note: DetectedNote) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = notes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(notes[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** The notes that overlap the range. */
export function findNotesInRange(
  notes: DetectedNote[],
  { startSec, endSec }: TimeRange,
): DetectedNote[] {
  return notes.slice(
    countLeadingNotes(notes, note => note.endSec <= startSec),
    countLeadingNotes(notes, note => note.startSec < endSec),
  );
}

/** 0 if `timeSec` is inside the range. */
export function getDistanceSec({ startSec, endSec }: TimeRange, timeSec: number): number {
  return Math.max(startSec - timeSec, timeSec - endSec, 0);
}

/** `notes` must not be empty. */
export function findNearestNote(notes: DetectedNote[], timeSec: number): DetectedNote {
  const endedCount = countLeadingNotes(notes, note => note.endSec <= timeSec);
  const previous = notes[Math.max(endedCount - 1, 0)];
  const next = notes[Math.min(endedCount, notes.length - 1)];
  return getDistanceSec(previous, timeSec) < getDistanceSec(next, timeSec) ? previous : next;
}
