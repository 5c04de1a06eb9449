import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  type ReactElement,
  type ReactNode,
  type Ref
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ListCardCell } from '@/components/ui/card';
import { DayHeader } from '@/features/log/components/day-header';
import { EntryRow } from '@/features/log/components/entry-row';
import { ExerciseRow } from '@/features/log/components/exercise-row';
import type { ExerciseItem } from '@/features/log/exercise-items';
import type { HistoryItem } from '@/features/log/history-items';
import { useToday } from '@/lib/use-today';
import { SPACE } from '@/theme/metrics';

export type LogListItem = HistoryItem | ExerciseItem;

/** How far beyond the screen rows are mounted, in points. */
const DRAW_DISTANCE = 250;

/** Lets the last rows scroll above the keyboard, which does not resize the window. */
function KeyboardSpacer(): ReactNode {
  const height = useKeyboardState(state => state.height);

  return <View style={{ height }} />;
}

interface LogListProps {
  ref?: Ref<FlashListRef<LogListItem>>;
  items: readonly LogListItem[];
  header: ReactElement;
  areEntryNamesShown?: boolean;
  onEndReached?: () => void;
}

export function LogList({
  ref,
  items,
  header,
  areEntryNamesShown = true,
  onEndReached
}: LogListProps): ReactNode {
  const today = useToday();
  // The first paint waits only for the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  function renderItem({ item }: { item: LogListItem }): ReactElement {
    if (item.type === 'day') {
      return <DayHeader day={item.day} today={today} />;
    }

    return (
      <ListCardCell isFirst={item.isFirstRow} isLast={item.isLastRow}>
        {item.type === 'entry' ? (
          <EntryRow
            entry={item.entry}
            isRecord={item.isRecord}
            isNameShown={areEntryNamesShown}
          />
        ) : (
          <ExerciseRow exercise={item.exercise} today={today} />
        )}
      </ListCardCell>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      drawDistance={drawDistance}
      ListHeaderComponent={header}
      ListFooterComponent={KeyboardSpacer}
      onEndReached={onEndReached}
      onEndReachedThreshold={5}
      keyboardShouldPersistTaps="handled"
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
