import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCardCell } from '@/components/ui/card';
import type { Log } from '@/domain/log-entry';
import { findRecordIds } from '@/domain/records';
import { getRecentEntries } from '@/domain/training-days';
import { DayHeader } from '@/features/log/components/day-header';
import { EntryRow } from '@/features/log/components/entry-row';
import { createHistoryItems } from '@/features/log/history-items';
import { useToday } from '@/lib/use-today';
import { SPACE } from '@/theme/metrics';

/**
 * FlashList lays out all of its data on each change, so it starts with the
 * newest entries, and their count doubles whenever the end comes near.
 */
const INITIAL_ENTRY_COUNT = 250;

interface HistoryListProps {
  /** A whole log, or all entries of one exercise. */
  log: Log;
  header: ReactElement;
}

export function HistoryList({ log, header }: HistoryListProps): ReactNode {
  const today = useToday();
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const recordIds = findRecordIds(log);

  function loadOlderEntries(): void {
    if (entryCount < log.length) {
      setEntryCount(entryCount * 2);
    }
  }

  return (
    <FlashList
      data={createHistoryItems(getRecentEntries(log, entryCount))}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeader day={item.day} today={today} />
        ) : (
          <ListCardCell isFirst={item.isFirstRow} isLast={item.isLastRow}>
            <EntryRow
              entry={item.entry}
              isRecord={recordIds.has(item.entry.id)}
            />
          </ListCardCell>
        )
      }
      ListHeaderComponent={header}
      onEndReached={loadOlderEntries}
      onEndReachedThreshold={5}
      // The default would keep a new entry hidden above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      testID="history-list"
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: 80
  }
});
