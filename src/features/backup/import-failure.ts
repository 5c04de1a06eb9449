export const MAX_FILE_MEGABYTES = 50;
export const MAX_ENTRY_COUNT = 200_000;

/** Why a whole file is refused. */
export type ImportFailure =
  | { kind: 'failure'; reason: 'unclosedQuote'; rowNumber: number }
  | {
      kind: 'failure';
      reason:
        | 'tooLarge'
        | 'unreadable'
        | 'notUtf8'
        | 'empty'
        | 'corrupt'
        | 'newerVersion'
        | 'unknownHeader'
        | 'mixedDateOrder'
        | 'tooManyEntries';
    };
