import { useSyncExternalStore } from 'react';
import { findLatestEntry } from '@/domain/log-order';
import { getElapsedSeconds, getTickDelayMs, type Rest } from '@/domain/rest';
import { subscribeToClock } from '@/lib/subscribe-to-clock';
import { useStoreState, useSetting } from '@/store/store-hooks';

/** Returns the rest since the latest set, if any. The caller re-renders each second of it. */
export function useRest(): Rest | null {
  const durationSeconds = useSetting('restSeconds');
  const createdAt = useStoreState(
    state => findLatestEntry(state.entries, new Date())?.createdAt
  );
  const startTime = createdAt === undefined ? 0 : Date.parse(createdAt);
  const elapsedSeconds = useSyncExternalStore(
    onTick => subscribeToClock(now => getTickDelayMs(startTime, now), onTick),
    () => getElapsedSeconds(startTime, Date.now())
  );

  return elapsedSeconds === null
    ? null
    : { startTime, elapsedSeconds, durationSeconds };
}
