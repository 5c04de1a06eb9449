import { common } from '@/i18n/en/common';

export const settings = {
  general: 'General',
  unit: 'Unit',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  // Each language has its own name in both tables, so a reader can always find it.
  languages: { en: 'English', uk: 'Українська' },
  log: 'Log',
  deleteAll: 'Delete all log entries',
  deleteAllTitle: 'Delete all log entries?',
  deleteAllMessage: (count: number) =>
    `This removes ${common.setCount(count)} from this phone. It cannot be undone.`,
  deleteAllConfirm: 'Delete all',
  allDeleted: 'All log entries deleted',
  version: (version: string) => `Chalkset ${version}`,
  privacy: 'No account, no network, no permissions.'
};
