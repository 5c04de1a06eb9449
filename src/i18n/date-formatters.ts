import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { uk } from 'date-fns/locale/uk';
import type { Language } from '@/domain/settings';
import type { Messages } from '@/i18n/en';

export interface DateFormatters {
  /** "6:05 PM" or "18:05". */
  formatTime: (date: Date) => string;
  /** "Mar 2, 2026". */
  formatDate: (date: Date) => string;
  /** "Mar 2" or "02.03". */
  formatShortDate: (date: Date) => string;
  /** "Mar". */
  formatMonth: (date: Date) => string;
  /** "Today", "Yesterday" or "Mon, Mar 2", with the year if it is not that of `today`. */
  formatDay: (date: Date, today: Date) => string;
}

interface DateStyle {
  locale: Locale;
  shortDate: string;
  monthDay: string;
  fullDate: string;
  weekday: string;
}

const DATE_STYLES: Record<Language, DateStyle> = {
  en: {
    locale: enUS,
    shortDate: 'MMM d',
    monthDay: 'MMM d',
    fullDate: 'MMM d, yyyy',
    weekday: 'EEE'
  },
  uk: {
    locale: uk,
    shortDate: 'dd.MM',
    monthDay: 'd MMM',
    fullDate: 'd MMM yyyy',
    weekday: 'EEEEEE'
  }
};

/**
 * date-fns reads `Date`'s local fields, as day grouping does. `Intl` can
 * disagree with them after a time zone change.
 */
export function createDateFormatters(
  language: Language,
  messages: Messages,
  uses24HourClock: boolean
): DateFormatters {
  const { locale, shortDate, monthDay, fullDate, weekday } =
    DATE_STYLES[language];
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';

  function formatDay(date: Date, today: Date): string {
    const ageInDays = differenceInCalendarDays(today, date);

    if (ageInDays === 0) {
      return messages.common.today;
    }

    if (ageInDays === 1) {
      return messages.common.yesterday;
    }

    const isCurrentYear = date.getFullYear() === today.getFullYear();

    return format(date, `${weekday}, ${isCurrentYear ? monthDay : fullDate}`, {
      locale
    });
  }

  return {
    formatTime: date => format(date, timePattern, { locale }),
    formatDate: date => format(date, fullDate, { locale }),
    formatShortDate: date => format(date, shortDate, { locale }),
    formatMonth: date => format(date, 'LLL', { locale }),
    formatDay
  };
}
