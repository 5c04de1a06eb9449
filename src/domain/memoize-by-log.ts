import type { Log } from '@/domain/log-entry';

/**
 * Caches `derive` for each log array. Logs are immutable, so all screens share
 * one pass over a log, and the result is freed with it.
 */
export function memoizeByLog<Result extends object>(
  derive: (log: Log) => Result
): (log: Log) => Result {
  const cache = new WeakMap<Log, Result>();

  return log => {
    const result = cache.get(log) ?? derive(log);
    cache.set(log, result);

    return result;
  };
}
