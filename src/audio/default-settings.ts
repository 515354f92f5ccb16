import type { AnalysisResult } from '../native/audio-module';
import { MIN_RELIABLE_CONFIDENCE } from './limits';
import { settingsSchema, type Settings } from './settings';

export function createDefaultSettings(analysis: AnalysisResult): Settings {
  return settingsSchema.parse({
    tune: {
      key: analysis.detectedKey,
      scale: analysis.detectedScale,
      // Snapping to a wrong scale would rewrite the melody.
      offKeyMode: analysis.confidence < MIN_RELIABLE_CONFIDENCE ? 'nearest' : 'scale',
    },
    mix: {},
    noteEdits: {},
  });
}
