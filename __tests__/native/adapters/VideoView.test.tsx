import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';

import lockfile from '../../../package-lock.json';
import { VideoView } from '../../../src/native/adapters/VideoView';

jest.mock('react-native-video', () => jest.fn(() => null));
jest.useFakeTimers();

function renderVideoView() {
  const ref = createRef();
  render(
    <VideoView ref={ref} uri="file:///a.mp4" isPlaying onLoad={jest.fn()} onError={jest.fn()} />,
  );
  const [playerProps] = Video.mock.lastCall;
  return { handle: ref.current, playerProps };
}

test('leaves audio focus and the audio session to the engine', () => {
  const { playerProps } = renderVideoView();

  expect(playerProps).toMatchObject({
    muted: true,
    disableFocus: true,
    disableAudioSessionManagement: true,
  });
});

test('completes a seek when the player reports it', async () => {
  const { handle, playerProps } = renderVideoView();
  const seek = handle.seek(2);

  playerProps.onSeek({ seekTime: 2 });

  await expect(seek).resolves.toBeUndefined();
});

test('keeps a seek pending when the player reports an earlier one', async () => {
  const { handle, playerProps } = renderVideoView();
  const onComplete = jest.fn();
  handle.seek(1);
  handle.seek(2).then(onComplete);

  playerProps.onSeek({ seekTime: 1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(onComplete).not.toHaveBeenCalled();
});

test('completes a seek that the player never reports after a timeout', async () => {
  const { handle } = renderVideoView();
  const seek = handle.seek(0);

  jest.runOnlyPendingTimers();

  await expect(seek).resolves.toBeUndefined();
});

test('uses react-native-video 6.19.3 or later, which supports the Media3 of the camera', () => {
  const { version } = lockfile.packages['node_modules/react-native-video'];

  expect(version.localeCompare('6.19.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
