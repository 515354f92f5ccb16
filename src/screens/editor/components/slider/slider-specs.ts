import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import { mixSettingsSchema, tuneSettingsSchema } from '../../../../audio/settings';

export type SliderUnit = 'ms' | 'sec' | 'percent' | 'db' | 'cents' | 'hz';

const SLIDER_STEPS = {
  referenceHz: { unit: 'hz', step: 1 },
  retuneSpeedMs: { unit: 'ms', step: 1 },
  correctionAmount: { unit: 'percent', step: 1 },
  humanize: { unit: 'percent', step: 1 },
  expressiveToleranceCents: { unit: 'cents', step: 1 },
  compThresholdDb: { unit: 'db', step: 0.5 },
  compOutputDb: { unit: 'db', step: 0.5 },
  attackMs: { unit: 'ms', step: 0.1 },
  releaseMs: { unit: 'ms', step: 5 },
  compMix: { unit: 'percent', step: 1 },
  decaySec: { unit: 'sec', step: 0.1 },
  damping: { unit: 'percent', step: 1 },
  reverbMix: { unit: 'percent', step: 1 },
  limiterCeilingDb: { unit: 'db', step: 0.1 },
} satisfies Record<string, { unit: SliderUnit; step: number }>;

const SCHEMAS = { ...tuneSettingsSchema.shape, ...mixSettingsSchema.shape };

/** The ear tells short times apart best, so the first quarter of the range takes half the track. */
const TIME_EXPONENT = 2;

/** Of the track, for one screen-reader or keyboard step. */
const INCREMENT_FRACTION = 0.05;

/** A numeric field of TuneSettings or MixSettings. */
export type SliderName = keyof typeof SLIDER_STEPS;

export interface SliderSpec {
  unit: SliderUnit;
  /** The resolution of a drag. */
  step: number;
  min: number;
  max: number;
  defaultValue: number;
  /** 1 for a linear scale. */
  exponent: number;
}

export function getSliderSpec(name: SliderName): SliderSpec {
  const { unit, step } = SLIDER_STEPS[name];
  const { minValue, maxValue } = SCHEMAS[name].unwrap();
  return {
    unit,
    step,
    min: Number(minValue),
    max: Number(maxValue),
    defaultValue: SCHEMAS[name].parse(undefined),
    exponent: unit === 'ms' || unit === 'sec' ? TIME_EXPONENT : 1,
  };
}

/** The position on the track, from 0 to 1. */
export function convertValueToFraction({ min, max, exponent }: SliderSpec, value: number): number {
  return ((value - min) / (max - min)) ** (1 / exponent);
}

/** `fraction` is clamped to the track, and the result is a multiple of the step. */
export function convertFractionToValue(spec: SliderSpec, fraction: number): number {
  const { min, max, step, exponent } = spec;
  const value = min + (max - min) * clamp(fraction, 0, 1) ** exponent;
  return roundSliderValue(Math.round(value / step) * step);
}

/** To the precision that a slider shows. */
export function roundSliderValue(value: number): number {
  // Adding 0 turns -0 into 0.
  return round(value, 1) + 0;
}

/** `direction` is 1 or -1. The value changes by at least one step, unless the range ends. */
export function incrementValue(spec: SliderSpec, value: number, direction: number): number {
  const fraction = convertValueToFraction(spec, value) + direction * INCREMENT_FRACTION;
  const distance = Math.max(spec.step, Math.abs(convertFractionToValue(spec, fraction) - value));
  return clamp(roundSliderValue(value + direction * distance), spec.min, spec.max);
}
