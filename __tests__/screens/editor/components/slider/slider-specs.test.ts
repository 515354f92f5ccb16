import {
  convertFractionToValue,
  getSliderSpec,
  incrementValue,
} from '../../../../../src/screens/editor/components/slider/slider-specs';
import { createValueFormSchema } from '../../../../../src/screens/editor/components/slider/value-form';

const RETUNE_SPEED = getSliderSpec('retuneSpeedMs');
const OUTPUT = getSliderSpec('compOutputDb');

it('takes the range and the default from the schema', () => {
  expect(RETUNE_SPEED).toMatchObject({ min: 0, max: 400, defaultValue: 20 });
});

it('gives the first quarter of a time range half of the track', () => {
  expect(convertFractionToValue(RETUNE_SPEED, 0.5)).toBe(100);
});

it('rounds a dragged value to the step', () => {
  expect(convertFractionToValue(OUTPUT, 0.6)).toBe(2.5);
});

it.each([
  [-0.2, 0.3],
  [1.2, 8],
])('clamps the track fraction %d to a Decay of %d', (fraction, expected) => {
  expect(convertFractionToValue(getSliderSpec('decaySec'), fraction)).toBe(expected);
});

it('increments by at least one step where the scale is flat', () => {
  expect(incrementValue(getSliderSpec('attackMs'), 0.1, 1)).toBe(0.2);
});

it('does not increment beyond the range', () => {
  expect(incrementValue(RETUNE_SPEED, 400, 1)).toBe(400);
});

describe('number field', () => {
  const schema = createValueFormSchema(OUTPUT);

  it.each([
    ['1,5', 1.5],
    [' +3 ', 3],
    ['−2.26', -2.3],
    [',5', 0.5],
  ])('reads "%s" as %d', (value, expected) => {
    expect(schema.parse({ value })).toEqual({ value: expected });
  });

  it.each(['', 'loud', '1e1', '0x1', '1,2,3', '12.1', '-13'])('refuses "%s"', value => {
    expect(schema.safeParse({ value }).success).toBe(false);
  });
});
