import { findBestEntry } from '@/domain/log-stats';
import { calculateChange, type DailyBest } from '@/domain/progress';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

type Trend = 'up' | 'down' | 'flat';

const TREND_SIGNS: Record<Trend, string> = { up: '+', down: '−', flat: '' };

export interface RangeSummary {
  bestText: string;
  /** Null for a single day. */
  change: { trend: Trend; text: string } | null;
  /** The chart's text equivalent. */
  description: string;
}

function getTrend(change: number): Trend {
  if (change === 0) {
    return 'flat';
  }

  return change > 0 ? 'up' : 'down';
}

/** Describes `days`, which must not be empty, in the current language and unit. */
export function useRangeSummary(days: readonly DailyBest[]): RangeSummary {
  const { messages, formatDate, formatEstimate, formatWeight } = useLocale();
  const unit = useSetting('unit');

  function describeDay({ date, entry }: DailyBest): string {
    return messages.progress.estimateOnDate(
      formatEstimate(entry.e1rmKg, unit),
      formatDate(date)
    );
  }

  const change = calculateChange(days, unit);
  const bestEntry = findBestEntry(days.map(({ entry }) => entry))!;
  const bestText = formatEstimate(bestEntry.e1rmKg, unit);
  const first = describeDay(days[0]!);

  if (change === null) {
    return {
      bestText,
      change,
      description: messages.progress.singleDaySummary(first)
    };
  }

  const trend = getTrend(change);
  const text = TREND_SIGNS[trend] + formatWeight(Math.abs(change), unit);

  return {
    bestText,
    change: { trend, text },
    description: messages.progress.chartSummary({
      dayCount: days.length,
      first,
      last: describeDay(days.at(-1)!),
      change: text,
      best: bestText
    })
  };
}
