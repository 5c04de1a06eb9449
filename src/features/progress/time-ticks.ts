import type { ScaleTime } from 'd3-scale';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Locale } from '@/i18n/locale';

const TARGET_TICK_COUNT = 6;
const MONTH_LABEL_LENGTH = 3;
const LABEL_GAP_IN_DIGITS = 0.5;

export interface TimeTick {
  x: number;
  label: string;
  /** The label's box: centered on `x`, unless that would put it outside the plot. */
  labelLeft: number;
  labelWidth: number;
}

export interface TimeAxisOptions {
  plotWidth: number;
  /** The width of one digit in a label, at the system's text size. */
  digitWidth: number;
  locale: Locale;
}

function isYearStart(date: Date): boolean {
  return date.getMonth() === 0 && date.getDate() === 1;
}

/** Labels days as "Mar 2", months as "Mar", and January as its year. */
function formatLabels(dates: Date[], locale: Locale): string[] {
  const areMonthStarts =
    dates.length > 1 && dates.every(date => date.getDate() === 1);

  if (!areMonthStarts) {
    return dates.map(locale.formatShortDate);
  }

  return dates.map(date =>
    isYearStart(date)
      ? String(date.getFullYear())
      : locale.formatMonth(date).slice(0, MONTH_LABEL_LENGTH)
  );
}

function hasOverlap(ticks: TimeTick[]): boolean {
  return ticks.some(
    ({ labelLeft, labelWidth }, index) =>
      labelLeft + labelWidth > (ticks[index + 1]?.labelLeft ?? Infinity)
  );
}

/** Halves `ticks` until no labels overlap. `anchorTick` always stays. */
function removeOverlaps(ticks: TimeTick[], anchorTick: TimeTick): TimeTick[] {
  if (!hasOverlap(ticks)) {
    return ticks;
  }

  const outerTicks = [ticks[0]!, ticks.at(-1)!];

  // Of four ticks, the outer two are further apart than the first and third.
  if (ticks.length === 4 && outerTicks.includes(anchorTick)) {
    return removeOverlaps(outerTicks, anchorTick);
  }

  const anchorParity = ticks.indexOf(anchorTick) % 2;

  return removeOverlaps(
    ticks.filter((_, index) => index % 2 === anchorParity),
    anchorTick
  );
}

/** Returns ticks on calendar boundaries, as many as fit without overlapping labels. */
export function createTimeTicks(
  timeScale: ScaleTime<number, number>,
  { plotWidth, digitWidth, locale }: TimeAxisOptions
): TimeTick[] {
  const [firstDate, lastDate] = timeScale.domain() as [Date, Date];
  const spanInDays = differenceInCalendarDays(lastDate, firstDate);
  // Asking for more ticks than `spanInDays` would produce ticks at hours.
  const dates =
    spanInDays === 0
      ? [firstDate]
      : timeScale.ticks(Math.min(TARGET_TICK_COUNT, spanInDays));

  const ticks = formatLabels(dates, locale).map((label, index) => {
    const x = timeScale(dates[index]!);
    const labelWidth = Math.min(
      (label.length + LABEL_GAP_IN_DIGITS) * digitWidth,
      plotWidth
    );
    const labelLeft = Math.max(
      0,
      Math.min(x - labelWidth / 2, plotWidth - labelWidth)
    );

    return { x, label, labelLeft, labelWidth };
  });

  return removeOverlaps(
    ticks,
    ticks[dates.findIndex(isYearStart)] ?? ticks[0]!
  );
}
