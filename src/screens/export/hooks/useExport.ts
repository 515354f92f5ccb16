import { useEffect, useRef, useState } from 'react';

import { useProjectServices } from '../../../context/app-context';
import { getErrorCode, type ErrorCode } from '../../../native/errors';
import type { ExportRequest } from '../../../projects/services';
import { useSession } from '../../editor/editor-context';

type ExportPhase =
  | { status: 'low-storage'; proceed(): void }
  | { status: 'rendering'; fraction: number }
  | { status: 'finished' }
  | { status: 'failed'; errorCode: ErrorCode };

export type ExportState = ExportPhase & { request: ExportRequest };

interface Export {
  /** Undefined while the singer is choosing. */
  state: ExportState | undefined;
  startExport(request: ExportRequest): void;
  /** Cancels the export, or dismisses its result. */
  reset(): void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(): Export {
  const { project, exportProject } = useSession();
  const { storage } = useProjectServices();
  const [state, setState] = useState<ExportState>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset(): void {
    controllerRef.current?.abort();
    setState(undefined);
  }

  async function runExport(request: ExportRequest, signal: AbortSignal): Promise<void> {
    function showPhase(phase: ExportPhase | undefined): void {
      if (!signal.aborted) {
        setState(phase && { ...phase, request });
      }
    }

    function showProgress(fraction: number): void {
      showPhase({ status: 'rendering', fraction });
    }

    try {
      if (await storage.isLowForSource(project.sourceBytes)) {
        await new Promise<void>(proceed => showPhase({ status: 'low-storage', proceed }));
      }
      showProgress(0);
      const outcome = await exportProject(request, { signal, onProgress: showProgress });
      showPhase(outcome === 'completed' ? { status: 'finished' } : undefined);
    } catch (error) {
      showPhase({ status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  function startExport(request: ExportRequest): void {
    const isRunning = controllerRef.current?.signal.aborted === false;
    if (!isRunning) {
      const controller = new AbortController();
      controllerRef.current = controller;
      runExport(request, controller.signal).finally(() => controller.abort());
    }
  }

  return { state, startExport, reset };
}
