import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { roundHalfUp } from '@/domain/rounding';
import { UNITS } from '@/domain/units';
import { unescapeName } from '@/features/backup/csv/name-cell';
import { parseNumberCell } from '@/features/backup/csv/number-cell';
import { DATE_ORDERS } from '@/features/backup/csv/parse-day';
import type { CsvChoices } from '@/features/backup/csv/parse-row';
import type { CsvRow } from '@/features/backup/csv/read-rows';
import type { CsvTable } from '@/features/backup/csv/read-table';
import { formatSet } from '@/i18n/format-set';
import { useLocale } from '@/i18n/locale';

export type SettingsChoice = 'restore' | 'keep';

interface QuestionCardProps<Value> {
  title: string;
  message: string;
  example?: string;
  options: { value: Value; label: string }[];
  /** Null until the lifter answers. */
  value: Value | null;
  onChange: (value: Value) => void;
}

function QuestionCard<Value extends string>({
  title,
  message,
  example,
  options,
  value,
  onChange
}: QuestionCardProps<Value>): ReactNode {
  return (
    <Card>
      <Stack>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text color="mutedText">{message}</Text>
        {example !== undefined && <Text variant="strong">{example}</Text>}
      </Stack>
      <SegmentedControl
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

interface CsvQuestionsProps {
  table: CsvTable;
  choices: CsvChoices;
  onChange: (choices: CsvChoices) => void;
}

/** Asks for the unit and the date order, where `table` does not decide them. */
export function CsvQuestions({
  table: { unitlessRow, ambiguousDateRow, decimalSeparator },
  choices,
  onChange
}: CsvQuestionsProps): ReactNode {
  const locale = useLocale();
  const { backup, common } = locale.messages;

  function formatExampleRow(row: CsvRow): string {
    const name = unescapeName(row.exercise) || common.unnamedExercise;
    const weight = roundHalfUp(
      parseNumberCell(row.weight, decimalSeparator)!,
      0.01
    );
    const weightText = choices.unit
      ? locale.formatWeight(weight, choices.unit)
      : locale.formatNumber(weight);

    return `${name}, ${formatSet(weightText, row.reps)}`;
  }

  return (
    <>
      {unitlessRow && (
        <QuestionCard
          title={backup.unitQuestion}
          message={backup.unitHint}
          example={formatExampleRow(unitlessRow)}
          options={UNITS.map(value => ({ value, label: common.units[value] }))}
          value={choices.unit}
          onChange={unit => onChange({ ...choices, unit })}
        />
      )}
      {ambiguousDateRow && (
        <QuestionCard
          title={backup.dateQuestion}
          message={backup.dateHint}
          example={ambiguousDateRow.date}
          options={DATE_ORDERS.map(value => ({
            value,
            label: locale.formatDate(
              new Date(ambiguousDateRow.parsedDates[value]!.createdAt)
            )
          }))}
          value={choices.dateOrder}
          onChange={dateOrder => onChange({ ...choices, dateOrder })}
        />
      )}
    </>
  );
}

export function SettingsQuestion({
  value,
  onChange
}: Pick<QuestionCardProps<SettingsChoice>, 'value' | 'onChange'>): ReactNode {
  const { backup } = useLocale().messages;

  return (
    <QuestionCard
      title={backup.settingsQuestion}
      message={backup.settingsHint}
      options={[
        { value: 'restore', label: backup.restoreSettings },
        { value: 'keep', label: backup.keepSettings }
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
