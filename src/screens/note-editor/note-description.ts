import { CENTS_PER_SEMITONE, type MusicalKey } from '../../audio/scales';
import { strings } from '../../i18n';
import { formatNote } from '../../i18n/format';
import type { NoteTarget } from '../../native/audio-module';
import { getSungMidi } from '../editor/force-range';

/** "sung 28¢ flat", or "sung D4, 28¢ flat" if the note was sung nearer to another pitch than `midi`. */
export function describeSungPitch(
  target: NoteTarget,
  midi: number,
  musicalKey: MusicalKey,
): string {
  const { formatDeviation, formatSung, formatSungAs } = strings.noteEditor;
  const sungMidi = getSungMidi(target);
  const cents = target.deviationCents - (sungMidi - target.targetMidi) * CENTS_PER_SEMITONE;
  const deviation = formatDeviation(Math.round(cents));
  return sungMidi === midi
    ? formatSung(deviation)
    : formatSungAs(formatNote(sungMidi, musicalKey), deviation);
}
