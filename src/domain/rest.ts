/** After this long the workout counts as over, and no timer is shown. */
const MAX_REST_SECONDS = 30 * 60;
const SECOND_MS = 1000;

/** Allows for a tick that a busy JavaScript thread delayed. */
const MAX_ALERT_DELAY_SECONDS = 1;

export interface Rest {
  /** The time of the latest set, in milliseconds since the epoch. */
  startTime: number;
  /** Whole seconds since `startTime`. */
  elapsedSeconds: number;
  /** 0 when the countdown is off. */
  durationSeconds: number;
}

export type RestPhase = 'stopwatch' | 'countdown' | 'finished';

export function getRestPhase({
  elapsedSeconds,
  durationSeconds
}: Rest): RestPhase {
  if (durationSeconds === 0) {
    return 'stopwatch';
  }

  return elapsedSeconds < durationSeconds ? 'countdown' : 'finished';
}

/** Returns the whole seconds since `startTime`, or null outside the 30 minutes after it. */
export function getElapsedSeconds(
  startTime: number,
  now: number
): number | null {
  const seconds = Math.floor((now - startTime) / SECOND_MS);

  return seconds >= 0 && seconds < MAX_REST_SECONDS ? seconds : null;
}

/** Returns the time until `getElapsedSeconds` changes, or null if it is null. */
export function getTickDelayMs(startTime: number, now: number): number | null {
  return getElapsedSeconds(startTime, now) === null
    ? null
    : SECOND_MS - ((now - startTime) % SECOND_MS);
}

/**
 * Returns whether the countdown in `previous` has just reached zero. It is false
 * if `current` is finished because of a suspension, another set or another duration.
 */
export function hasCountdownJustEnded(previous: Rest, current: Rest): boolean {
  return (
    getRestPhase(previous) === 'countdown' &&
    getRestPhase(current) === 'finished' &&
    previous.startTime === current.startTime &&
    previous.durationSeconds === current.durationSeconds &&
    current.elapsedSeconds - current.durationSeconds <= MAX_ALERT_DELAY_SECONDS
  );
}
