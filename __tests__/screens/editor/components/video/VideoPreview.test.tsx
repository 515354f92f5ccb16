import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../../dev/fakes/fake-device';
import { createFakeVideo } from '../../../../../dev/fakes/fake-media';
import { adjustControl, pressControl } from '../../../../../dev/testing/controls';
import { advanceFrames } from '../../../../../dev/testing/frames';
import { renderEditor } from '../../../../../dev/testing/render-editor';

beforeAll(() => jest.useFakeTimers());

it('mounts no player for an audio project', async () => {
  const { videoPlayer } = await renderEditor();

  expect(videoPlayer.uri).toBeUndefined();
});

it('seeks the picture with the transport', async () => {
  const { videoPlayer } = await renderEditor({ media: createFakeVideo() });

  await adjustControl('Position', 'increment');
  await advanceFrames();

  expect(videoPlayer.positionSec).toBe(1);
});

it("plays the picture once the engine's clock advances", async () => {
  const { dspEngine, videoPlayer } = await renderEditor({ media: createFakeVideo() });
  await pressControl('button', 'Play');

  dspEngine.playerState.positionSec = 0.02;
  await advanceFrames(20);

  expect(videoPlayer.isPlaying).toBe(true);
});

it('replaces a picture that cannot be played with a message', async () => {
  const device = createFakeDevice();
  device.videoPlayer.canLoad = false;

  await renderEditor({ media: createFakeVideo() }, device);

  expect(screen.getByText("Can't show this video")).toBeOnTheScreen();
});

it('unmounts the player on leaving the Editor', async () => {
  const { videoPlayer } = await renderEditor({ media: createFakeVideo() });

  await pressControl('button', 'Back');

  expect(videoPlayer.uri).toBeUndefined();
});
