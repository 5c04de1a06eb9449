import { createLogEntry } from '@/domain/log-entry';
import { createDefaultSettings } from '@/domain/settings';

let entryCount = 0;

/** `time` is any argument of `Date`; ISO 8601 text without an offset is local time. */
export function createTimestamp(time) {
  return new Date(time).toISOString();
}

/** `createdAt` is converted by `createTimestamp`. */
export function buildEntry({ createdAt = '2026-06-15T10:00', ...fields } = {}) {
  entryCount += 1;

  return createLogEntry({
    id: String(entryCount).padStart(21, '0'),
    exercise: 'Squat',
    weightKg: 100,
    reps: 5,
    createdAt: createTimestamp(createdAt),
    ...fields
  });
}

/** Builds an entry of one rep, whose estimate equals `weightKg`. */
export function buildSingle(createdAt, weightKg) {
  return buildEntry({ createdAt, weightKg, reps: 1 });
}

/** Builds one single for each of `weightsKg`, on consecutive days from 2026-06-01. */
export function buildDailySingles(weightsKg) {
  return weightsKg.map((weightKg, index) =>
    buildSingle(new Date(2026, 5, 1 + index, 10), weightKg)
  );
}

export function buildSettings(overrides = {}) {
  return { ...createDefaultSettings('en'), ...overrides };
}

export function buildState({ settings = {}, entries = [] } = {}) {
  return { settings: buildSettings(settings), entries };
}
