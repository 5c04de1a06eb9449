import { common } from '@/i18n/en/common';

export const log = {
  totalVolume: 'Total volume',
  entryCount: 'Entries',
  bestEstimate: 'Best estimated 1RM',
  emptyTitle: 'No sets logged yet',
  emptyMessage:
    'Enter a set on the 1RM tab and save it. It stays on this phone.',
  emptyAction: 'Log a set',
  estimate: (weight: string) => `1RM ${weight}`,
  recordMark: 'PR',
  record: 'Personal record',
  editHint: 'Opens the set for editing',
  deleted: (count: number) =>
    count === 1 ? 'Set deleted' : `${common.setCount(count)} deleted`,
  editTitle: 'Edit set',
  date: 'Date',
  time: 'Time',
  futureTime: 'The date and time cannot be in the future',
  discardTitle: 'Discard changes?',
  discardMessage: 'Your changes to this set are not saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing'
};
