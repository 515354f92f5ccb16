import { spellNote } from '../audio/note-names';
import type { MusicalKey } from '../audio/scales';
import { music } from './en/music';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** "+3", "0" or "−4.8", with a typographic minus and no trailing zeros. */
function formatSigned(value: number, fractionDigits: number): string {
  const rounded = Number(value.toFixed(fractionDigits));
  return rounded > 0 ? `+${rounded}` : String(rounded).replace('-', '−');
}

export function formatCents(cents: number): string {
  return `${formatSigned(cents, 0)}¢`;
}

export function formatDb(levelDb: number): string {
  return `${formatSigned(levelDb, 1)} dB`;
}

/** "1:48". Rounds down, like a clock. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** "1:48.3", because several notes can start in one second. */
export function formatNoteTime(timeSec: number): string {
  return `${formatDuration(timeSec)}.${Math.floor(timeSec * 10) % 10}`;
}

/** "0.4 MB", "64 MB" or "1.2 GB". */
export function formatBytes(byteCount: number): string {
  if (byteCount >= BYTES_PER_GIGABYTE) {
    return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  }
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes)} MB`;
}

/** "B♭3". */
export function formatNote(midi: number, musicalKey: MusicalKey): string {
  const { name, octave } = spellNote(midi, musicalKey);
  return `${name}${octave}`;
}

/** "A minor" or "Chromatic". */
export function formatKey(musicalKey: MusicalKey): string {
  return music.formatKey(spellNote(musicalKey.key, musicalKey).name, musicalKey.scale);
}

/** "Audio · 1:48 · Yesterday". */
export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}
