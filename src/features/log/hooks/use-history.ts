import { useState } from 'react';
import type { Log } from '@/domain/log-entry';
import { findRecordIds } from '@/domain/records';
import { getRecentEntries } from '@/domain/training-days';
import {
  createHistoryItems,
  type HistoryItem
} from '@/features/log/history-items';

/**
 * FlashList lays out all of its data on each change, so it starts with the
 * newest entries, and their count doubles whenever the end comes near.
 */
const INITIAL_ENTRY_COUNT = 250;

interface History {
  items: HistoryItem[];
  loadOlderEntries: () => void;
}

/** `log` is a whole log, or all entries of one exercise. */
export function useHistory(log: Log): History {
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);

  function loadOlderEntries(): void {
    if (entryCount < log.length) {
      setEntryCount(entryCount * 2);
    }
  }

  return {
    items: createHistoryItems(
      getRecentEntries(log, entryCount),
      findRecordIds(log)
    ),
    loadOlderEntries
  };
}
