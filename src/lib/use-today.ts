import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getDayStartTime(): number {
  return startOfDay(Date.now()).getTime();
}

function subscribeToDayChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDay(): void {
    clearTimeout(timer);
    timer = setTimeout(
      checkDay,
      endOfDay(Date.now()).getTime() + 1 - Date.now()
    );
    onChange();
  }

  checkDay();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDay);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the start of the local day; updates at midnight and on resume. */
export function useToday(): Date {
  const dayStartTime = useSyncExternalStore(
    subscribeToDayChange,
    getDayStartTime
  );

  return new Date(dayStartTime);
}
