import { spellNote } from '../../../../audio/note-names';
import { getScalePitchClasses, type MusicalKey } from '../../../../audio/scales';
import type { Settings } from '../../../../audio/settings';
import { strings } from '../../../../i18n';
import { joinDetails } from '../../../../i18n/format';
import { getSliderSpec } from '../../components/slider/slider-specs';

/** The longest Retune Speed that each description covers. */
const MAX_RETUNE_SPEEDS_MS = { snap: 0, tight: 14, natural: 60 };

/** The window at a Correction Amount just below 100 %. */
const MAX_CORRECTION_WINDOW_CENTS = 50;

const FULL_HUMANIZE = getSliderSpec('humanize').max;

export function describeRetuneSpeed(retuneSpeedMs: number): string {
  const hints = strings.tune.retuneHints;
  if (retuneSpeedMs <= MAX_RETUNE_SPEEDS_MS.snap) {
    return hints.snap;
  }
  if (retuneSpeedMs <= MAX_RETUNE_SPEEDS_MS.tight) {
    return hints.tight;
  }
  return retuneSpeedMs <= MAX_RETUNE_SPEEDS_MS.natural ? hints.natural : hints.slow;
}

export function describeCorrectionAmount(percent: number): string {
  const windowCents = Math.floor((percent * MAX_CORRECTION_WINDOW_CENTS) / 100);
  return percent === 100 ? strings.tune.everyNote : strings.tune.formatWindow(windowCents);
}

/** "A  B  C  D  E  F  G". */
export function listScaleNotes(musicalKey: MusicalKey): string {
  return getScalePitchClasses(musicalKey)
    .map(pitchClass => spellNote(pitchClass, musicalKey).name)
    .join('  ');
}

/** Names the Expert settings that differ from their defaults. Empty if none does. */
export function summarizeExpertSettings({ tune, noteEdits }: Settings): string {
  const { summary, offKeyModes } = strings.tune;
  const { formantPreserve, offKeyMode, expressiveToleranceCents, humanize } = tune;
  const editCount = Object.keys(noteEdits).length;
  const details = [
    editCount > 0 && summary.formatEditCount(editCount),
    !formantPreserve && summary.formantsOff,
    offKeyMode !== 'scale' && offKeyModes[offKeyMode],
    expressiveToleranceCents > 0 && summary.formatTolerance(expressiveToleranceCents),
    humanize > 0 && humanize < FULL_HUMANIZE && summary.formatHumanize(humanize),
  ];
  return joinDetails(...details.filter(detail => detail !== false));
}
