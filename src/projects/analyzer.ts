import { createStore } from 'zustand';

import { getErrorCode } from '../native/errors';
import { analyzeProject } from './analyze-project';
import type { ServiceContext } from './service-context';
import type { AnalysisJob, ProjectAnalyzer } from './services';

export interface Analyzer extends ProjectAnalyzer {
  /** Resolves once the project has no running job, whatever its outcome. */
  waitForAnalysis(projectId: string): Promise<void>;
}

interface AnalysisRun {
  controller: AbortController;
  completion: Promise<void>;
}

export function createAnalyzer(context: ServiceContext): Analyzer {
  const store = createStore<Partial<Record<string, AnalysisJob>>>(() => ({}));
  const runs = new Map<string, AnalysisRun>();

  async function waitForAnalysis(projectId: string): Promise<void> {
    await runs.get(projectId)?.completion;
  }

  async function runJob(projectId: string, controller: AbortController): Promise<void> {
    function publishJob(job: AnalysisJob): void {
      if (runs.get(projectId)?.controller !== controller) {
        return;
      }
      if (job.status !== 'running') {
        runs.delete(projectId);
      }
      store.setState({ [projectId]: job });
    }

    // A cancelled job of the same project may still be writing its files.
    await waitForAnalysis(projectId);
    try {
      const analysis = await analyzeProject(context, projectId, {
        signal: controller.signal,
        onProgress: progress => publishJob({ status: 'running', ...progress }),
      });
      publishJob({ status: 'finished', analysis });
    } catch (error) {
      publishJob({ status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  return {
    store,
    waitForAnalysis,
    startAnalysis(projectId) {
      const run = runs.get(projectId);
      if (run && !run.controller.signal.aborted) {
        return;
      }
      const controller = new AbortController();
      runs.set(projectId, { controller, completion: runJob(projectId, controller) });
      store.setState({ [projectId]: { status: 'running', stage: 'decoding', fraction: 0 } });
    },
    cancelAnalysis: projectId => runs.get(projectId)?.controller.abort(),
  };
}
