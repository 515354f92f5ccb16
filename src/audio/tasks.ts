import { AppError } from '../native/errors';
import type { TaskOptions } from './audio-engine';

interface TaskOwner {
  cancelTask(taskId: number): void;
}

let lastTaskId = 0;

function createCancellationError(): AppError {
  return new AppError('cancelled', 'signal was aborted');
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}

/** Calls `listener` at once if `signal` is already aborted. Returns the function that unsubscribes. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): () => void {
  if (signal?.aborted) {
    listener();
  }
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Stops waiting for work that cannot be cancelled. */
export function rejectOnAbort<Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(createCancellationError()));
    work.then(resolve, reject).finally(unsubscribe);
  });
}

/** Options for the step that covers `startFraction` to `endFraction` of a task's progress. */
export function scaleProgress(
  { signal, onProgress }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

/** Gives a native task its id, and connects it to `signal` and `onProgress`. */
export async function runNativeTask<Result, Progress>(
  owner: TaskOwner,
  { signal, onProgress }: TaskOptions<Progress>,
  startTask: (taskId: number, reportProgress: (progress: Progress) => void) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  const taskId = ++lastTaskId;
  const unsubscribe = subscribeToAbort(signal, () => owner.cancelTask(taskId));
  let isSettled = false;
  try {
    const result = await startTask(taskId, progress => {
      // Progress comes from another thread, so it can arrive after the result.
      if (!isSettled) {
        onProgress?.(progress);
      }
    });
    throwIfAborted(signal);
    return result;
  } finally {
    isSettled = true;
    unsubscribe();
  }
}
