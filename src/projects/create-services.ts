import { AppState } from 'react-native';

import type { Device } from '../native/device';
import { createAnalyzer } from './analyzer';
import { createImporter } from './importer';
import { createLibrary } from './library';
import { RecordingDrafts } from './recording-drafts';
import { createServiceContext } from './service-context';
import type { ProjectServices } from './services';
import { SessionManager } from './session/session-manager';
import { createStorageMonitor } from './storage-monitor';

/** Call it once per launch: the services last as long as the process. */
export function createProjectServices(device: Device): ProjectServices {
  const context = createServiceContext(device);
  const { unsavedSettings } = context;
  const analyzer = createAnalyzer(context);
  const sessions = new SessionManager(context, analyzer);
  const drafts = new RecordingDrafts(context, analyzer);

  // The system can end a background app without notice. Returning to the app retries a failed save.
  AppState.addEventListener('change', () => unsavedSettings.saveAllProjects());

  return {
    library: createLibrary(context, analyzer, sessions, drafts),
    importer: {
      ...createImporter(context, analyzer),
      createRecordingDraft: (kind, name) => drafts.createDraft(kind, name),
    },
    analyzer,
    storage: createStorageMonitor(context),
    unsavedEdits: {
      store: unsavedSettings.store,
      saveAllProjects: () => unsavedSettings.saveAllProjects(),
    },
    openSession: projectId => sessions.openSession(projectId),
  };
}
