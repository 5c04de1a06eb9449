import type { Messages } from '@/i18n/en';

export const log: Messages['log'] = {
  totalVolume: 'Загальний обсяг',
  entryCount: 'Записи',
  bestEstimate: 'Найкращий 1ПМ',
  emptyTitle: 'Ще немає жодного підходу',
  emptyMessage: 'Збережіть підхід на вкладці 1ПМ. Він залишиться на телефоні.',
  emptyAction: 'Записати підхід',
  estimate: weight => `1ПМ ${weight}`,
  recordMark: 'Рекорд',
  record: 'Особистий рекорд',
  editHint: 'Відкриває підхід для редагування',
  deleted: count => (count === 1 ? 'Підхід видалено' : `Видалено: ${count}`),
  editTitle: 'Редагування',
  date: 'Дата',
  time: 'Час',
  futureTime: 'Дата й час не можуть бути в майбутньому',
  discardTitle: 'Вийти без збереження?',
  discardMessage: 'Зміни в цьому підході не збережено.',
  discard: 'Не зберігати',
  keepEditing: 'Редагувати далі'
};
