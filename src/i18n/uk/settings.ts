import type { Messages } from '@/i18n/en';
import { common } from '@/i18n/uk/common';

export const settings: Messages['settings'] = {
  general: 'Загальні',
  unit: 'Одиниці',
  theme: 'Тема',
  themes: { system: 'Системна', light: 'Світла', dark: 'Темна' },
  language: 'Мова',
  languages: { en: 'English', uk: 'Українська' },
  log: 'Журнал',
  deleteAll: 'Видалити всі записи',
  deleteAllTitle: 'Видалити всі записи?',
  deleteAllMessage: count =>
    `З телефона буде видалено ${common.setCount(count)}. Цю дію не можна скасувати.`,
  deleteAllConfirm: 'Видалити все',
  allDeleted: 'Усі записи видалено',
  version: version => `Chalkset ${version}`,
  privacy: 'Без облікового запису, мережі й дозволів.'
};
