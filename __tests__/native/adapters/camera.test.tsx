import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useVideoOutput, Camera as VisionCamera } from 'react-native-vision-camera';

import { camera } from '../../../src/native/adapters/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useVideoOutput: jest.fn(),
}));

function flushPromises() {
  return act(() => Promise.resolve());
}

function renderCamera() {
  const recorder = {
    recordedDuration: NaN,
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn().mockResolvedValue(undefined),
  };
  useVideoOutput.mockReturnValue({ createRecorder: async () => recorder });
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  const { unmount } = render(<camera.View facing="front" {...props} />);
  const [session] = VisionCamera.mock.lastCall;
  return { ...props, handle: props.ref.current, recorder, session, unmount };
}

async function startRecording() {
  const view = renderCamera();
  const result = view.handle.recordVideo('/take.mov', 240);
  await flushPromises();
  const [emitFinished, emitError] = view.recorder.startRecording.mock.lastCall;
  return { ...view, result, emitFinished, emitError };
}

test('records .mov files on iOS', () => {
  expect(camera.fileExtension).toBe('mov');
});

test('records sound', () => {
  renderCamera();

  expect(useVideoOutput).toHaveBeenLastCalledWith({ enableAudio: true });
});

describe('the preview', () => {
  test('is not ready before the session starts', () => {
    const { session, onReady } = renderCamera();

    session.onConfigured();

    expect(onReady).not.toHaveBeenCalled();
  });

  test('is ready again when a running session changes cameras', () => {
    const { session, onReady } = renderCamera();
    session.onStarted();

    session.onConfigured();

    expect(onReady).toHaveBeenCalledTimes(2);
  });

  test('is unavailable after a session error', () => {
    const { session, onUnavailable } = renderCamera();

    session.onError(new Error('No camera'));

    expect(onUnavailable).toHaveBeenCalled();
  });

  test('stays available after a session error during a take', async () => {
    const { session, onUnavailable } = await startRecording();

    session.onError(new Error('Camera disconnected'));

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('recordVideo', () => {
  test('rejects if the recorder cannot start', async () => {
    const { handle, recorder } = renderCamera();
    recorder.startRecording.mockRejectedValue(new Error('Not connected'));

    await expect(handle.recordVideo('/take.mov', 240)).rejects.toThrow('[camera-unavailable]');
  });

  test('stays pending after a stop until the file is closed', async () => {
    const { handle, result } = await startRecording();
    const onEnd = jest.fn();
    result.then(onEnd);

    handle.stopRecording();
    await flushPromises();

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('resolves with stopped after a requested stop', async () => {
    const { handle, result, emitFinished } = await startRecording();
    handle.stopRecording();

    emitFinished('/take.mov', 'stopped');

    await expect(result).resolves.toBe('stopped');
  });

  test.each([
    ['limit', 'max-duration-reached'],
    ['interrupted', 'stopped'],
  ])('resolves with %s when the recorder itself reports %s', async (expected, reason) => {
    const { result, emitFinished } = await startRecording();

    emitFinished('/take.mov', reason);

    await expect(result).resolves.toBe(expected);
  });

  test.each([
    ['interrupted', 'Error Domain=AVFoundationErrorDomain Code=-11818 "Recording Stopped"'],
    ['full', 'Error Domain=AVFoundationErrorDomain Code=-11807 "Disk Full"'],
    ['full', 'ERROR_INSUFFICIENT_STORAGE'],
  ])('resolves with %s after %s', async (expected, message) => {
    const { result, emitError } = await startRecording();

    emitError(new Error(message));

    await expect(result).resolves.toBe(expected);
  });

  test('applies a stop that was requested before the recorder started', async () => {
    const { handle, recorder } = renderCamera();
    handle.recordVideo('/take.mov', 240);

    handle.stopRecording();
    await flushPromises();

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('stops when the view unmounts', async () => {
    const { recorder, unmount } = await startRecording();

    unmount();

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });
});

describe('getRecordedDurationSec', () => {
  test('is 0 before the first frame', async () => {
    const { handle } = await startRecording();

    expect(handle.getRecordedDurationSec()).toBe(0);
  });

  test('keeps its value when a stopped recorder resets its own', async () => {
    const { handle, recorder } = await startRecording();
    recorder.recordedDuration = 3;
    handle.getRecordedDurationSec();

    recorder.recordedDuration = 0;

    expect(handle.getRecordedDurationSec()).toBe(3);
  });
});
