import type { Language } from '@/domain/settings';

const LOCALE_TAGS: Record<Language, string> = { en: 'en-US', uk: 'uk-UA' };

/**
 * Returns a function that formats a number with thousands separators. Callers
 * round to at most two decimals first, since platforms round ties differently.
 */
function createNumberFormatter(language: Language): (value: number) => string {
  let numberFormat: Intl.NumberFormat | undefined;

  return value => {
    // Construction is slow on Hermes, so it is deferred until the first call.
    numberFormat ??= new Intl.NumberFormat(LOCALE_TAGS[language], {
      maximumFractionDigits: 2
    });

    return numberFormat.format(value);
  };
}

export const NUMBER_FORMATTERS: Record<Language, (value: number) => string> = {
  en: createNumberFormatter('en'),
  uk: createNumberFormatter('uk')
};
