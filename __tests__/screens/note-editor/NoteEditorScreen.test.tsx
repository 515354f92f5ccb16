import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeNotes } from '../../../dev/fakes/fake-analysis';
import { createFakeAudio } from '../../../dev/fakes/fake-media';
import { adjustControl, pressControl } from '../../../dev/testing/controls';
import { advanceFrames } from '../../../dev/testing/frames';
import { renderEditor } from '../../../dev/testing/render-editor';
import type { ProjectSession } from '../../../src/projects/services';
import {
  MAX_STRIP_HEIGHT,
  TILE_WIDTH,
} from '../../../src/screens/editor/components/pitch-graph/curve-path';
import type { GraphPoint } from '../../../src/screens/note-editor/note-touch';
import { NOTE_EDITOR_SCALE } from '../../../src/screens/note-editor/zoom-levels';

const GRAPH_SIZE = { width: 400, height: 600 };
const { pointsPerSec, pointsPerSemitone } = NOTE_EDITOR_SCALE;

/** On note 1 of the fake take: a C4 from 1.5 to 2.7 s, sung 22 cents sharp. */
const SECOND_NOTE = { timeSec: 2, midi: 60 };
const EMPTY_POINT = { timeSec: 1, midi: 66 };

beforeAll(() => jest.useFakeTimers());

async function renderNoteEditor(edit?: (session: ProjectSession) => void) {
  const device = await renderEditor({ edit });
  await pressControl('button', 'Edit notes');
  await fireEventAsync(screen.getByLabelText('Pitch graph'), 'layout', {
    nativeEvent: { layout: GRAPH_SIZE },
  });
  await advanceFrames();
  return { ...device, getTuneParams: () => device.dspEngine.player!.params.tune };
}

/** From the graph's transform. */
function readViewport() {
  const style = getAnimatedStyle(screen.getByTestId('graph-content'));
  const { scale, translateX, translateY } = Object.assign({}, ...(style.transform as object[]));
  return { scale, timeSec: -translateX / pointsPerSec, midi: translateY / pointsPerSemitone };
}

function locatePoint({ timeSec, midi }: GraphPoint) {
  const center = readViewport();
  return {
    x: GRAPH_SIZE.width / 2 + (timeSec - center.timeSec) * pointsPerSec * center.scale,
    y: GRAPH_SIZE.height / 2 - (midi - center.midi) * pointsPerSemitone * center.scale,
  };
}

async function performGesture(
  testId: string,
  [firstEvent, ...laterEvents]: Record<string, number>[],
  ending: 'end' | 'cancel' = 'end',
) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin(firstEvent);
    gesture.activate(laterEvents[0] ?? firstEvent);
    laterEvents.forEach(event => gesture.update(event));
    gesture[ending]({ velocityX: 0, velocityY: 0 });
  });
  await advanceFrames();
}

function tapGraph(point: GraphPoint) {
  return performGesture('graph-tap', [locatePoint(point)]);
}

function dragVertically(start: GraphPoint, semitoneOffsets: number[], ending?: 'cancel') {
  const points = [0, ...semitoneOffsets].map(offset => ({ ...start, midi: start.midi + offset }));
  return performGesture('graph-drag', points.map(locatePoint), ending);
}

function dragLeft(start: GraphPoint, distanceSec: number) {
  return performGesture(
    'graph-drag',
    [start, { ...start, timeSec: start.timeSec - distanceSec }].map(locatePoint),
  );
}

function pinchGraph(finalScale: number) {
  return performGesture(
    'graph-pinch',
    [1, 1, finalScale].map(scale => ({ scale, focalX: 200, focalY: 300 })),
  );
}

