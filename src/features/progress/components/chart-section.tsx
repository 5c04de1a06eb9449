import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stack } from '@/components/ui/stack';
import type { Log } from '@/domain/log-entry';
import {
  chooseDefaultRange,
  filterByRange,
  listDailyBests,
  PROGRESS_RANGES,
  type ProgressRange
} from '@/domain/progress';
import { ChartCard } from '@/features/progress/components/chart-card';
import { useLocale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useToday } from '@/lib/use-today';

/** The range control and the chart. `exerciseLog` must not be empty. */
export function ChartSection({ exerciseLog }: { exerciseLog: Log }): ReactNode {
  const { messages, formatDate } = useLocale();
  const { progress } = messages;
  const today = useToday();
  const [chosenRange, setChosenRange] = useState<ProgressRange>();

  const allDays = listDailyBests(exerciseLog);
  const range = chosenRange ?? chooseDefaultRange(allDays, today);
  const days = filterByRange(allDays, range, today);
  const lastDateText = formatDate(allDays.at(-1)!.date);
  const isRangeEmpty = days.length === 0;
  useChangeAnnouncement(isRangeEmpty ? progress.emptyRangeTitle : null);

  return (
    <Stack>
      <SegmentedControl
        accessibilityLabel={progress.range}
        options={PROGRESS_RANGES.map(value => ({
          value,
          label: progress.rangeLabels[value],
          accessibilityLabel: progress.rangeNames[value]
        }))}
        value={range}
        onChange={setChosenRange}
      />
      {isRangeEmpty ? (
        <ListCard>
          <EmptyState
            icon={CalendarOff}
            title={progress.emptyRangeTitle}
            message={progress.emptyRangeMessage(lastDateText)}
          >
            <Button
              variant="secondary"
              label={progress.showAllTime}
              onPress={() => setChosenRange('all')}
            />
          </EmptyState>
        </ListCard>
      ) : (
        <ChartCard days={days} />
      )}
    </Stack>
  );
}
