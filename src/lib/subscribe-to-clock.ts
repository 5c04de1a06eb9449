import { AppState } from 'react-native';

/**
 * Calls `onTick` now, when the app resumes, and after each delay that
 * `getDelayMs` returns, until it returns null. Returns the unsubscribe function.
 */
export function subscribeToClock(
  getDelayMs: (now: number) => number | null,
  onTick: () => void
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runTick(): void {
    const delayMs = getDelayMs(Date.now());
    clearTimeout(timer);

    if (delayMs !== null) {
      timer = setTimeout(runTick, delayMs);
    }

    onTick();
  }

  runTick();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', runTick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
