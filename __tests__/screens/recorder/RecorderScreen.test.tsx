import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { pressControl } from '../../../dev/testing/controls';
import { advanceFrames } from '../../../dev/testing/frames';
import { renderApp } from '../../../dev/testing/render-app';
import { pressAndroidBack, returnToForeground } from '../../../dev/testing/system-events';
import { READING_INTERVAL_MS } from '../../../src/screens/recorder/input-level';

jest.useFakeTimers();

async function renderRecorder(kind, device = createFakeDevice()) {
  await renderApp(device);
  await pressControl('button', 'Record');
  await pressControl('button', `Record ${kind}`);
  return device;
}

async function renderTake({ kind = 'audio', durationSec = 5, peakDb, readingCount = 1 } = {}) {
  const device = await renderRecorder(kind);
  await pressControl('button', 'Record');
  await act(() => device.recorder.advanceTo(durationSec, peakDb));
  await advanceFrames(readingCount * READING_INTERVAL_MS);
  return device;
}

function renderDenied(kind, permissionName) {
  const device = createFakeDevice();
  device.permissions.statuses[permissionName] = 'denied';
  return renderRecorder(kind, device);
}

describe.each(['audio', 'video'])('%s', kind => {
  it('shows the elapsed and the remaining time', async () => {
    await renderTake({ kind, durationSec: 42 });

    expect(screen.getByRole('timer')).toHaveTextContent(/0:42.*3:18 left/);
  });

  it('shows the input level', async () => {
    await renderTake({ kind, peakDb: -18, readingCount: 4 });

    expect(screen.getByText('−18 dB')).toBeOnTheScreen();
  });

  it('leads to Analysis on Stop', async () => {
    await renderTake({ kind });

    await pressControl('button', 'Stop');

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });

  it('leaves no file and no project after the take is discarded', async () => {
    const { disk } = await renderTake({ kind });
    await pressControl('button', 'Cancel');

    await pressControl('button', 'Discard take');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(disk.findFiles('source.')).toEqual([]);
  });
});

