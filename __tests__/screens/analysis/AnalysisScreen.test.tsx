import { act, screen } from '@testing-library/react-native';

import { createFakeNotes } from '../../../dev/fakes/fake-analysis';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { openProject } from '../../../dev/testing/render-editor';

jest.useFakeTimers();

async function renderAnalysis(analysis = {}, device = createFakeDevice()) {
  device.dspEngine.analysisOverrides = analysis;
  device.documentPicker.offerFile('Take.wav');
  await renderApp(device);
  await pressControl('button', 'Import');
  await pressControl('button', 'Import file');
}

async function renderHeldAnalysis() {
  const device = createFakeDevice();
  const call = device.calls.holdNext('analyze');
  await renderAnalysis({}, device);
  return call;
}

describe('in progress', () => {
  it('shows which stage is running', async () => {
    const call = await renderHeldAnalysis();

    await act(async () => call.reportProgress(0.5));

    expect(screen.getByLabelText(/In progress$/)).toHaveTextContent('Tracking your pitch');
  });

  it("follows the engine's progress", async () => {
    const call = await renderHeldAnalysis();

    await act(async () => call.reportProgress(1));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('keeps the take with Retry after Cancel', async () => {
    await renderHeldAnalysis();

    await pressControl('button', 'Cancel');

    expect(await screen.findByLabelText("Take · Analysis didn't finish · Retry")).toBeOnTheScreen();
  });

  it("continues in the project's row after Close", async () => {
    await renderHeldAnalysis();

    await pressControl('button', 'Close');

    expect(screen.getByLabelText('Take · Analyzing…')).toBeOnTheScreen();
  });

  it("reopens from the project's row", async () => {
    await renderHeldAnalysis();
    await pressControl('button', 'Close');

    await openProject();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('explains a failure', async () => {
    const call = await renderHeldAnalysis();

    await act(async () => call.fail('storage-full'));

    expect(await screen.findByText('Your phone is out of space.')).toBeOnTheScreen();
  });

  it('reaches the result on a retry after a failure', async () => {
    const call = await renderHeldAnalysis();
    await act(async () => call.fail('interrupted'));

    await pressControl('button', 'Try again');

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('shows the key and its confidence', async () => {
    await renderAnalysis({ detectedKey: 10, detectedScale: 'major', confidence: 0.75 });

    expect(await screen.findByText('B♭ major')).toBeOnTheScreen();
    expect(screen.getByText('75% sure')).toBeOnTheScreen();
  });

  it('describes the histogram from the tonic upward', async () => {
    await renderAnalysis();

    expect(await screen.findByLabelText(/A 25%, B 13%, C 25%, D 13%, E 25%$/)).toBeOnTheScreen();
  });

  it.each(['Notes · 8', 'Range · A3–E4', 'Average drift · 20¢'])('shows "%s"', async label => {
    await renderAnalysis();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('asks for a review of a key with low confidence', async () => {
    await renderAnalysis({ confidence: 0.49 });

    expect(await screen.findByText(/Check it in the Editor/)).toBeOnTheScreen();
  });

  it('explains a chromatic result', async () => {
    await renderAnalysis({ detectedScale: 'chromatic', confidence: 0 });

    expect(await screen.findByText(/Too few different notes/)).toBeOnTheScreen();
  });

  it('leads to the Editor', async () => {
    await renderAnalysis();

    await pressControl('button', 'Open in Editor');

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
  });
});

describe('without singing', () => {
  it.each([
    ['silence', { notes: [], truePeakDb: -120 }, /is silent/],
    ['noise', { notes: [] }, /no notes to tune/],
    ['speech', { notes: createFakeNotes(70, 12), confidence: 0.1 }, /talking/],
  ])('says that the take is %s', async (_, analysis, message) => {
    await renderAnalysis(analysis);

    expect(await screen.findByRole('alert', { name: 'No singing found' })).toHaveTextContent(
      message,
    );
  });

  it('offers another take', async () => {
    await renderAnalysis({ notes: [] });

    await pressControl('button', 'Try another take');

    expect(screen.getByRole('button', { name: 'Record audio' })).toBeOnTheScreen();
  });

  it('still opens the Editor', async () => {
    await renderAnalysis({ notes: [] });

    await pressControl('button', 'Open it anyway');

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
  });
});
