import { AppError } from '../../../src/native/errors';

/** Takes a fraction from 0 to 1. Throws `cancelled` once the task is cancelled. */
export type ReportProgress = (fraction: number) => void;

/** Each progress event renders a screen. */
const MIN_PROGRESS_STEP = 0.01;

const runningTaskIds = new Set<number>();

export async function runTask(
  taskId: number,
  onProgress: (fraction: number) => void,
  task: (reportProgress: ReportProgress) => Promise<void>,
): Promise<void> {
  let reportedFraction = 0;
  const reportProgress: ReportProgress = fraction => {
    if (!runningTaskIds.has(taskId)) {
      throw new AppError('cancelled', `task ${taskId} was cancelled`);
    }
    if (fraction - reportedFraction >= MIN_PROGRESS_STEP) {
      reportedFraction = fraction;
      onProgress(Math.min(1, fraction));
    }
  };
  runningTaskIds.add(taskId);
  try {
    await task(reportProgress);
    reportProgress(1);
  } finally {
    runningTaskIds.delete(taskId);
  }
}

export function cancelTask(taskId: number): void {
  runningTaskIds.delete(taskId);
}