describe('before a take', () => {
  it('leaves without a question', async () => {
    await renderRecorder('audio');

    await pressControl('button', 'Cancel');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('records on a retry after the microphone was busy', async () => {
    const { calls, recorder } = await renderRecorder('audio');
    calls.failNext('startRecording', 'audio-unavailable');
    await pressControl('button', 'Record');
    await screen.findByText('Sound is in use.');
    await pressControl('button', 'Try again');

    await pressControl('button', 'Record');

    expect(recorder.isRecording).toBe(true);
  });

  it('is ready after the low storage warning is accepted', async () => {
    const device = createFakeDevice();
    device.disk.setFreeBytes(1e6);
    await renderRecorder('audio', device);

    await pressControl('button', 'Continue anyway');

    expect(screen.getByRole('timer')).toHaveTextContent(/0:00.*4:00 left/);
  });
});

describe('during a take', () => {
  it.each([
    ['Too quiet', -65],
    ['Good level', -45],
    ['Too loud', 0],
  ])('reads "%s" after 3 s at %d dB', async (label, peakDb) => {
    await renderTake({ peakDb, readingCount: 30 });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('counts down the last 10 s', async () => {
    await renderTake({ durationSec: 230 });

    expect(screen.getByText('Stops in 10 s')).toBeOnTheScreen();
  });

  it('keeps recording after a double tap on Record', async () => {
    const { recorder } = await renderTake({ durationSec: 0.2 });

    await pressControl('button', 'Stop');

    expect(recorder.isRecording).toBe(true);
  });

  it("asks before Android's back button discards the take", async () => {
    await renderTake();

    await pressAndroidBack();

    expect(screen.getByText('Discard this take?')).toBeOnTheScreen();
  });

  it('keeps recording if discarding is declined', async () => {
    const { recorder } = await renderTake();
    await pressControl('button', 'Cancel');

    await pressControl('button', 'Keep recording');

    expect(recorder.isRecording).toBe(true);
  });
});

describe('the end of a take', () => {
  it('saves the take at 4:00', async () => {
    await renderTake({ durationSec: 240 });

    expect(await screen.findByText('Recording stopped at 4:00.')).toBeOnTheScreen();
  });

  it.each([
    ['interrupted', 'Recording was interrupted.'],
    ['full', 'Your phone filled up while recording.'],
  ])('analyzes a take that ends as %s, and says why it ended', async (end, message) => {
    const { recorder } = await renderTake();

    await act(async () => recorder.endRecording(end));

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('saves a take that is interrupted during the discard question', async () => {
    const { recorder } = await renderTake();
    await pressControl('button', 'Cancel');

    await act(async () => recorder.endRecording('interrupted'));

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });

  it('saves the take if the screen is unmounted', async () => {
    const { calls } = await renderTake();

    await screen.unmountAsync();

    expect(calls.names).toContain('analyze');
  });

  it('says that nothing was recorded if the take is empty', async () => {
    const { recorder } = await renderRecorder('audio');
    await pressControl('button', 'Record');

    await act(async () => recorder.endRecording('interrupted'));

    expect(await screen.findByText('Nothing was recorded.')).toBeOnTheScreen();
  });
});

describe('after a failed save', () => {
  async function renderFailedSave() {
    const device = await renderTake();
    device.faults.failWhen(({ isWrite }) => isWrite);
    await pressControl('button', 'Stop');
    await screen.findByText("Your take isn't saved yet");
    device.faults.clear();
    return device;
  }

  it('saves the take on a retry', async () => {
    await renderFailedSave();

    await pressControl('button', 'Try again');

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });

  it('deletes the take once discarding is confirmed', async () => {
    const { disk } = await renderFailedSave();
    await pressControl('button', 'Cancel');

    await pressControl('button', 'Discard take');

    expect(disk.findFiles('source.')).toEqual([]);
  });
});

describe('permissions', () => {
  it.each([
    ['audio', 'microphone', 'Microphone access is off'],
    ['video', 'microphone', 'Microphone access is off'],
    ['video', 'camera', 'Camera access is off'],
  ])('explains that %s needs the %s', async (kind, permissionName, title) => {
    await renderDenied(kind, permissionName);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('requests only the microphone for audio', async () => {
    const { permissions } = await renderRecorder('audio');

    expect(permissions.requestedNames).toEqual(['microphone']);
  });

  it('opens the system settings', async () => {
    const { permissions } = await renderDenied('audio', 'microphone');

    await pressControl('button', 'Open Settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it('offers an import without the microphone', async () => {
    await renderDenied('audio', 'microphone');

    await pressControl('button', 'Import a take instead');

    expect(screen.getByRole('button', { name: 'Import file' })).toBeOnTheScreen();
  });

  it('is ready on returning with the permission', async () => {
    const { permissions } = await renderDenied('audio', 'microphone');
    permissions.statuses.microphone = 'granted';

    await returnToForeground();

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  function renderWithCameras(availableFacings) {
    const device = createFakeDevice();
    device.camera.availableFacings = availableFacings;
    return renderRecorder('video', device);
  }

  it('flips from the front to the back camera', async () => {
    const { camera } = await renderRecorder('video');

    await pressControl('button', 'Flip camera');

    expect(camera.facing).toBe('back');
  });

  it('cannot be flipped during a take', async () => {
    await renderTake({ kind: 'video' });

    expect(screen.queryByLabelText('Flip camera')).not.toBeOnTheScreen();
  });

  it('offers the back camera if there is no front camera', async () => {
    const { camera } = await renderWithCameras(['back']);

    await pressControl('button', 'Try the other camera');

    expect(camera.facing).toBe('back');
  });

  it('offers an audio take if there is no camera', async () => {
    await renderWithCameras([]);

    await pressControl('button', 'Record audio instead');

    expect(screen.getByText(/^Hold the phone/)).toBeOnTheScreen();
  });
});
