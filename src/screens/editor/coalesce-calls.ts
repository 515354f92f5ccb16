/**
 * Returns a function that starts `task`. Calls made while it runs cause one more run afterwards, so
 * `task` never overlaps itself and always sees the latest state.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;

  return async () => {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
