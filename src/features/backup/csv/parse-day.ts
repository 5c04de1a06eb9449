import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { uk } from 'date-fns/locale/uk';
import { parse } from 'date-fns/parse';
import { MIN_ENTRY_YEAR } from '@/domain/timestamp';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface DayFormat {
  pattern: string;
  locale: Locale;
}

// A space stands for any separator, and MMMM also matches abbreviations.
const UNAMBIGUOUS_FORMATS: DayFormat[] = [
  { pattern: 'yyyy M d', locale: enUS },
  { pattern: 'd MMMM yyyy', locale: enUS },
  { pattern: 'MMMM d yyyy', locale: enUS },
  { pattern: 'd MMMM yy', locale: enUS },
  { pattern: 'd MMMM yyyy', locale: uk },
  { pattern: "d MMMM yyyy 'р'", locale: uk }
];
const DAY_FIRST_FORMATS: DayFormat[] = [
  { pattern: 'd M yyyy', locale: enUS },
  { pattern: 'd M yy', locale: enUS }
];
const MONTH_FIRST_FORMATS: DayFormat[] = [
  { pattern: 'M d yyyy', locale: enUS },
  { pattern: 'M d yy', locale: enUS }
];

/** Puts two-digit years in the range from 1980 to 2079. */
const REFERENCE_DATE = new Date(2030, 5, 1);
const MAX_YEAR = 2999;

function parseWithFormats(text: string, formats: DayFormat[]): Date | null {
  for (const { pattern, locale } of formats) {
    const day = parse(text, pattern, REFERENCE_DATE, { locale });

    // `yyyy` also matches fewer than four digits, which the minimum rejects.
    if (day.getFullYear() >= MIN_ENTRY_YEAR && day.getFullYear() <= MAX_YEAR) {
      return day;
    }
  }

  return null;
}

/** Returns the start of the local day that `text` names in each date order. */
export function parseDay(text: string): Record<DateOrder, Date | null> {
  const normalizedText = text
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\bSept\b/i, 'Sep')
    .replace(/ лист /i, ' листоп ')
    .trim();
  const day = parseWithFormats(normalizedText, UNAMBIGUOUS_FORMATS);

  return {
    dayFirst: day ?? parseWithFormats(normalizedText, DAY_FIRST_FORMATS),
    monthFirst: day ?? parseWithFormats(normalizedText, MONTH_FIRST_FORMATS)
  };
}
