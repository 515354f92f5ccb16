import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../audio/audio-engine';
import { useProjectServices } from '../context/app-context';
import { getErrorCode, type ErrorCode } from '../native/errors';

export type FileTaskState =
  | { status: 'low-storage'; continueTask(): void }
  | { status: 'running'; fraction: number }
  | { status: 'completed' }
  | { status: 'failed'; errorCode: ErrorCode };

/** Resolves with the task's options once storage suffices or the user accepts the warning. */
type BeginWriting = (sourceBytes: number) => Promise<TaskOptions>;

/** `dismissed` means that the user closed a system dialog. */
type FileTask = (beginWriting: BeginWriting) => Promise<'completed' | 'dismissed'>;

export interface FileTaskControls {
  /** Undefined while there is nothing to show. */
  state: FileTaskState | undefined;
  /** Does nothing while another task runs. */
  runTask(task: FileTask): void;
  /** Cancels the task, or dismisses its result. */
  resetTask(): void;
}

/** Runs one import or export at a time. Unmounting cancels it. */
export function useFileTask(): FileTaskControls {
  const { storage } = useProjectServices();
  const [state, setState] = useState<FileTaskState>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function performTask(task: FileTask, signal: AbortSignal): Promise<void> {
    function showState(nextState: FileTaskState | undefined): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }

    async function beginWriting(sourceBytes: number): Promise<TaskOptions> {
      if (await storage.isLowForSource(sourceBytes)) {
        await new Promise<void>(continueTask => showState({ status: 'low-storage', continueTask }));
      }
      showState({ status: 'running', fraction: 0 });
      return { signal, onProgress: fraction => showState({ status: 'running', fraction }) };
    }

    try {
      const outcome = await task(beginWriting);
      showState(outcome === 'completed' ? { status: 'completed' } : undefined);
    } catch (error) {
      showState({ status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  function runTask(task: FileTask): void {
    const isRunning = controllerRef.current?.signal.aborted === false;
    if (!isRunning) {
      const controller = new AbortController();
      controllerRef.current = controller;
      performTask(task, controller.signal).finally(() => controller.abort());
    }
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    setState(undefined);
  }

  return { state, runTask, resetTask };
}
