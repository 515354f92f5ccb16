import { MIN_RELIABLE_CONFIDENCE } from '../../../../audio/limits';
import type { MusicalKey } from '../../../../audio/scales';
import type { TuneSettings } from '../../../../audio/settings';
import type { ProjectSession } from '../../../../projects/services';

export function needsKeyCheck(tune: TuneSettings, confidence: number): boolean {
  return confidence < MIN_RELIABLE_CONFIDENCE && !tune.isKeyConfirmed;
}

/** The chromatic scale has the same notes on every tonic. */
export function isSameKey(first: MusicalKey, second: MusicalKey): boolean {
  return first.scale === second.scale && (first.scale === 'chromatic' || first.key === second.key);
}

/**
 * Confirms the key, with any `changes`. A take with an uncertain key snaps to the nearest semitone
 * until then, and to the scale afterwards.
 */
export function confirmKey(session: ProjectSession, changes: Partial<MusicalKey> = {}): void {
  const { tune } = session.store.getState().settings;
  const isProvisionalMode =
    tune.offKeyMode === 'nearest' && needsKeyCheck(tune, session.analysis.confidence);
  session.updateTune({
    ...changes,
    isKeyConfirmed: true,
    offKeyMode: isProvisionalMode ? 'scale' : tune.offKeyMode,
  });
}
