import { screen, waitFor } from '@testing-library/react-native';

import { createFakeNotes } from '../../../dev/fakes/fake-analysis';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createFakeVideo } from '../../../dev/fakes/fake-media';
import { seedProject } from '../../../dev/fakes/seed-project';
import { adjustControl, pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { openProject, renderEditor } from '../../../dev/testing/render-editor';
import { WAVEFORM_MARGIN } from '../../../src/screens/editor/sections/transport/useScrubGesture';
import { dragHorizontally, setTouchWidth } from './editor-steps';

jest.useFakeTimers();

describe('opening', () => {
  async function renderProjectList() {
    const device = createFakeDevice();
    await seedProject(device);
    await renderApp(device);
    await screen.findByText('Take');
    return device;
  }

  it('shows a loading state until the player is ready', async () => {
    const device = await renderProjectList();
    device.calls.holdNext('openPlayer');

    await openProject();

    expect(screen.getByText('Opening your take…')).toBeOnTheScreen();
  });

  it('explains a missing source', async () => {
    const { disk } = await renderProjectList();
    disk.deleteEntry(disk.findFiles('source.')[0]);

    await openProject();

    expect(await screen.findByText("The recording can't be found.")).toBeOnTheScreen();
  });

  it('explains a project in a newer format', async () => {
    const device = await renderProjectList();
    device.calls.failNext('openPlayer', 'newer-format');

    await openProject();

    expect(await screen.findByText('This project is from a newer Tunefinch.')).toBeOnTheScreen();
  });

  it('offers to analyze a project whose analysis is damaged', async () => {
    const device = await renderProjectList();
    device.calls.failNext('openPlayer', 'corrupt-analysis');
    await openProject();

    await pressControl('button', 'Analyze again');

    expect(await screen.findByRole('button', { name: 'Open in Editor' })).toBeOnTheScreen();
  });

  it('opens on a retry after a storage failure', async () => {
    const device = await renderProjectList();
    device.calls.failNext('openPlayer', 'io-failed');
    await openProject();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('closes the player on leaving', async () => {
    const { dspEngine } = await renderEditor();

    await pressControl('button', 'Back');

    await waitFor(() => expect(dspEngine.player).toBeUndefined());
  });
});

describe('header', () => {
  it('reads "Saved" once an edit is written', async () => {
    const { disk } = await renderEditor();

    await pressControl('radio', 'Hard snap');
    await screen.findByText('Saved');

    expect(disk.readFile(disk.findFiles('settings.')[0])).toMatch(/"retuneSpeedMs": ?0\b/);
  });

  it('reports a failed save and keeps the edit', async () => {
    const { faults } = await renderEditor();
    faults.failWhen(operation => operation.isWrite);

    await pressControl('radio', 'Hard snap');

    expect(await screen.findByText("Changes aren't saved.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Hard snap' })).toBeChecked();
  });

  it('saves on a retry after a failed save', async () => {
    const { faults } = await renderEditor();
    faults.failWhen(operation => operation.isWrite);
    await pressControl('radio', 'Hard snap');
    await screen.findByText('Not saved');
    faults.clear();

    await pressControl('button', 'Try again');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('disables Undo before the first edit', async () => {
    await renderEditor();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('redoes an undone edit', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('radio', 'Hard snap');
    await pressControl('button', 'Undo');

    await pressControl('button', 'Redo');

    expect(dspEngine.player.params.tune.retuneSpeedMs).toBe(0);
  });
});

describe('transport', () => {
  it('starts just before the first note after a long silence', async () => {
    const notes = [{ ...createFakeNotes(1, 1)[0], startSec: 8, endSec: 9 }];

    const { dspEngine } = await renderEditor({ analysis: { notes } });

    expect(dspEngine.playerState.positionSec).toBeCloseTo(7.6);
  });

  /** The fake take lasts 12 s, and its waveform gets 25 pt per second. */
  async function dragOnWaveform(timesSec) {
    await setTouchWidth('Position', 12 * 25 + 2 * WAVEFORM_MARGIN);
    await dragHorizontally(
      'waveform-drag',
      timesSec.map(timeSec => WAVEFORM_MARGIN + 25 * timeSec),
    );
  }

  it('pauses playback', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('button', 'Play');

    await pressControl('button', 'Pause');

    expect(dspEngine.playerState.isPlaying).toBe(false);
  });

  it('explains why the system refused to play', async () => {
    const { calls } = await renderEditor();
    calls.failNext('startOutput', 'audio-unavailable');

    await pressControl('button', 'Play');

    expect(await screen.findByText('Sound is in use.')).toBeOnTheScreen();
  });

  it("shows the player's position", async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('button', 'Play');

    dspEngine.playerState.positionSec = 7.4;

    expect(await screen.findByText('0:07')).toBeOnTheScreen();
  });

  it('switches to the original', async () => {
    const { dspEngine } = await renderEditor();

    await pressControl('radio', 'Original');

    expect(dspEngine.player.source).toBe('original');
  });

  it('seeks to where a drag on the waveform ends', async () => {
    const { dspEngine } = await renderEditor();

    await dragOnWaveform([2, 9]);

    expect(dspEngine.playerState.positionSec).toBeCloseTo(9);
  });

  it('seeks with a screen reader', async () => {
    const { dspEngine } = await renderEditor();

    await adjustControl('Position', 'increment');

    expect(dspEngine.playerState.positionSec).toBe(1);
  });

  it('moves the loop handle that a drag starts on', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('switch', 'Loop');

    await dragOnWaveform([4, 10]);

    expect(dspEngine.player.loopRegion).toEqual({ startSec: 0, endSec: 10 });
  });

  it('moves a loop handle with a screen reader', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('switch', 'Loop');

    await adjustControl('Loop start', 'increment');

    expect(dspEngine.player.loopRegion).toEqual({ startSec: 1, endSec: 4 });
  });

  it('clears the loop region when Loop is turned off', async () => {
    const { dspEngine } = await renderEditor();
    await pressControl('switch', 'Loop');

    await pressControl('switch', 'Loop');

    expect(dspEngine.player.loopRegion).toBeUndefined();
  });
});

describe('monitor', () => {
  function findDial(text) {
    return screen.findByRole('meter', { name: 'Pitch dial', value: { text } });
  }

  it('shows the tuned pitch on the dial', async () => {
    await renderEditor();

    expect(await findDial('A3, 0¢')).toBeOnTheScreen();
  });

  it('shows the sung pitch on the dial while Original is selected', async () => {
    await renderEditor();

    await pressControl('radio', 'Original');

    expect(await findDial('A3, −30¢')).toBeOnTheScreen();
  });

  it("prints the note's deviation, not its scoop's", async () => {
    const { dspEngine } = await renderEditor();
    const state = await dspEngine.getPlayerState();
    const pitch = { ...state.pitch, sungCents: -90, tunedCents: -45 };
    jest.spyOn(dspEngine, 'getPlayerState').mockResolvedValue({ ...state, isPlaying: true, pitch });

    await pressControl('button', 'Play');

    await findDial('A3, −45¢');
    expect(screen.getByText('−30¢')).toBeOnTheScreen();
  });

  it('rests the dial between notes', async () => {
    const { dspEngine } = await renderEditor();
    await findDial('A3, 0¢');
    await pressControl('button', 'Play');

    dspEngine.playerState.positionSec = 1.45;

    expect(await findDial('No note')).toBeOnTheScreen();
  });

  it('keeps the same video view when the tab changes', async () => {
    await renderEditor({ media: createFakeVideo() });
    const videoView = screen.getByTestId('video-view', { includeHiddenElements: true });

    await pressControl('tab', 'Mix');

    expect(videoView).toBeOnTheScreen();
  });
});
