import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { MAX_DURATION_SEC, SILENCE_DB } from '../../../audio/limits';
import type { ReadonlyStore } from '../../../projects/services';
import type { CaptureSource } from '../capture-source';
import { READING_INTERVAL_MS } from '../input-level';

/** Fills the waveform of the widest phone. */
const HISTORY_LENGTH = 80;

interface InputReadings {
  durationSec: number;
  /** Since the take started. */
  readingCount: number;
  /** The latest readings, oldest first. */
  peaksDb: number[];
}

export type ReadingStore = ReadonlyStore<InputReadings>;

const NO_READINGS: InputReadings = { durationSec: 0, readingCount: 0, peaksDb: [] };

/** Polls `source` into a store, so that a reading renders only the views that show it. */
export function useInputReadings(source: CaptureSource, isRecording: boolean): ReadingStore {
  const [store] = useState(() => createStore(() => NO_READINGS));

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const timer = setInterval(async () => {
      const durationSec = Math.min(source.getDurationSec(), MAX_DURATION_SEC);
      // A meter that fails must not disturb the take.
      const peakDb = await source.getPeakDb().catch(() => SILENCE_DB);
      store.setState(({ readingCount, peaksDb }) => ({
        durationSec,
        readingCount: readingCount + 1,
        peaksDb: [...peaksDb, peakDb].slice(-HISTORY_LENGTH),
      }));
    }, READING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [source, isRecording, store]);

  return store;
}
