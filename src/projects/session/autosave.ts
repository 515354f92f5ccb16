import { throttle } from 'es-toolkit/function/throttle';

import type { SessionState } from '../services';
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
  onStatusChange: (saveStatus: SessionState['saveStatus']) => void,
): Autosave {
  const saveSoon = throttle(saveNow, SAVE_INTERVAL_MS, { edges: ['trailing'], signal });
  const scheduleRetry = throttle(saveNow, RETRY_INTERVAL_MS, { edges: ['trailing'], signal });
  let hasFailed = false;

  function publishStatus(): void {
    if (hasFailed) {
      onStatusChange('failed');
    } else {
      onStatusChange(unsavedSettings.has(projectId) ? 'saving' : 'saved');
    }
  }

  async function saveNow(): Promise<void> {
    try {
      await unsavedSettings.saveProject(projectId);
      hasFailed = false;
    } catch {
      hasFailed = true;
      scheduleRetry();
    }
    publishStatus();
  }

  return {
    saveNow,
    scheduleSave() {
      saveSoon();
      publishStatus();
    },
  };
}
