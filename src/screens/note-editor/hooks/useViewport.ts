import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SEMITONES_PER_OCTAVE } from '../../../audio/scales';
import type { AnalysisResult } from '../../../native/audio-module';
import {
  getZoomedScale,
  type GraphScale,
  type GraphViewport,
} from '../../editor/components/pitch-graph/graph-geometry';
import { useVoiceCenter } from '../../editor/components/pitch-graph/useVoiceCenter';
import { usePlayback, useSession } from '../../editor/editor-context';
import type { GraphPoint } from '../note-touch';
import { getInitialZoomLevel, NOTE_EDITOR_SCALE } from '../zoom-levels';

/** A revealed point ends within this fraction of the graph's size from its center. */
const REVEAL_FRACTION = 0.25;

/** The lowest and highest values of the viewport's center. */
interface PanLimits {
  timeSec: [number, number];
  midi: [number, number];
}

export interface MovableViewport extends GraphViewport {
  centerMidi: SharedValue<number>;
  zoomLevel: SharedValue<number>;
  /** Sets `centerSec` after `stopFollowing`. */
  pannedSec: SharedValue<number>;
  isFollowing: boolean;
  limits: PanLimits;
  size: { width: number; height: number };
  /** The whole level at which `zoomLevel` comes to rest, and its scale. */
  restingZoomLevel: number;
  scale: GraphScale;
  handleLayout(event: LayoutChangeEvent): void;
  /** If `keptPoint` is in view, it stays in view. */
  zoomToLevel(level: number, keptPoint?: GraphPoint): void;
  /** Holds the graph still until the user next plays or seeks. */
  stopFollowing(): void;
  revealPoint(point: GraphPoint): void;
  /** `x` and `y` are measured from the graph's top left corner. */
  getPointAt(x: number, y: number): GraphPoint;
}

function computePanLimits({ notes, durationSec }: AnalysisResult): PanLimits {
  const pitches = notes.map(note => note.targetMidi);
  return {
    timeSec: [0, durationSec],
    midi: [
      Math.min(...pitches) - SEMITONES_PER_OCTAVE,
      Math.max(...pitches) + SEMITONES_PER_OCTAVE,
    ],
  };
}

/** A viewport that follows the playhead and the voice until the user moves it or picks a note. */
export function useViewport(): MovableViewport {
  const { analysis } = useSession();
  const { positionSec, store } = usePlayback();
  const { height: windowHeight } = useWindowDimensions();
  const limits = useMemo(() => computePanLimits(analysis), [analysis]);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isFollowing, setIsFollowing] = useState(true);
  const [restingZoomLevel, setRestingZoomLevel] = useState(getInitialZoomLevel(windowHeight));
  const scale = getZoomedScale(NOTE_EDITOR_SCALE, restingZoomLevel);

  const zoomLevel = useSharedValue(restingZoomLevel);
  const pannedSec = useSharedValue(0);
  const playheadWeight = useSharedValue(1);
  const centerMidi = useVoiceCenter(size.height / scale.pointsPerSemitone, isFollowing);
  const centerSec = useDerivedValue(
    () => pannedSec.value + (positionSec.value - pannedSec.value) * playheadWeight.value,
  );

  useEffect(() => {
    if (isFollowing) {
      return;
    }
    return store.subscribe((state, previous) => {
      if (state.playOrSeekCount !== previous.playOrSeekCount) {
        playheadWeight.value = withTiming(1);
        setIsFollowing(true);
      }
    });
  }, [isFollowing, playheadWeight, store]);

  function stopFollowing(): void {
    pannedSec.value = centerSec.value;
    playheadWeight.value = 0;
    setIsFollowing(false);
  }

  function isPointVisible({ timeSec, midi }: GraphPoint): boolean {
    return (
      Math.abs(timeSec - centerSec.value) * scale.pointsPerSec < size.width / 2 &&
      Math.abs(midi - centerMidi.value) * scale.pointsPerSemitone < size.height / 2
    );
  }

  function scrollToPoint({ timeSec, midi }: GraphPoint, finalScale: GraphScale): void {
    const radiusSec = (REVEAL_FRACTION * size.width) / finalScale.pointsPerSec;
    const radiusSemitones = (REVEAL_FRACTION * size.height) / finalScale.pointsPerSemitone;
    pannedSec.value = withTiming(clamp(centerSec.value, timeSec - radiusSec, timeSec + radiusSec));
    centerMidi.value = withTiming(
      clamp(centerMidi.value, midi - radiusSemitones, midi + radiusSemitones),
    );
  }

  return {
    baseScale: NOTE_EDITOR_SCALE,
    centerSec,
    centerMidi,
    zoomLevel,
    pannedSec,
    limits,
    size,
    restingZoomLevel,
    scale,
    isFollowing,
    stopFollowing,
    handleLayout: event => setSize(event.nativeEvent.layout),
    zoomToLevel(level, keptPoint) {
      if (keptPoint && !isFollowing && isPointVisible(keptPoint)) {
        scrollToPoint(keptPoint, getZoomedScale(NOTE_EDITOR_SCALE, level));
      }
      zoomLevel.value = withTiming(level);
      setRestingZoomLevel(level);
    },
    revealPoint(point) {
      stopFollowing();
      scrollToPoint(point, scale);
    },
    getPointAt: (x, y) => ({
      timeSec: centerSec.value + (x - size.width / 2) / scale.pointsPerSec,
      midi: centerMidi.value - (y - size.height / 2) / scale.pointsPerSemitone,
    }),
  };
}
