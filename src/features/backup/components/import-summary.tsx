import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SplitRow } from '@/components/ui/split-row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_EXERCISE_NAME_LENGTH } from '@/domain/exercise-name';
import type { Log } from '@/domain/log-entry';
import type { ImportPlan, SkippedRows } from '@/features/backup/import-plan';
import type { Messages } from '@/i18n/en';
import { useLocale, type Locale } from '@/i18n/locale';
import { useAnnouncement } from '@/lib/use-announcement';
import { SPACE } from '@/theme/metrics';

function formatDateRange(entries: Log, { formatDate }: Locale): string {
  const firstDate = formatDate(new Date(entries[0]!.createdAt));
  const lastDate = formatDate(new Date(entries.at(-1)!.createdAt));

  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

function AddedSetsCard({ entries }: { entries: Log }): ReactNode {
  const locale = useLocale();
  const { backup } = locale.messages;
  const count = locale.formatNumber(entries.length);
  const detail =
    entries.length > 0 ? formatDateRange(entries, locale) : backup.noNewSets;
  const description = `${backup.setsToAdd}, ${count}, ${detail}`;

  useAnnouncement(description);

  return (
    <Card accessible aria-label={description} style={styles.readout}>
      <Text variant="caption" color="mutedText">
        {backup.setsToAdd}
      </Text>
      <Text variant="readout">{count}</Text>
      <Text color="mutedText">{detail}</Text>
    </Card>
  );
}

interface CountRowProps {
  label: string;
  count: number;
  detail?: string;
}

function CountRow({ label, count, detail }: CountRowProps): ReactNode {
  const countText = useLocale().formatNumber(count);

  return (
    <View
      accessible
      aria-label={[label, countText, detail].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <SplitRow>
        <Text>{label}</Text>
        <Text variant="strong" isTabular>
          {countText}
        </Text>
      </SplitRow>
      {detail !== undefined && (
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      )}
    </View>
  );
}

function describeSkippedRows(
  { reason, count, firstRowNumber }: SkippedRows,
  backup: Messages['backup']
): string {
  const location = backup.firstSkippedRow(firstRowNumber, count);

  switch (reason) {
    case 'invalidDate':
      return `${location}. ${backup.dateRemedy}`;
    case 'invalidNumber':
      return `${location}. ${backup.numberRemedy}`;
    default:
      return location;
  }
}

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { backup } = useLocale().messages;

  return (
    <>
      <Stack>
        <AddedSetsCard entries={plan.addedEntries} />
        <ListCard>
          <CountRow label={backup.duplicates} count={plan.duplicateCount} />
          {plan.truncatedNameCount > 0 && (
            <CountRow
              label={backup.truncatedNames}
              count={plan.truncatedNameCount}
              detail={backup.truncatedNamesHint(MAX_EXERCISE_NAME_LENGTH)}
            />
          )}
        </ListCard>
      </Stack>
      {plan.skippedRows.length > 0 && (
        <Section title={backup.skippedRows}>
          <ListCard>
            {plan.skippedRows.map(rows => (
              <CountRow
                key={rows.reason}
                label={backup.skipReasons[rows.reason]}
                count={rows.count}
                detail={describeSkippedRows(rows, backup)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 0 },
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }
});
