import { throttle } from 'es-toolkit/function/throttle';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Settings } from '../../../audio/settings';
import { subscribeToAbort } from '../../../audio/tasks';
import type { NoteTarget } from '../../../native/audio-module';
import type { ProjectSession, ReadonlyStore } from '../../../projects/services';

/** Each fetch converts every note, which is too much work for each frame of a drag. */
const FETCH_INTERVAL_MS = 100;

/** Indexed by note id. */
export type NoteTargetStore = ReadonlyStore<NoteTarget[]>;

function getTargetInputs({ tune, noteEdits }: Settings): unknown[] {
  const { key, scale, referenceHz, matchVoice, offKeyMode, correctionAmount } = tune;
  return [key, scale, referenceHz, matchVoice, offKeyMode, correctionAmount, noteEdits];
}

/** Follows the engine's note targets until `signal` aborts. */
export async function createNoteTargetStore(
  session: ProjectSession,
  signal: AbortSignal,
): Promise<NoteTargetStore> {
  const initialTargets = await session.player.getNoteTargets();
  const store = createStore(() => initialTargets);

  async function fetchTargets(): Promise<void> {
    const targets = await session.player.getNoteTargets();
    if (!signal.aborted) {
      store.setState(targets, true);
    }
  }

  const scheduleFetch = throttle(fetchTargets, FETCH_INTERVAL_MS, { signal });
  const unsubscribe = session.store.subscribe((state, previous) => {
    if (!shallow(getTargetInputs(state.settings), getTargetInputs(previous.settings))) {
      scheduleFetch();
    }
  });
  subscribeToAbort(signal, unsubscribe);
  return store;
}
