import type { DetectedNote, PitchReading, PlayerState } from '../../../native/audio-module';

/** A shorter gap between two notes is a consonant, not a rest. */
const MAX_CONSONANT_SEC = 0.2;

function centerReading(pitch: PitchReading): PitchReading {
  return { ...pitch, sungCents: pitch.sungCenterCents, tunedCents: pitch.tunedCenterCents };
}

/**
 * The engine's reading while a note plays. While playback is paused on a note, or passes a
 * consonant after it, that note's center. `previousPitch` is this function's previous result.
 */
export function getDisplayedPitch(
  { isPlaying, positionSec, pitch }: PlayerState,
  previousPitch: PitchReading | undefined,
  notes: DetectedNote[],
): PitchReading | undefined {
  if (pitch) {
    return isPlaying ? pitch : centerReading(pitch);
  }
  if (!isPlaying || !previousPitch) {
    return undefined;
  }
  const gapSec = Math.abs(positionSec - notes[previousPitch.noteId].endSec);
  return gapSec < MAX_CONSONANT_SEC ? centerReading(previousPitch) : undefined;
}
