import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeNotes } from '../../../dev/fakes/fake-analysis';
import { createFakeAudio } from '../../../dev/fakes/fake-media';
import { adjustControl, pressControl } from '../../../dev/testing/controls';
import { renderEditor } from '../../../dev/testing/render-editor';
import { THUMB_INSET } from '../../../src/screens/editor/components/slider/useSliderGesture';
import { dragHorizontally, getSlider, setTouchWidth, typeSliderValue } from './editor-steps';

jest.useFakeTimers();

it('offers Mix instead of the controls for a take without notes', async () => {
  await renderEditor({ analysis: { notes: [] } });

  await pressControl('button', 'Go to Mix');

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
});

describe('presets', () => {
  it('starts on Natural', async () => {
    await renderEditor();

    expect(screen.getByRole('radio', { name: 'Natural' })).toBeChecked();
  });

  it('deselects the preset when one of its values changes', async () => {
    await renderEditor();

    await pressControl('switch', 'Preserve Vibrato');

    expect(screen.getByRole('radio', { name: 'Natural' })).not.toBeChecked();
  });

  it('leaves the scale and the note edits alone', async () => {
    const { dspEngine } = await renderEditor({
      edit: session => session.setNoteEdit(2, { override: 'bypass' }),
    });
    const { scaleMask } = dspEngine.player.params.tune;

    await pressControl('radio', 'Hard snap');

    expect(dspEngine.player.params.tune).toMatchObject({
      retuneSpeedMs: 0,
      scaleMask,
      bypassedNoteIds: [2],
    });
  });
});

describe('sliders', () => {
  async function dragCorrectionAmount(percents) {
    await setTouchWidth('Correction Amount', 100 + 2 * THUMB_INSET);
    await dragHorizontally(
      'correctionAmount-drag',
      percents.map(percent => THUMB_INSET + percent),
    );
  }

  it('sends a dragged value to the engine', async () => {
    const { dspEngine } = await renderEditor();

    await dragCorrectionAmount([100, 40]);

    expect(dspEngine.player.params.tune.correctionAmount).toBe(40);
  });

  it('undoes a whole drag in one step', async () => {
    const { dspEngine } = await renderEditor();
    await dragCorrectionAmount([100, 80, 60, 40]);

    await pressControl('button', 'Undo');

    expect(dspEngine.player.params.tune.correctionAmount).toBe(100);
  });

  it('resets on a double tap', async () => {
    await renderEditor({ edit: session => session.updateTune({ retuneSpeedMs: 150 }) });

    await act(async () => fireGestureHandler(getByGestureTestId('retuneSpeedMs-reset')));

    expect(getSlider('Retune Speed')).toHaveAccessibilityValue({ text: '20 ms' });
  });

  it('steps with a screen reader', async () => {
    await renderEditor();

    await adjustControl('Correction Amount', 'decrement');

    expect(getSlider('Correction Amount')).toHaveAccessibilityValue({ text: '95%' });
  });

  it('fetches no note targets for a setting that cannot change them', async () => {
    const { dspEngine } = await renderEditor();
    const getNoteTargets = jest.spyOn(dspEngine, 'getNoteTargets');

    await adjustControl('Retune Speed', 'increment');

    expect(getNoteTargets).not.toHaveBeenCalled();
  });

  it('shows the window of a Correction Amount of 40 %', async () => {
    await renderEditor();

    await typeSliderValue('Correction Amount', '40');

    expect(screen.getByText('Within 20¢')).toBeOnTheScreen();
  });

  it('refuses a typed value outside the range', async () => {
    await renderEditor();

    await typeSliderValue('Retune Speed', '401');

    expect(screen.getByText('Enter a number from 0 ms to 400 ms.')).toBeOnTheScreen();
  });
});

