import { createMixPresets, findPresetName, TUNE_PRESETS } from '../../src/audio/presets';
import { mixSettingsSchema, tuneSettingsSchema } from '../../src/audio/settings';

test('identifies the default Tune settings as Natural', () => {
  expect(findPresetName(TUNE_PRESETS, tuneSettingsSchema.parse({}))).toBe('natural');
});

test('identifies the default Mix settings as Dry at any level', () => {
  expect(findPresetName(createMixPresets(-30), mixSettingsSchema.parse({}))).toBe('dry');
});

test('lowers the threshold by as much as the take is quieter', () => {
  const loud = createMixPresets(-15).studio;
  const quiet = createMixPresets(-25).studio;

  expect(quiet.compThresholdDb - loud.compThresholdDb).toBe(-10);
});

test('raises the output for a quieter take', () => {
  const loud = createMixPresets(-15).studio;
  const quiet = createMixPresets(-25).studio;

  expect(quiet.compOutputDb).toBeGreaterThan(loud.compOutputDb);
});

test.each([-120, 0])('keeps every Mix preset within its ranges at a level of %d dB', levelDb => {
  const presets = Object.values(createMixPresets(levelDb));

  expect(presets.filter(preset => !mixSettingsSchema.safeParse(preset).success)).toEqual([]);
});
