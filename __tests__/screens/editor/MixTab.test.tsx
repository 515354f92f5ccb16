import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/controls';
import { renderEditor } from '../../../dev/testing/render-editor';
import { createMixPresets } from '../../../src/audio/presets';
import { typeSliderValue } from './editor-steps';

jest.useFakeTimers();

async function renderMixTab(options) {
  const device = await renderEditor(options);
  await pressControl('tab', 'Mix');
  return device;
}

it('reads "Off" for both effects at first', async () => {
  await renderMixTab();

  expect(screen.getAllByText('Off')).toHaveLength(2);
});

it.each([
  ['button', 'Turn on Compressor', { compMix: 70, reverbMix: 0 }],
  ['button', 'Turn on Reverb', { compMix: 0, reverbMix: 15 }],
  ['radio', '12:1', { compRatio: 12 }],
  ['radio', 'Hall', { reverbType: 'hall' }],
])('sends the %s "%s" to the engine', async (role, name, expected) => {
  const { dspEngine } = await renderMixTab();

  await pressControl(role, name);

  expect(dspEngine.player.params.mix).toMatchObject(expected);
});

it("restores an effect's Mix when it is turned on again", async () => {
  const { dspEngine } = await renderMixTab({
    edit: session => session.updateMix({ reverbMix: 35 }),
  });
  await pressControl('button', 'Turn off Reverb');

  await pressControl('button', 'Turn on Reverb');

  expect(dspEngine.player.params.mix.reverbMix).toBe(35);
});

it('sets the limiter ceiling from a typed value', async () => {
  const { dspEngine } = await renderMixTab();

  await typeSliderValue('Ceiling', '-0,5');

  expect(dspEngine.player.params.mix.limiterCeilingDb).toBe(-0.5);
});

it('fits a preset to the level after the input gain', async () => {
  const { dspEngine } = await renderMixTab({ analysis: { truePeakDb: -23, vocalLevelDb: -42 } });

  await pressControl('radio', 'Studio');

  expect(dspEngine.player.params.mix).toMatchObject(createMixPresets(-22).studio);
});

it.each([
  ['compressorReductionDb', 4.8, '−4.8 dB'],
  ['limiterReductionDb', 2.2, '−2.2 dB'],
  ['outputPeakDb', -3.1, '−3.1 dB'],
])('shows %s during playback', async (field, valueDb, expected) => {
  const { dspEngine } = await renderMixTab();
  dspEngine.playerState[field] = valueDb;

  await pressControl('button', 'Play');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
