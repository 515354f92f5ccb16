/** A hidden tab stands for a backgrounded app. Aborting `signal` removes the listener. */
export function addBackgroundListener(listener: () => void, signal: AbortSignal): void {
  document.addEventListener(
    'visibilitychange',
    () => document.visibilityState === 'hidden' && listener(),
    { signal },
  );
}