describe('selection', () => {
  it('starts on the note at the playhead', async () => {
    await renderNoteEditor();

    expect(
      screen.getByRole('button', { name: 'Hear A3 at 0:00.0, sung 30¢ flat' }),
    ).toBeOnTheScreen();
  });

  it('moves a playhead in a long rest to the selected note', async () => {
    const { dspEngine } = await renderEditor({
      media: createFakeAudio({ durationSec: 240 }),
      analysis: { notes: createFakeNotes(2, 2) },
    });
    await adjustControl('Position', 'increment');
    await advanceFrames();

    await pressControl('button', 'Edit notes');

    expect(dspEngine.playerState.positionSec).toBeCloseTo(0.6);
  });

  it('selects a tapped note', async () => {
    await renderNoteEditor();

    await tapGraph(SECOND_NOTE);

    expect(screen.getByText('0:01.5 · sung 22¢ sharp')).toBeOnTheScreen();
  });

  it('plays a note that a tap misses by less than half a touch target', async () => {
    const { dspEngine } = await renderNoteEditor();

    await tapGraph({ timeSec: 1.35, midi: 60.7 });

    expect(dspEngine.player?.playedRange).toEqual({ startSec: 1.5, endSec: 2.7 });
  });

  it('moves the playhead to a tap beside the notes', async () => {
    const { dspEngine } = await renderNoteEditor();

    await tapGraph(EMPTY_POINT);

    expect(dspEngine.playerState).toMatchObject({ positionSec: 1, isPlaying: false });
  });

  it.each([
    ['Previous note', 0],
    ['Next note', 3],
  ])('plays the %s', async (name, startSec) => {
    const { dspEngine } = await renderNoteEditor();
    await tapGraph(SECOND_NOTE);

    await pressControl('button', name);

    expect(dspEngine.player?.playedRange).toMatchObject({ startSec });
  });

  it('disables Previous note on the first note', async () => {
    await renderNoteEditor();

    expect(screen.getByRole('button', { name: 'Previous note' })).toBeDisabled();
  });
});

