import type { Messages } from '@/i18n/en';
import { common } from '@/i18n/uk/common';

export const log: Messages['log'] = {
  totalVolume: 'Загальний обсяг',
  entryCount: 'Записи',
  bestEstimate: 'Найкращий 1ПМ',
  emptyTitle: 'Ще немає жодного підходу',
  emptyMessage:
    'Введіть підхід на вкладці 1ПМ і збережіть його. Він залишиться на цьому телефоні.',
  emptyAction: 'Записати підхід',
  estimate: weight => `1ПМ ${weight}`,
  recordMark: 'Рекорд',
  record: 'Особистий рекорд',
  editHint: 'Відкриває підхід для редагування',
  deleted: count =>
    count === 1 ? 'Підхід видалено' : `Видалено ${common.setCount(count)}`,
  editTitle: 'Редагування',
  date: 'Дата',
  time: 'Час',
  futureTime: 'Дата й час не можуть бути в майбутньому',
  discardTitle: 'Відхилити зміни?',
  discardMessage: 'Зміни в цьому підході не збережено.',
  discard: 'Відхилити',
  keepEditing: 'Редагувати далі'
};
