import { clamp } from 'es-toolkit/math/clamp';
import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';

import type { DetectedNote } from '../../../native/audio-module';
import { usePlayback, useSession } from '../../editor/editor-context';
import { findTouchedNote } from '../note-touch';
import type { NoteCommands } from './useNoteCommands';
import { usePinchZoom } from './usePinchZoom';
import type { MovableViewport } from './useViewport';

/** In points. A touch that moves farther is a drag, and its direction decides what it drags. */
const TOUCH_SLOP = 8;

interface Drag {
  /** The offsets are in points from where the touch began. */
  move(offsetX: number, offsetY: number): void;
  /** The velocities are in points per second. */
  release(velocityX: number, velocityY: number): void;
  cancel?(): void;
}

/**
 * A tap plays the note under it, or else moves the playhead. A vertical drag that starts on a note
 * forces that note, and any other drag pans. Both pause playback. A pinch zooms.
 */
export function useGraphGestures(
  viewport: MovableViewport,
  commands: NoteCommands,
): ComposedGesture {
  const { notes } = useSession().analysis;
  const { pause, seek } = usePlayback();
  const { centerSec, centerMidi, pannedSec, limits, scale } = viewport;
  const touchStart = useRef({ x: 0, y: 0 });
  const drag = useRef<Drag>(undefined);
  const isPinching = useRef(false);

  function findNoteAt(x: number, y: number): DetectedNote | undefined {
    return findTouchedNote(notes, commands.getMidi, viewport.getPointAt(x, y), scale);
  }

  function startNoteDrag(noteId: number): Drag {
    const { moveNote, releaseNote } = commands.startNoteDrag(noteId);
    return {
      move: (_offsetX, offsetY) => moveNote(-offsetY / scale.pointsPerSemitone),
      release: releaseNote,
      cancel() {
        moveNote(0);
        releaseNote();
      },
    };
  }

  function startPan(): Drag {
    const { pointsPerSec, pointsPerSemitone } = scale;
    const startSec = centerSec.value;
    const startMidi = centerMidi.value;
    return {
      move(offsetX, offsetY) {
        pannedSec.value = clamp(startSec - offsetX / pointsPerSec, ...limits.timeSec);
        centerMidi.value = clamp(startMidi + offsetY / pointsPerSemitone, ...limits.midi);
      },
      release(velocityX, velocityY) {
        pannedSec.value = withDecay({
          velocity: -velocityX,
          velocityFactor: 1 / pointsPerSec,
          clamp: limits.timeSec,
        });
        centerMidi.value = withDecay({
          velocity: velocityY,
          velocityFactor: 1 / pointsPerSemitone,
          clamp: limits.midi,
        });
      },
    };
  }

  function cancelDrag(): void {
    drag.current?.cancel?.();
    drag.current = undefined;
  }

  function releaseDrag(velocityX: number, velocityY: number): void {
    drag.current?.release(velocityX, velocityY);
    drag.current = undefined;
  }

  const dragGesture = usePanGesture({
    testID: 'graph-drag',
    disableReanimated: true,
    maxPointers: 1,
    minDistance: TOUCH_SLOP,
    onBegin: ({ x, y }) => {
      touchStart.current = { x, y };
      if (!viewport.isFollowing) {
        cancelAnimation(pannedSec);
        cancelAnimation(centerMidi);
      }
    },
    onActivate: ({ x, y }) => {
      if (isPinching.current) {
        return;
      }
      const start = touchStart.current;
      const isVertical = Math.abs(y - start.y) > Math.abs(x - start.x);
      const note = isVertical ? findNoteAt(start.x, start.y) : undefined;
      pause();
      viewport.stopFollowing();
      drag.current = note ? startNoteDrag(note.id) : startPan();
    },
    onUpdate: ({ x, y }) => drag.current?.move(x - touchStart.current.x, y - touchStart.current.y),
    onDeactivate: ({ canceled, velocityX, velocityY }) =>
      canceled ? cancelDrag() : releaseDrag(velocityX, velocityY),
  });
  const tapGesture = useTapGesture({
    testID: 'graph-tap',
    disableReanimated: true,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      const note = findNoteAt(x, y);
      if (note) {
        commands.playNote(note.id);
      } else {
        seek(viewport.getPointAt(x, y).timeSec);
      }
    },
  });
  // On iOS, a drag ignores a finger beyond `maxPointers` instead of being cancelled by it.
  const pinchGesture = usePinchZoom(viewport, isActive => {
    isPinching.current = isActive;
    cancelDrag();
  });
  // The center of a quick pinch barely moves, so the pinch must cancel the tap.
  return useCompetingGestures(useSimultaneousGestures(pinchGesture, dragGesture), tapGesture);
}