describe('dragging a note', () => {
  it('forces it to the nearest semitone', async () => {
    const { getTuneParams } = await renderNoteEditor();

    await dragVertically(SECOND_NOTE, [0.4, 2.3]);

    expect(getTuneParams().forcedNotes).toEqual([{ noteId: 1, midi: 62 }]);
  });

  it('ticks once per semitone', async () => {
    const { haptics } = await renderNoteEditor();

    await dragVertically(SECOND_NOTE, [0.4, 0.8, 1.2, 1.6, 2, 2.4, 2.8]);

    expect(haptics.tickCount).toBe(3);
  });

  it('stops 12 semitones from the sung pitch', async () => {
    const { getTuneParams } = await renderNoteEditor();

    await dragVertically(SECOND_NOTE, [-15]);

    expect(getTuneParams().forcedNotes).toEqual([{ noteId: 1, midi: 48 }]);
  });

  it('is one undo step', async () => {
    const { getTuneParams } = await renderNoteEditor();
    await dragVertically(SECOND_NOTE, [1, 2, 3]);

    await pressControl('button', 'Undo');

    expect(getTuneParams().forcedNotes).toEqual([]);
  });

  it('is no undo step if it ends where it began', async () => {
    await renderNoteEditor();

    await dragVertically(SECOND_NOTE, [2, 0]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  async function holdNoteAt(midi: number) {
    const gesture = createGestureController('graph-drag');
    const [start, end] = [SECOND_NOTE, { ...SECOND_NOTE, midi }].map(locatePoint);
    await act(async () => {
      gesture.begin(start);
      gesture.activate(end);
      gesture.update(end);
    });
  }

  it('changes nothing if a second finger starts a pinch', async () => {
    const { getTuneParams } = await renderNoteEditor();
    await holdNoteAt(62);

    await pinchGraph(2);

    expect(getTuneParams().forcedNotes).toEqual([]);
  });

  it('can be undone if the screen closes before it ends', async () => {
    await renderNoteEditor();
    await holdNoteAt(62);

    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  it('changes nothing if the system cancels it', async () => {
    const { getTuneParams } = await renderNoteEditor();

    await dragVertically(SECOND_NOTE, [2], 'cancel');

    expect(getTuneParams().forcedNotes).toEqual([]);
  });
});

describe('editing with buttons', () => {
  it.each([
    ['Up a semitone', 58],
    ['Down a semitone', 56],
  ])('forces the note %s', async (name, midi) => {
    const { getTuneParams } = await renderNoteEditor();

    await pressControl('button', name);

    expect(getTuneParams().forcedNotes).toEqual([{ noteId: 0, midi }]);
  });

  it('disables Up a semitone an octave above the sung pitch', async () => {
    await renderNoteEditor(session =>
      session.setNoteEdit(0, { override: 'force', forcedMidi: 69 }),
    );

    expect(screen.getByRole('button', { name: 'Up a semitone' })).toBeDisabled();
  });

  it('names the sung pitch of a note that was moved', async () => {
    await renderNoteEditor();

    await pressControl('button', 'Up a semitone');

    expect(screen.getByText('0:00.0 · sung A3, 30¢ flat')).toBeOnTheScreen();
  });

  it('bypasses the selected note', async () => {
    const { getTuneParams } = await renderNoteEditor();
    await pressControl('button', 'Next note');

    await pressControl('radio', 'Bypass');

    expect(getTuneParams().bypassedNoteIds).toEqual([1]);
  });

  describe('with two edited notes', () => {
    function editTwoNotes(session: ProjectSession) {
      session.setNoteEdit(2, { override: 'bypass' });
      session.setNoteEdit(3, { override: 'force', forcedMidi: 64 });
    }

    it('counts them in the header', async () => {
      await renderNoteEditor(editTwoNotes);

      expect(screen.getByText('A minor · 2 changed')).toBeOnTheScreen();
    });

    it('sets both to Auto on Reset all', async () => {
      const { getTuneParams } = await renderNoteEditor(editTwoNotes);

      await pressControl('button', 'Reset all');

      expect(getTuneParams()).toMatchObject({ bypassedNoteIds: [], forcedNotes: [] });
    });
  });
});

describe('viewport', () => {
  it('opens centered between the A3 and the C4 near the playhead', async () => {
    await renderNoteEditor();

    expect(readViewport().midi).toBeCloseTo(58.5);
  });

  it('pans in time with a horizontal drag, even from a note', async () => {
    await renderNoteEditor();

    await dragLeft(SECOND_NOTE, 3);

    expect(readViewport().timeSec).toBeCloseTo(3);
  });

  it('pans in pitch with a vertical drag beside the notes', async () => {
    await renderNoteEditor();
    const { midi } = readViewport();

    await dragVertically(EMPTY_POINT, [-4]);

    expect(readViewport().midi).toBeCloseTo(midi + 4);
  });

  it('stops panning at the end of the take', async () => {
    await renderNoteEditor();

    await dragLeft(EMPTY_POINT, 30);

    expect(readViewport().timeSec).toBeCloseTo(12);
  });

  it('holds still while a tapped note plays', async () => {
    await renderNoteEditor();
    const expected = readViewport();

    await tapGraph(SECOND_NOTE);

    expect(readViewport()).toEqual(expected);
  });

  it('returns to the playhead on Play', async () => {
    await renderNoteEditor();
    await dragLeft(EMPTY_POINT, 3);

    await pressControl('button', 'Play');
    await advanceFrames();

    expect(readViewport().timeSec).toBeCloseTo(0);
  });

  it('scrolls the next note into view', async () => {
    await renderNoteEditor();
    await tapGraph(SECOND_NOTE);

    await pressControl('button', 'Next note');
    await advanceFrames();

    expect(locatePoint({ timeSec: 4.2, midi: 64 }).x).toBeLessThan(GRAPH_SIZE.width);
  });

  it.each([
    ['Zoom in', Math.SQRT2],
    ['Zoom out', Math.SQRT1_2],
  ])('changes the scale by one level on %s', async (name, scale) => {
    await renderNoteEditor();

    await pressControl('button', name);
    await advanceFrames();

    expect(readViewport().scale).toBeCloseTo(scale);
  });

  it('settles a pinch on the nearest zoom level', async () => {
    await renderNoteEditor();

    await pinchGraph(1.9);

    expect(readViewport().scale).toBeCloseTo(2);
  });

  it('keeps every Svg view small for an octave shift at the highest zoom level', async () => {
    await renderNoteEditor(session =>
      session.setNoteEdit(0, { override: 'force', forcedMidi: 69 }),
    );

    await pinchGraph(10);

    const sizes = screen.getAllByTestId(/^curve-tile-/).map(tile => tile.props);
    expect(Math.max(...sizes.map(size => size.width))).toBe(TILE_WIDTH);
    expect(Math.max(...sizes.map(size => size.height))).toBe(MAX_STRIP_HEIGHT);
  });
});
