import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '@/lib/subscribe-to-clock';

function getDayStartTime(): number {
  return startOfDay(Date.now()).getTime();
}

function subscribeToDayChange(onChange: () => void): () => void {
  return subscribeToClock(now => endOfDay(now).getTime() + 1 - now, onChange);
}

/** Returns the start of the local day; updates at midnight and on resume. */
export function useToday(): Date {
  const dayStartTime = useSyncExternalStore(
    subscribeToDayChange,
    getDayStartTime
  );

  return new Date(dayStartTime);
}
