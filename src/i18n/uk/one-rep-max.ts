import type { Messages } from '@/i18n/en';

export const oneRepMax: Messages['oneRepMax'] = {
  estimate: 'Розрахунковий 1ПМ',
  average: '1ПМ · середнє',
  epley: 'Еплі',
  brzycki: 'Бжицький',
  repMaxTable: 'Повторні максимуми',
  lastTime: sets => `Минулого разу: ${sets}`,
  lastTimeHint: 'Відкриває прогрес цієї вправи',
  save: 'Зберегти в журнал',
  saved: 'Збережено',
  savedRecord: 'Збережено · новий рекорд'
};