describe('key', () => {
  const LOW_CONFIDENCE = { analysis: { confidence: 0.31 } };

  it('starts on the detected key', async () => {
    await renderEditor();

    expect(screen.getByRole('button', { name: 'Key: A' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scale: Minor' })).toBeOnTheScreen();
  });

  it('lists the notes of the chosen key', async () => {
    await renderEditor();
    await pressControl('button', 'Key: A');

    await pressControl('radio', 'D');

    expect(screen.getByText('D minor · D E F G A B♭ C')).toBeOnTheScreen();
  });

  it("sends the chosen scale's notes to the engine", async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('button', 'Scale: Minor');

    await pressControl('radio', /Minor pentatonic/);

    expect(dspEngine.player.params.tune.scaleMask).toBe(0b0010_1001_0101);
  });

  it("uses the take's tuning offset for Match my voice", async () => {
    const { dspEngine } = await renderEditor({ analysis: { tuningOffsetCents: -20 } });
    await pressControl('button', 'Key: A');

    await pressControl('switch', 'Match my voice');

    expect(dspEngine.player.params.tune.referenceHz).toBeCloseTo(434.95);
  });

  it('plays the take in a key that is pressed in key help', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('button', '82% sure');

    await pressControl('radio', /Chromatic/);

    expect(dspEngine.player.params.tune.scaleMask).toBe(0xfff);
    expect(dspEngine.playerState.isPlaying).toBe(true);
  });

  it('shows no confidence for a key that was not the detected one', async () => {
    await renderEditor({ edit: session => session.updateTune({ key: 2 }) });

    expect(screen.getByRole('button', { name: 'Your pick' })).toBeOnTheScreen();
  });

  it('does not ask to check a confidently detected key', async () => {
    await renderEditor();

    expect(screen.queryByText('Check the key')).not.toBeOnTheScreen();
  });

  it('snaps to the scale once an uncertain key is confirmed', async () => {
    const { dspEngine } = await renderEditor(LOW_CONFIDENCE);

    await pressControl('button', 'Keep A minor');

    expect(dspEngine.player.params.tune.offKeyMode).toBe('scale');
  });

  it('stops asking once another key is chosen', async () => {
    await renderEditor(LOW_CONFIDENCE);
    await pressControl('button', 'Compare keys');

    await pressControl('radio', /E minor/);

    expect(screen.queryByText('Check the key', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps an off-key mode that the user chose when the key is confirmed', async () => {
    const { dspEngine } = await renderEditor({
      ...LOW_CONFIDENCE,
      edit: session => session.updateTune({ offKeyMode: 'ignore' }),
    });

    await pressControl('button', 'Keep A minor');

    expect(dspEngine.player.params.tune.offKeyMode).toBe('ignore');
  });
});

describe('Expert', () => {
  const EXPERT = { edit: session => session.updateTune({ expert: true }) };

  function pressOverride(noteLabel, name) {
    return fireEventAsync.press(
      within(screen.getByLabelText(noteLabel)).getByRole('radio', { name }),
    );
  }

  it('hides the note list while it is off', async () => {
    await renderEditor();

    expect(screen.queryByLabelText('Note 1')).not.toBeOnTheScreen();
  });

  it('summarizes the hidden settings', async () => {
    await renderEditor({
      edit(session) {
        session.setNoteEdit(0, { override: 'bypass' });
        session.setNoteEdit(1, { override: 'bypass' });
        session.updateTune({ expressiveToleranceCents: 15 });
      },
    });

    expect(screen.getByText('2 notes edited · 15¢ tolerance')).toBeOnTheScreen();
  });

  it('shows a Humanize amount of 0 while Humanize is off', async () => {
    await renderEditor(EXPERT);

    await pressControl('switch', 'Humanize');

    expect(getSlider('Humanize amount')).toHaveAccessibilityValue({ text: '0%' });
  });

  it.each([
    ['switch', 'Formant preservation', { formantPreserve: false }],
    ['radio', 'Leave untouched', { offKeyMode: 'ignore' }],
  ])('sends the %s "%s" to the engine', async (role, name, expected) => {
    const { dspEngine } = await renderEditor(EXPERT);

    await pressControl(role, name);

    expect(dspEngine.player.params.tune).toMatchObject(expected);
  });

  it('mounts only the first rows of 800 notes', async () => {
    await renderEditor({
      media: createFakeAudio({ durationSec: 240 }),
      analysis: { notes: createFakeNotes(800, 240) },
    });

    await pressControl('switch', 'Expert');

    expect((await screen.findAllByLabelText(/^Note \d+$/)).length).toBeLessThan(80);
  });

  it('highlights the note at the playhead', async () => {
    const { dspEngine } = await renderEditor(EXPERT);
    await pressControl('button', 'Play');

    dspEngine.playerState.positionSec = 3.5;

    expect(await screen.findByTestId('note-2-highlight')).toBeOnTheScreen();
  });

  it('plays a note that is pressed', async () => {
    const { dspEngine } = await renderEditor(EXPERT);

    await pressControl('button', 'Hear C4 at 0:01.5, sung +22¢');

    expect(dspEngine.player.playedRange).toEqual({ startSec: 1.5, endSec: 2.7 });
  });

  it('bypasses one note', async () => {
    const { dspEngine } = await renderEditor(EXPERT);

    await pressOverride('Note 3', 'Bypass');

    expect(dspEngine.player.params.tune.bypassedNoteIds).toEqual([2]);
  });

  it('forces a note to the pitch chosen in the Force picker', async () => {
    const { dspEngine } = await renderEditor(EXPERT);
    await pressOverride('Note 1', 'Force');

    await pressControl('radio', 'B3');

    expect(dspEngine.player.params.tune.forcedNotes).toEqual([{ noteId: 0, midi: 59 }]);
  });
});
