import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { DailyBest } from '@/domain/progress';
import { EstimateChart } from '@/features/progress/components/estimate-chart';
import { RangeStats } from '@/features/progress/components/range-stats';
import { useRangeSummary } from '@/features/progress/hooks/use-range-summary';
import { formatSet } from '@/i18n/format-set';
import { useLocale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

/** `days` must not be empty. The last one is selected until the lifter selects another. */
export function ChartCard({ days }: { days: readonly DailyBest[] }): ReactNode {
  const { messages, formatDate, formatEstimate, formatLoggedWeight } =
    useLocale();
  const unit = useSetting('unit');
  const summary = useRangeSummary(days);
  const [chosenDay, setChosenDay] = useState<DailyBest>();
  useChangeAnnouncement(summary.description);

  const selectedDay =
    chosenDay && days.includes(chosenDay) ? chosenDay : days.at(-1)!;
  const selectedIndex = days.indexOf(selectedDay);
  const { e1rmKg, weightKg, reps } = selectedDay.entry;
  const estimateText = formatEstimate(e1rmKg, unit);
  const liftSetText = formatSet(formatLoggedWeight(weightKg, unit), reps);
  const dateText = formatDate(selectedDay.date);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setChosenDay(days[selectedIndex + step] ?? selectedDay);
  }

  return (
    <Card>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary.description}
        aria-valuetext={`${dateText}, ${estimateText}, ${liftSetText}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={selectAdjacentDay}
      >
        <Text variant="sectionLabel" color="mutedText">
          {messages.oneRepMax.estimate}
        </Text>
        <Text variant="title" isTabular>
          {estimateText}
        </Text>
        <SplitRow style={styles.details}>
          <Text variant="caption" isTabular>
            {liftSetText}
          </Text>
          <Text variant="caption" isTabular>
            {dateText}
          </Text>
        </SplitRow>
        <EstimateChart
          days={days}
          selectedIndex={selectedIndex}
          onSelect={index => setChosenDay(days[index])}
        />
      </View>
      <RangeStats summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0, marginBottom: SPACE.md }
});
