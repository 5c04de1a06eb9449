import { createLogEntry } from '@/domain/log-entry';
import { createDefaultSettings } from '@/domain/settings';

let entryCount = 0;

/** `createdAt` is any ISO 8601 text; without an offset it is local time. */
export function buildEntry({ createdAt = '2026-06-15T10:00', ...fields } = {}) {
  entryCount += 1;

  return createLogEntry({
    id: String(entryCount).padStart(21, '0'),
    exercise: 'Squat',
    weightKg: 100,
    reps: 5,
    createdAt: new Date(createdAt).toISOString(),
    ...fields
  });
}

export function buildSettings(overrides = {}) {
  return { ...createDefaultSettings('en'), ...overrides };
}

export function buildState({ settings = {}, entries = [] } = {}) {
  return { settings: buildSettings(settings), entries };
}
