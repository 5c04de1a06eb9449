import { common } from '@/i18n/en/common';
import { formatEnglishCount } from '@/i18n/plurals';

interface ChartSummaryParts {
  dayCount: number;
  first: string;
  last: string;
  change: string;
  best: string;
}

export const progress = {
  logView: 'Log view',
  history: 'History',
  exercises: 'Exercises',
  search: 'Search',
  searchPlaceholder: 'Name',
  closeSearch: 'Close search',
  exerciseCount: (count: number) =>
    formatEnglishCount(count, { one: 'exercise', other: 'exercises' }),
  noMatchTitle: 'No exercises found',
  noMatchMessage: 'Check the spelling, or type only a part of the name.',
  bestEstimate: 'Best 1RM',
  exerciseSummary: (name: string, estimate: string, day: string) =>
    `${name}, best 1RM ${estimate}, last trained: ${day}`,
  exerciseHint: 'Opens the chart and history',

  title: 'Progress',
  unnamedNote:
    'These sets may be different exercises, so they have no records. Tap a set to name it.',
  range: 'Period',
  rangeLabels: { month: '1M', quarter: '3M', year: '1Y', all: 'All' },
  rangeNames: {
    month: '1 month',
    quarter: '3 months',
    year: '1 year',
    all: 'All time'
  },
  estimateOnDate: (estimate: string, date: string) => `${estimate} on ${date}`,
  chartSummary: ({ dayCount, first, last, change, best }: ChartSummaryParts) =>
    `Estimated 1RM chart, ${formatEnglishCount(dayCount, { one: 'training day', other: 'training days' })}: from ${first} to ${last}. Change ${change}, best ${best}.`,
  singleDaySummary: (day: string) =>
    `Estimated 1RM chart, 1 training day: ${day}.`,
  singleDayNote:
    'One training day in this period. The change appears with the second.',
  change: 'Change',
  bestInRange: 'Best in period',
  emptyRangeTitle: 'No sets in this period',
  emptyRangeMessage: (date: string) => `The last one was on ${date}.`,
  showAllTime: 'Show all time',
  heaviestWeights: 'Heaviest weights · all time',
  noSetsTitle: 'No sets left',
  noSetsMessage: (name: string) => `The log has no more sets of “${name}”.`,
  goBack: 'Go back',

  rename: 'Rename exercise',
  renameTitle: 'Rename',
  name: 'Name',
  renameNote: (count: number, name: string) =>
    `Applies to ${common.setCount(count)} of “${name}”. To merge two exercises, enter the other one’s name.`,
  renamed: 'Exercise renamed',
  discardMessage: 'The new name is not saved.',
  mergeTitle: 'Merge exercises?',
  mergeMessage: (count: number, source: string, target: string) =>
    `“${target}” is already in the log. Merging adds ${common.setCount(count)} of “${source}” to it, and cannot be undone.`,
  merge: 'Merge',
  merged: 'Exercises merged'
};
