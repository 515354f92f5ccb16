import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { App } from '../../../../../App';
import { createFakeNotes } from '../../../../../dev/fakes/fake-analysis';
import { createFakeDevice, type FakeDevice } from '../../../../../dev/fakes/fake-device';
import { createFakeAudio } from '../../../../../dev/fakes/fake-media';
import { seedProject } from '../../../../../dev/fakes/seed-project';
import { pressControl } from '../../../../../dev/testing/controls';
import { advanceFrames } from '../../../../../dev/testing/frames';
import { openProject, renderEditor } from '../../../../../dev/testing/render-editor';
import { POINTS_PER_SEC } from '../../../../../src/screens/editor/components/pitch-graph/PitchGraph';
import { computeMonitorLayout } from '../../../../../src/screens/editor/sections/monitor/monitor-layout';

const FRAME_MS = 16;

beforeAll(() => jest.useFakeTimers());

/** Plays a take of 240 s and 800 notes, at 120 s. */
async function playLongTake() {
  const device = createFakeDevice();
  const onRender = jest.fn();
  await seedProject(device, {
    media: createFakeAudio({ durationSec: 240 }),
    analysis: { notes: createFakeNotes(800, 240) },
  });
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <App device={device} />
    </Profiler>,
  );
  await openProject();
  await pressControl('button', 'Play');
  device.dspEngine.playerState.positionSec = 120;
  await advanceFrames();
  onRender.mockClear();
  return { device, onRender };
}

async function playFrames({ dspEngine }: FakeDevice, frameCount: number) {
  for (let frame = 0; frame < frameCount; frame++) {
    dspEngine.playerState.positionSec += FRAME_MS / 1000;
    await advanceFrames(FRAME_MS);
  }
}

function listIndexes(testIdPrefix: string) {
  return screen
    .getAllByTestId(new RegExp(`^${testIdPrefix}`), { includeHiddenElements: true })
    .map(element => Number(element.props.testID.slice(testIdPrefix.length)));
}

it("draws a lane for each of the scale's notes", async () => {
  await renderEditor();

  const octave = listIndexes('lane-').filter(midi => midi >= 57 && midi < 69);

  expect(octave).toEqual([57, 59, 60, 62, 64, 65, 67]);
});

it('spans more than an octave', async () => {
  const { width: windowWidth, height: windowHeight } = Dimensions.get('window');
  const { graphHeight } = computeMonitorLayout({ content: 'pitch', windowWidth, windowHeight });

  await renderEditor();

  const lane = screen.getByTestId('lane-57', { includeHiddenElements: true });
  expect(graphHeight / StyleSheet.flatten(lane.props.style).height).toBeGreaterThan(12);
});

it('draws the notes again after the window is resized', async () => {
  await renderEditor();
  await advanceFrames();
  const window = Dimensions.get('window');

  for (const height of [568, window.height]) {
    await act(async () => Dimensions.set({ window: { ...window, height } }));
  }
  await advanceFrames();

  expect(listIndexes('note-block-')).toContain(0);
});

describe('with a take of 240 s and 800 notes', () => {
  it('draws only the notes near the playhead', async () => {
    await playLongTake();

    const noteIds = listIndexes('note-block-');

    expect(noteIds).toContain(400);
    expect(noteIds.length).toBeLessThan(60);
  });

  it('draws only the tiles near the playhead', async () => {
    await playLongTake();

    expect(listIndexes('curve-tile-').length).toBeLessThan(10);
  });

  it('scrolls by a transform', async () => {
    const { device } = await playLongTake();

    await playFrames(device, 10);

    expect(getAnimatedStyle(screen.getByTestId('graph-content')).transform).toContainEqual({
      translateX: expect.closeTo(-120.16 * POINTS_PER_SEC),
    });
  });

  it('requests no curve while it scrolls within a tile', async () => {
    const { device } = await playLongTake();
    const getPitchCurve = jest.spyOn(device.dspEngine, 'getPitchCurve');

    await playFrames(device, 30);

    expect(getPitchCurve).not.toHaveBeenCalled();
  });

  it('renders the app in only a few of 120 frames of playback', async () => {
    const { device, onRender } = await playLongTake();

    await playFrames(device, 120);

    expect(onRender.mock.calls.length).toBeLessThan(25);
  });
});
