import { NUMBER_FORMATTERS } from '@/i18n/number-format';

interface UkrainianForms {
  /** For 1, 21, 101. */
  one: string;
  /** For 2–4, 22–24. */
  few: string;
  /** For 0, 5–20, 111. */
  many: string;
}

/** Hermes has no `Intl.PluralRules`. `count` must be an integer. */
export function selectUkrainianForm(
  count: number,
  forms: UkrainianForms
): string {
  const lastDigit = Math.abs(count) % 10;
  const isTeen = Math.floor(Math.abs(count) / 10) % 10 === 1;

  if (isTeen || lastDigit === 0 || lastDigit > 4) {
    return forms.many;
  }

  return lastDigit === 1 ? forms.one : forms.few;
}

export function formatUkrainianCount(
  count: number,
  forms: UkrainianForms
): string {
  return `${NUMBER_FORMATTERS.uk(count)} ${selectUkrainianForm(count, forms)}`;
}

export function formatEnglishCount(
  count: number,
  forms: { one: string; other: string }
): string {
  return `${NUMBER_FORMATTERS.en(count)} ${count === 1 ? forms.one : forms.other}`;
}
