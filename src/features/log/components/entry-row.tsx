import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { PressableRow } from '@/components/ui/pressable-row';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { LogEntry } from '@/domain/log-entry';
import { SwipeToDelete } from '@/features/log/components/swipe-to-delete';
import { useDeleteEntry } from '@/features/log/hooks/use-delete-entry';
import { formatSet } from '@/i18n/format-set';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

interface EntryRowProps {
  entry: LogEntry;
  isRecord: boolean;
  /** False in the history of one exercise, whose screen already names it. */
  isNameShown: boolean;
}

interface EntryTexts {
  /** Null hides the name. */
  name: string | null;
  set: string;
  estimate: string;
  time: string;
}

function useEntryTexts(entry: LogEntry, isNameShown: boolean): EntryTexts {
  const locale = useLocale();
  const unit = useSetting('unit');

  return {
    name: isNameShown ? locale.formatExerciseName(entry.exercise) : null,
    set: formatSet(locale.formatLoggedWeight(entry.weightKg, unit), entry.reps),
    estimate: locale.messages.log.estimate(
      locale.formatEstimate(entry.e1rmKg, unit)
    ),
    time: locale.formatTime(new Date(entry.createdAt))
  };
}

interface EntryLinesProps {
  texts: EntryTexts;
  isRecord: boolean;
}

function EntryLines({ texts, isRecord }: EntryLinesProps): ReactNode {
  const { log } = useLocale().messages;
  const hasName = texts.name !== null;
  const estimate = (
    <Text variant="caption" color="mutedText" isTabular style={styles.trailing}>
      {texts.estimate}
    </Text>
  );

  return (
    <View style={styles.lines}>
      <SplitRow style={styles.line}>
        {hasName && <Text>{texts.name}</Text>}
        <Text variant="strong" isTabular style={hasName && styles.trailing}>
          {texts.set}
        </Text>
        {!hasName && estimate}
      </SplitRow>
      <SplitRow style={[styles.line, styles.detailLine]}>
        <Text variant="caption" color="mutedText" isTabular>
          {texts.time}
        </Text>
        {isRecord && <Badge label={log.recordMark} tone="success" />}
        {hasName && estimate}
      </SplitRow>
    </View>
  );
}

export function EntryRow({
  entry,
  isRecord,
  isNameShown
}: EntryRowProps): ReactNode {
  const { common, log } = useLocale().messages;
  const navigation = useStackNavigation();
  const deleteEntry = useDeleteEntry();
  const texts = useEntryTexts(entry, isNameShown);
  const description = [...Object.values(texts), isRecord && log.record]
    .filter(Boolean)
    .join(', ');

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === 'delete') {
      deleteEntry(entry.id);
    }
  }

  return (
    <SwipeToDelete entryId={entry.id} onDelete={deleteEntry}>
      {isSwiping => (
        <PressableRow
          hasChevron={false}
          disabled={isSwiping}
          aria-label={description}
          accessibilityHint={log.editHint}
          accessibilityActions={[{ name: 'delete', label: common.delete }]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() =>
            navigation.navigate('EditEntry', { entryId: entry.id })
          }
        >
          <EntryLines texts={texts} isRecord={isRecord} />
        </PressableRow>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { justifyContent: 'flex-start', columnGap: SPACE.sm, rowGap: 0 },
  // As tall as a badge, so that a record does not change the row's height.
  detailLine: { minHeight: 22 },
  trailing: { marginLeft: 'auto', textAlign: 'right' }
});
