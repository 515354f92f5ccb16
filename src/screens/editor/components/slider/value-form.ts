import * as z from 'zod';

import { strings } from '../../../../i18n';
import { roundSliderValue, type SliderSpec } from './slider-specs';
import { formatSliderValue } from './slider-values';

const DECIMAL_PATTERN = /^[+\-−]?(\d+[.,]?\d*|[.,]\d+)$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace('−', '-'));
}

export function formatRange({ min, max, unit }: SliderSpec): string {
  return strings.controls.formatRange(formatSliderValue(min, unit), formatSliderValue(max, unit));
}

/** Accepts a decimal point or a decimal comma. */
export function createValueFormSchema(
  spec: SliderSpec,
): z.ZodType<{ value: number }, { value: string }> {
  const message = strings.controls.formatRangeError(formatRange(spec));
  return z.object({
    value: z
      .string()
      .trim()
      .regex(DECIMAL_PATTERN, message)
      .transform(parseDecimal)
      .pipe(z.number(message).min(spec.min, message).max(spec.max, message))
      .transform(roundSliderValue),
  });
}
