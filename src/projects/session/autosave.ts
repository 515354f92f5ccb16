import { throttle } from 'es-toolkit/function/throttle';

import type { UnsavedSettings } from './unsaved-settings';

/**
 * An edit must be on disk within 500 ms, and this leaves 200 ms for the write. A debounce would not
 * save at all during a long drag.
 */
const SAVE_INTERVAL_MS = 300;

const RETRY_INTERVAL_MS = 2000;

interface Autosave {
  scheduleSave(): void;
  saveNow(): Promise<void>;
}

/** Decides when an open project is saved. Aborting `signal` stops its timers. */
export function createAutosave(
  unsavedSettings: UnsavedSettings,
  projectId: string,
  signal: AbortSignal,
): Autosave {
  const scheduleSave = throttle(saveNow, SAVE_INTERVAL_MS, { edges: ['trailing'], signal });
  const scheduleRetry = throttle(saveNow, RETRY_INTERVAL_MS, { edges: ['trailing'], signal });

  async function saveNow(): Promise<void> {
    await unsavedSettings.saveProject(projectId);
    if (unsavedSettings.getSaveStatus(projectId) === 'failed') {
      scheduleRetry();
    }
  }

  // An earlier session of this project could not save its edits.
  if (unsavedSettings.getSaveStatus(projectId) !== 'saved') {
    scheduleSave();
  }

  return { scheduleSave, saveNow };
}
