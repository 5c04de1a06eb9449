import type { Messages } from '@/i18n/en';

export const oneRepMax: Messages['oneRepMax'] = {
  estimate: 'Розрахунковий 1ПМ',
  average: 'Разовий максимум · середнє',
  epley: 'Еплі',
  brzycki: 'Бжицький',
  loadTable: 'Таблиця навантажень',
  loadTables: { repMax: 'Максимуми', percent: 'Відсотки' },
  planWarmup: 'Спланувати розминку',
  lastTime: sets => `Минулого разу: ${sets}`,
  lastTimeHint: 'Відкриває прогрес цієї вправи',
  save: 'Зберегти в журнал',
  saved: 'Збережено',
  savedRecord: 'Збережено · новий рекорд'
};
