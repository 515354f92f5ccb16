import { createEngineParams } from '../../audio/engine-params';
import { subscribeToAbort, throwIfAborted } from '../../audio/tasks';
import { getErrorCode, ignoreFailure } from '../../native/errors';
import type { Analyzer } from '../analyzer';
import type { ServiceContext } from '../service-context';
import type { ProjectSession } from '../services';
import { loadProject } from './load-project';
import { createProjectSession } from './project-session';

interface CurrentProject {
  projectId: string;
  lifetime: AbortController;
}

/** There is one player, so at most one project is open or opening. */
export class SessionManager {
  private current: CurrentProject | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly analyzer: Analyzer,
  ) {}

  /** Rejects with `cancelled` if the project is closed or another is opened in the meantime. */
  async openSession(projectId: string): Promise<ProjectSession> {
    this.current?.lifetime.abort();
    const lifetime = new AbortController();
    this.current = { projectId, lifetime };
    subscribeToAbort(lifetime.signal, () => this.releaseCurrentProject());
    try {
      return await this.createSession(projectId, lifetime);
    } catch (error) {
      lifetime.abort();
      await ignoreFailure(this.showFailureInList(projectId, error));
      throw error;
    }
  }

  closeProject(projectId: string): void {
    if (this.current?.projectId === projectId) {
      this.current.lifetime.abort();
    }
  }

  private async createSession(
    projectId: string,
    lifetime: AbortController,
  ): Promise<ProjectSession> {
    const { cache, engine } = this.context;
    await cache.retainDecodedAudio(projectId);
    await this.analyzer.waitForAnalysis(projectId);
    const loaded = await loadProject(this.context, projectId);
    throwIfAborted(lifetime.signal);
    await engine.openPlayer(projectId, createEngineParams(loaded.settings, loaded.calibration));
    throwIfAborted(lifetime.signal);
    return createProjectSession(this.context, loaded, lifetime);
  }

  private releaseCurrentProject(): void {
    this.current = undefined;
    this.context.engine.closePlayer();
    this.context.unsavedSettings.saveAllProjects();
  }

  private async showFailureInList(projectId: string, error: unknown): Promise<void> {
    const { repository } = this.context;
    if (getErrorCode(error) === 'corrupt-analysis') {
      await repository.updateProject(projectId, { status: 'failed' });
    } else {
      await repository.refreshIndex([projectId]);
    }
  }
}
