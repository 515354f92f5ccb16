import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createEngineParams } from '../../audio/engine-params';
import { subscribeToAbort } from '../../audio/tasks';
import type { EngineParams } from '../../native/audio-module';
import { estimateExportBytes } from '../export/export-size';
import { createExporter } from '../export/exporter';
import type { ServiceContext } from '../service-context';
import type { ProjectSession, SessionState } from '../services';
import { createAutosave } from './autosave';
import type { LoadedProject } from './load-project';
import { createSettingsEditor } from './settings-editor';
import { createSettingsHistory, type HistoryState } from './settings-history';

/** The player must have the project open. The session is closed by aborting `lifetime`. */
export function createProjectSession(
  context: ServiceContext,
  { project, analysis, settings, hasLostSettings, calibration }: LoadedProject,
  lifetime: AbortController,
): ProjectSession {
  const { device, engine, layout, unsavedSettings } = context;
  const { signal } = lifetime;
  const store = createStore<SessionState>(() => ({
    settings,
    canUndo: false,
    canRedo: false,
    saveStatus: unsavedSettings.getSaveStatus(project.id),
  }));
  const history = createSettingsHistory(settings, applyHistoryState);
  const autosave = createAutosave(unsavedSettings, project.id, signal);
  const unsubscribe = unsavedSettings.store.subscribe(() =>
    updateState({ saveStatus: unsavedSettings.getSaveStatus(project.id) }),
  );
  subscribeToAbort(signal, unsubscribe);

  function updateState(changes: Partial<SessionState>): void {
    if (!shallow(store.getState(), { ...store.getState(), ...changes })) {
      store.setState(changes);
    }
  }

  function getParams(): EngineParams {
    return createEngineParams(history.getSettings(), calibration);
  }

  function applyHistoryState(state: HistoryState): void {
    // After closing, the player may belong to another project.
    if (signal.aborted) {
      return;
    }
    if (state.settings !== store.getState().settings) {
      // Before the store, because its listeners ask the player for the new targets.
      engine.setParams(getParams());
      unsavedSettings.setSnapshot(project.id, { settings: state.settings, notes: analysis.notes });
      autosave.scheduleSave();
    }
    updateState(state);
  }

  return {
    ...createSettingsEditor(history, analysis.notes.length),
    project,
    analysis,
    hasLostSettings,
    sourceUri: device.fileStore.getFileUri(
      layout.getProjectFilePath(project.id, project.sourcePath),
    ),
    player: engine,
    store,
    saveNow: autosave.saveNow,
    estimateExportBytes: format => estimateExportBytes(project, history.getSettings().mix, format),
    exportProject: createExporter(context, project.id, getParams, signal),
    close: () => lifetime.abort(),
  };
}
