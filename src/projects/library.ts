import { ignoreFailure } from '../native/errors';
import type { Analyzer } from './analyzer';
import { copyProject } from './copy-project';
import { createTimestamp, projectNameSchema } from './project';
import { shortenProjectName } from './project-name';
import type { RecordingDrafts } from './recording-drafts';
import type { ServiceContext } from './service-context';
import type { ProjectLibrary } from './services';
import type { SessionManager } from './session/session-manager';
import { findEntryIds } from './storage/layout';

export function createLibrary(
  context: ServiceContext,
  analyzer: Analyzer,
  sessions: SessionManager,
  drafts: RecordingDrafts,
): ProjectLibrary {
  const { cache, device, repository, staging, unsavedSettings } = context;
  const { store } = context.list;
  /** By the id of the original. */
  const pendingDuplicates = new Map<string, Promise<void>>();

  async function loadProjects(): Promise<void> {
    try {
      await repository.loadIndex();
      // An empty index proves nothing, and "No projects yet" would alarm a singer who has some.
      store.setState(({ projects }) => ({ status: projects.length > 0 ? 'ready' : 'loading' }));
      const entryNames = await repository.reconcileIndex();
      await Promise.all([
        staging.deleteAbandonedDirectories(findEntryIds(entryNames, 'partial')),
        ignoreFailure(device.documentPicker.deletePartialCopies()),
        cache.deleteOldExports(),
        cache.trimDecodedAudio(),
      ]);
      await drafts.recoverTakes(findEntryIds(entryNames, 'recording'));
      store.setState({ status: 'ready' });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  async function createDuplicate(projectId: string, name: string): Promise<void> {
    const duplicate = await copyProject(context, projectId, shortenProjectName(name));
    if (duplicate.status === 'analyzing') {
      analyzer.startAnalysis(duplicate.id);
    }
  }

  async function stopProjectWork(projectId: string): Promise<void> {
    sessions.closeProject(projectId);
    analyzer.cancelAnalysis(projectId);
    await analyzer.waitForAnalysis(projectId);
    // A duplicate is allowed to finish, because the singer expects it to outlive the original.
    await ignoreFailure(pendingDuplicates.get(projectId));
  }

  async function deleteProjects(projectIds: string[]): Promise<void> {
    await Promise.all(projectIds.map(stopProjectWork));
    await repository.removeProjects(projectIds);
    projectIds.forEach(id => unsavedSettings.discardSnapshot(id));
    await Promise.all(projectIds.map(id => cache.deleteProjectFiles(id)));
    // The freed space may be what a failed save needed.
    await unsavedSettings.saveAllProjects();
  }

  return {
    store,
    loadProjects,
    async renameProject(projectId, name) {
      const changes = { name: projectNameSchema.parse(name), updatedAt: createTimestamp() };
      await repository.updateProject(projectId, changes);
    },
    duplicateProject(projectId, name) {
      // A double tap joins the first call.
      const duplication =
        pendingDuplicates.get(projectId) ??
        createDuplicate(projectId, name).finally(() => pendingDuplicates.delete(projectId));
      pendingDuplicates.set(projectId, duplication);
      return duplication;
    },
    deleteProject: projectId => deleteProjects([projectId]),
    async deleteAllProjects() {
      await Promise.allSettled([...pendingDuplicates.values()]);
      await deleteProjects(findEntryIds(await repository.reconcileIndex(), 'project'));
    },
  };
}
