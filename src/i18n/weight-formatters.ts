import type { Language } from '@/domain/settings';
import {
  getDisplayEstimate,
  getDisplayWeight,
  type Unit
} from '@/domain/units';
import type { Messages } from '@/i18n/en';
import { NUMBER_FORMATTERS } from '@/i18n/number-format';

export interface WeightFormatters {
  /** "1,300.5", for a `value` that is already rounded. */
  formatNumber: (value: number) => string;
  /** "1300.5": a field's text has no thousands separator. */
  formatFieldNumber: (value: number) => string;
  /** "62.5 kg", for a rounded `weight` that is already in `unit`. */
  formatWeight: (weight: number, unit: Unit) => string;
  /** Converts and rounds with `getDisplayWeight`. */
  formatLoggedWeight: (weightKg: number, unit: Unit) => string;
  /** Converts and rounds with `getDisplayEstimate`. */
  formatEstimate: (estimateKg: number, unit: Unit) => string;
}

const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', uk: ',' };

/** Lets the unit in `weightText` wrap where it does not fit, so that the number never does. */
export function allowBreakBeforeUnit(weightText: string): string {
  return weightText.replace(/\u00a0(?=\D)/, ' ');
}

export function createWeightFormatters(
  language: Language,
  messages: Messages
): WeightFormatters {
  const formatNumber = NUMBER_FORMATTERS[language];

  function formatWeight(weight: number, unit: Unit): string {
    return `${formatNumber(weight)}\u00a0${messages.common.unitAfterValue(unit, weight)}`;
  }

  return {
    formatNumber,
    formatWeight,
    formatFieldNumber: value =>
      String(value).replace('.', DECIMAL_SEPARATORS[language]),
    formatLoggedWeight: (weightKg, unit) =>
      formatWeight(getDisplayWeight(weightKg, unit), unit),
    formatEstimate: (estimateKg, unit) =>
      formatWeight(getDisplayEstimate(estimateKg, unit), unit)
  };
}
