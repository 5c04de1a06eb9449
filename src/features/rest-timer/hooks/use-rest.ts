import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getElapsedSeconds, MAX_REST_SECONDS, type Rest } from '@/domain/rest';
import { useAppState, useSetting } from '@/store/store-hooks';

const SECOND_MS = 1000;

/** Calls `onTick` at each whole second after `startTime`, until `MAX_REST_SECONDS`. */
function subscribeToTicks(startTime: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runTick(): void {
    const elapsedMs = Date.now() - startTime;
    clearTimeout(timer);

    if (elapsedMs < MAX_REST_SECONDS * SECOND_MS) {
      timer = setTimeout(runTick, SECOND_MS - (elapsedMs % SECOND_MS));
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

/** Returns the rest since the newest set, if any. The caller re-renders each second of it. */
export function useRest(): Rest | null {
  const durationSeconds = useSetting('restSeconds');
  const createdAt = useAppState(state => state.entries.at(-1)?.createdAt);
  const startTime = createdAt === undefined ? 0 : Date.parse(createdAt);
  const elapsedSeconds = useSyncExternalStore(
    onTick => subscribeToTicks(startTime, onTick),
    () => getElapsedSeconds(startTime, Date.now())
  );

  return elapsedSeconds === null
    ? null
    : { startTime, elapsedSeconds, durationSeconds };
}
