import { clamp } from 'es-toolkit/math/clamp';

import { mixSettingsSchema, tuneSettingsSchema, type MixSettings } from './settings';

/** A Tune preset sets how notes are corrected, and never which pitch they are corrected to. */
const NATURAL_TUNE = tuneSettingsSchema
  .pick({
    retuneSpeedMs: true,
    correctionAmount: true,
    humanize: true,
    preserveVibrato: true,
    expressiveToleranceCents: true,
  })
  .parse({});

export const TUNE_PRESETS = {
  subtle: {
    ...NATURAL_TUNE,
    retuneSpeedMs: 70,
    preserveVibrato: true,
    expressiveToleranceCents: 20,
  },
  natural: NATURAL_TUNE,
  pop: { ...NATURAL_TUNE, retuneSpeedMs: 10, humanize: 0 },
  hardSnap: { ...NATURAL_TUNE, retuneSpeedMs: 0, humanize: 0 },
};

export type MixPresetName = 'dry' | 'studio' | 'upfront' | 'concertHall';

type MixPreset = Omit<MixSettings, 'limiterCeilingDb'>;

/** The vocal level for which the Mix presets below are written. */
const REFERENCE_LEVEL_DB = -18;

const DRY_MIX: MixPreset = mixSettingsSchema.omit({ limiterCeilingDb: true }).parse({});

export const STUDIO_MIX: MixPreset = {
  compRatio: 4,
  compThresholdDb: -19,
  attackMs: 3,
  releaseMs: 200,
  compMix: 70,
  compOutputDb: 2,
  reverbType: 'plate',
  decaySec: 1.6,
  damping: 50,
  reverbMix: 15,
};

const UPFRONT_MIX: MixPreset = {
  compRatio: 8,
  compThresholdDb: -23,
  attackMs: 1,
  releaseMs: 100,
  compMix: 100,
  compOutputDb: 4,
  reverbType: 'plate',
  decaySec: 0.8,
  damping: 60,
  reverbMix: 7,
};

const CONCERT_HALL_MIX: MixPreset = {
  compRatio: 4,
  compThresholdDb: -18,
  attackMs: 6,
  releaseMs: 350,
  compMix: 50,
  compOutputDb: 1,
  reverbType: 'hall',
  decaySec: 2.8,
  damping: 45,
  reverbMix: 30,
};

function limitToRange(name: 'compThresholdDb' | 'compOutputDb', valueDb: number): number {
  const { minValue, maxValue } = mixSettingsSchema.shape[name].unwrap();
  return clamp(valueDb, Number(minValue), Number(maxValue));
}

/** Keeps the preset's gain reduction and output level for a take at `levelDb`. */
function adaptToLevel(preset: MixPreset, levelDb: number): MixPreset {
  const offsetDb = Math.round(levelDb - REFERENCE_LEVEL_DB);
  // Makeup gain follows the threshold, which already cancels this part of the offset.
  const cancelledFraction = (preset.compMix / 100) * (1 - 1 / preset.compRatio);
  const remainingOffsetDb = Math.round(offsetDb * (1 - cancelledFraction));
  return {
    ...preset,
    compThresholdDb: limitToRange('compThresholdDb', preset.compThresholdDb + offsetDb),
    compOutputDb: limitToRange('compOutputDb', preset.compOutputDb - remainingOffsetDb),
  };
}

/** `levelDb` is the RMS level of the singing after the input gain. */
export function createMixPresets(levelDb: number): Record<MixPresetName, MixPreset> {
  return {
    dry: DRY_MIX,
    studio: adaptToLevel(STUDIO_MIX, levelDb),
    upfront: adaptToLevel(UPFRONT_MIX, levelDb),
    concertHall: adaptToLevel(CONCERT_HALL_MIX, levelDb),
  };
}

/** The preset whose values all equal those in `settings`, if there is one. */
export function findPresetName<Name extends string>(
  presets: Record<Name, object>,
  settings: Record<string, unknown>,
): Name | undefined {
  const names = Object.keys(presets) as Name[];
  return names.find(name =>
    Object.entries(presets[name]).every(([field, value]) => settings[field] === value),
  );
}
