import { isEqual } from 'es-toolkit/predicate/isEqual';
import { temporal } from 'zundo';
import { createStore } from 'zustand';

import type { Settings } from '../../audio/settings';
import type { SessionState } from '../services';

/** Steps share their unchanged parts, so this many cost little memory. */
const MAX_UNDO_STEPS = 500;

export type HistoryState = Pick<SessionState, 'settings' | 'canUndo' | 'canRedo'>;

export interface SettingsHistory {
  getSettings(): Settings;
  applyChanges(changes: Partial<Settings>): void;
  beginGroup(): void;
  endGroup(): void;
  undo(): void;
  redo(): void;
}

function setExpert(settings: Settings, expert: boolean): Settings {
  return { ...settings, tune: { ...settings.tune, expert } };
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

function shareUnchangedParts(previous: Settings, next: Settings): Settings {
  return reuseIfEqual(previous, {
    tune: reuseIfEqual(previous.tune, next.tune),
    mix: reuseIfEqual(previous.mix, next.mix),
    noteEdits: reuseIfEqual(previous.noteEdits, next.noteEdits),
  });
}

/** The Expert switch only reveals controls, so it is neither a step nor changed by one. */
export function createSettingsHistory(
  initialSettings: Settings,
  onChange: (state: HistoryState) => void,
): SettingsHistory {
  const trackedStore = createStore<Settings>()(
    temporal(() => setExpert(initialSettings, false), { limit: MAX_UNDO_STEPS, equality: isEqual }),
  );
  const { pause, resume, undo, redo } = trackedStore.temporal.getState();
  let settings = initialSettings;
  let groupStart: Settings | undefined;

  function publishState(): void {
    const { pastStates, futureStates } = trackedStore.temporal.getState();
    onChange({ settings, canUndo: pastStates.length > 0, canRedo: futureStates.length > 0 });
  }

  /** Replays the group as a single change, which is no step if the drag ended where it began. */
  function endGroup(): void {
    if (groupStart) {
      const groupEnd = trackedStore.getState();
      trackedStore.setState(groupStart);
      resume();
      trackedStore.setState(groupEnd);
      groupStart = undefined;
      publishState();
    }
  }

  function moveInHistory(move: () => void): void {
    endGroup();
    move();
    settings = shareUnchangedParts(
      settings,
      setExpert(trackedStore.getState(), settings.tune.expert),
    );
    publishState();
  }

  return {
    getSettings: () => settings,
    applyChanges(changes) {
      settings = shareUnchangedParts(settings, { ...settings, ...changes });
      trackedStore.setState(setExpert(settings, false));
      publishState();
    },
    beginGroup() {
      endGroup();
      groupStart = trackedStore.getState();
      pause();
    },
    endGroup,
    undo: () => moveInHistory(undo),
    redo: () => moveInHistory(redo),
  };
}
