import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useNoteTargetStore, usePlayback, useSession } from '../../editor-context';
import { findVoiceCenter } from './voice-range';

/** It starts at full speed, so that a run of new targets does not stall it. */
const FOLLOW_TIMING = { duration: 500, easing: Easing.out(Easing.quad) };

/** The pitch at the graph's vertical center. It follows the voice while `isFollowing` is true. */
export function useVoiceCenter(
  visibleSemitones: number,
  isFollowing: boolean,
): SharedValue<number> {
  const { notes } = useSession().analysis;
  const { store } = usePlayback();
  const targetStore = useNoteTargetStore();
  const centerMidi = useSharedValue(() =>
    findVoiceCenter(notes, targetStore.getState(), {
      positionSec: store.getState().readout.positionSec,
      visibleSemitones,
    }),
  );

  useEffect(() => {
    if (!isFollowing) {
      return;
    }
    let destinationMidi: number | undefined;

    function followVoice(): void {
      const { positionSec } = store.getState().readout;
      const nextMidi = findVoiceCenter(notes, targetStore.getState(), {
        positionSec,
        visibleSemitones,
        centerMidi: destinationMidi,
      });
      if (nextMidi !== destinationMidi) {
        destinationMidi = nextMidi;
        centerMidi.value = withTiming(nextMidi, FOLLOW_TIMING);
      }
    }

    followVoice();
    const subscriptions = [store.subscribe(followVoice), targetStore.subscribe(followVoice)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [centerMidi, isFollowing, notes, store, targetStore, visibleSemitones]);

  return centerMidi;
}
