import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { PressableRow } from '@/components/ui/pressable-row';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { LogEntry } from '@/domain/log-entry';
import { SwipeToDelete } from '@/features/log/components/swipe-to-delete';
import { formatSet } from '@/features/log/format-set';
import { useDeleteEntry } from '@/features/log/hooks/use-delete-entry';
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

export function EntryRow({
  entry,
  isRecord,
  isNameShown
}: EntryRowProps): ReactNode {
  const {
    messages,
    formatEstimate,
    formatExerciseName,
    formatLoggedWeight,
    formatTime
  } = useLocale();
  const navigation = useStackNavigation();
  const deleteEntry = useDeleteEntry();
  const unit = useSetting('unit');

  const name = formatExerciseName(entry.exercise);
  const setText = formatSet(
    formatLoggedWeight(entry.weightKg, unit),
    entry.reps
  );
  const estimateText = messages.log.estimate(
    formatEstimate(entry.e1rmKg, unit)
  );
  const timeText = formatTime(new Date(entry.createdAt));
  const description = [
    isNameShown && name,
    setText,
    estimateText,
    timeText,
    isRecord && messages.log.record
  ]
    .filter(Boolean)
    .join(', ');
  const estimate = (
    <Text variant="caption" color="mutedText" isTabular style={styles.trailing}>
      {estimateText}
    </Text>
  );

  return (
    <SwipeToDelete entryId={entry.id} onDelete={deleteEntry}>
      <PressableRow
        hasChevron={false}
        aria-label={description}
        accessibilityHint={messages.log.editHint}
        accessibilityActions={[
          { name: 'delete', label: messages.common.delete }
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            deleteEntry(entry.id);
          }
        }}
        onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
      >
        <View style={styles.lines}>
          <SplitRow style={styles.line}>
            {isNameShown && <Text>{name}</Text>}
            <Text
              variant="strong"
              isTabular
              style={isNameShown && styles.trailing}
            >
              {setText}
            </Text>
            {!isNameShown && estimate}
          </SplitRow>
          <SplitRow style={[styles.line, styles.detailLine]}>
            <Text variant="caption" color="mutedText" isTabular>
              {timeText}
            </Text>
            {isRecord && (
              <Badge label={messages.log.recordMark} tone="success" />
            )}
            {isNameShown && estimate}
          </SplitRow>
        </View>
      </PressableRow>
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
