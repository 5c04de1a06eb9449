import { estimateOneRepMax } from '@/domain/one-rep-max';

export interface LogEntry {
  id: string;
  exercise: string;
  weightKg: number;
  reps: number;
  e1rmKg: number;
  /** In the form of `Date.toISOString`, so string order is time order. */
  createdAt: string;
}

/** Entries from oldest to newest; equal timestamps are in insertion order. */
export type Log = readonly LogEntry[];

/** The values that a lifter enters for one set. */
export type LiftSet = Pick<LogEntry, 'exercise' | 'weightKg' | 'reps'>;

export function createLogEntry({
  id,
  exercise,
  weightKg,
  reps,
  createdAt
}: Omit<LogEntry, 'e1rmKg'>): LogEntry {
  const e1rmKg = estimateOneRepMax(weightKg, reps).average;

  return { id, exercise, weightKg, reps, e1rmKg, createdAt };
}
