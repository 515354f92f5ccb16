import { createDefaultSettings } from '../../../src/audio/default-settings';
import { settingsSchema, type Settings } from '../../../src/audio/settings';
import type { AnalysisResult } from '../../../src/native/audio-module';

import type { SettingOverrides } from './parse-arguments';

/** Applies `overrides` to the app's defaults. Throws if a value is invalid or names no note. */
export function resolveSettings(analysis: AnalysisResult, overrides: SettingOverrides): Settings {
  const noteIds = analysis.notes.map(note => String(note.id));
  const unknownId = Object.keys(overrides.noteEdits).find(id => !noteIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(`unknown note id "${unknownId}": the input has ${noteIds.length} notes`);
  }

  const defaults = createDefaultSettings(analysis);
  const result = settingsSchema.safeParse({
    tune: { ...defaults.tune, ...overrides.tune },
    mix: { ...defaults.mix, ...overrides.mix },
    noteEdits: overrides.noteEdits,
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${issue.path.join('.')}: ${issue.message}`);
  }
  return result.data;
}
