import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stack } from '@/components/ui/stack';
import type { Log } from '@/domain/log-entry';
import { ExerciseSearch } from '@/features/log/components/exercise-search';
import { LogList, type LogListItem } from '@/features/log/components/log-list';
import { LogStats } from '@/features/log/components/log-stats';
import { createExerciseItems } from '@/features/log/exercise-items';
import { useHistory } from '@/features/log/hooks/use-history';
import { useLocale } from '@/i18n/locale';

const LOG_VIEWS = ['history', 'exercises'] as const;
type LogView = (typeof LOG_VIEWS)[number];

/**
 * The stats, then the history or the exercises. Both views share one list, so
 * switching keeps the scroll position and the screen reader's focus.
 */
export function LogBrowser({ log }: { log: Log }): ReactNode {
  const { messages, formatExerciseName } = useLocale();
  const listRef = useRef<FlashListRef<LogListItem>>(null);
  const [view, setView] = useState<LogView>('history');
  const [query, setQuery] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const history = useHistory(log);
  useScrollToTop(listRef);

  const isHistory = view === 'history';
  const items = isHistory
    ? history.items
    : createExerciseItems(log, query, formatExerciseName);

  function openSearch(): void {
    setIsSearchOpen(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsSearchOpen(false);
    setQuery('');
  }

  const header = (
    <Stack>
      {/* An open search takes their space, so its results are above the keyboard. */}
      {!isSearchOpen && (
        <>
          <LogStats log={log} />
          <SegmentedControl
            accessibilityLabel={messages.progress.logView}
            options={LOG_VIEWS.map(value => ({
              value,
              label: messages.progress[value]
            }))}
            value={view}
            onChange={setView}
          />
        </>
      )}
      {!isHistory && (
        <ExerciseSearch
          query={query}
          resultCount={items.length}
          isOpen={isSearchOpen}
          onChangeQuery={setQuery}
          onOpen={openSearch}
          onClose={closeSearch}
        />
      )}
    </Stack>
  );

  return (
    <LogList
      ref={listRef}
      items={items}
      header={header}
      onEndReached={isHistory ? history.loadOlderEntries : undefined}
    />
  );
}
