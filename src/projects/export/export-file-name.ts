import sanitizeFilename from 'sanitize-filename';

import type { ExportFormat } from '../../audio/audio-engine';
import { strings } from '../../i18n';

/** At four UTF-8 bytes each, this leaves room for the suffix in a file name of 255 bytes. */
const MAX_STEM_CODE_POINTS = 56;

/** These can make a file name display with a false extension. Right-to-left script needs none. */
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** It has no UTF-8 form, so `encodeURI` throws on it. */
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

/** A file name cannot contain the colon of "6:15 PM", and a space would not read as a time. */
const TIME_COLON = /(\d):(?=\d)/g;

/** A leading dot would hide the file. */
const LEADING_DOTS_AND_SPACES = /^[. ]+/;

export function createExportFileName(projectName: string, format: ExportFormat): string {
  const shortName = Array.from(projectName.replace(BIDI_CONTROLS, ''))
    .filter(codePoint => !LONE_SURROGATE.test(codePoint))
    .slice(0, MAX_STEM_CODE_POINTS)
    .join('');
  const stem = sanitizeFilename(shortName.replace(TIME_COLON, '$1.'), { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS_AND_SPACES, '')
    .trim();
  return `${strings.exportSheet.formatFileStem(stem || strings.common.appName)}.${format}`;
}
