import { createContext, type ReactNode } from 'react';
import { isUnnamedExercise } from '@/domain/exercise-name';
import type { Language } from '@/domain/settings';
import {
  createDateFormatters,
  type DateFormatters
} from '@/i18n/date-formatters';
import { ENGLISH_MESSAGES, type Messages } from '@/i18n/en';
import { UKRAINIAN_MESSAGES } from '@/i18n/uk';
import {
  createWeightFormatters,
  type WeightFormatters
} from '@/i18n/weight-formatters';
import { useRequiredContext } from '@/lib/use-required-context';

/** Shown in place of a result that has no valid input. */
export const NO_VALUE = '—';

export interface Locale extends WeightFormatters, DateFormatters {
  language: Language;
  messages: Messages;
  uses24HourClock: boolean;
  /** Translates "Unnamed lift", and returns any other name unchanged. */
  formatExerciseName: (name: string) => string;
}

const MESSAGE_TABLES: Record<Language, Messages> = {
  en: ENGLISH_MESSAGES,
  uk: UKRAINIAN_MESSAGES
};

export function createLocale(
  language: Language,
  deviceUses24HourClock: boolean
): Locale {
  const messages = MESSAGE_TABLES[language];
  const uses24HourClock = language === 'uk' || deviceUses24HourClock;

  return {
    language,
    messages,
    uses24HourClock,
    formatExerciseName: name =>
      isUnnamedExercise(name) ? messages.common.unnamedExercise : name,
    ...createWeightFormatters(language, messages),
    ...createDateFormatters(language, messages, uses24HourClock)
  };
}

const LocaleContext = createContext<Locale | null>(null);

interface LocaleProviderProps {
  language: Language;
  deviceUses24HourClock: boolean;
  children: ReactNode;
}

export function LocaleProvider({
  language,
  deviceUses24HourClock,
  children
}: LocaleProviderProps): ReactNode {
  return (
    <LocaleContext value={createLocale(language, deviceUses24HourClock)}>
      {children}
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
