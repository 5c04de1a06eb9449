import type { Messages } from '@/i18n/en';
import { formatUkrainianCount, selectUkrainianForm } from '@/i18n/plurals';

function selectPoundForm(value: number): string {
  return Number.isInteger(value)
    ? selectUkrainianForm(value, { one: 'фунт', few: 'фунти', many: 'фунтів' })
    : 'фунта';
}

export const common: Messages['common'] = {
  tabs: {
    OneRepMax: '1ПМ',
    Plates: 'Диски',
    Warmup: 'Розминка',
    Log: 'Журнал',
    Settings: 'Налаштування'
  },
  units: { kg: 'кг', lb: 'фунти' },
  unitAfterValue: (unit, value) =>
    unit === 'kg' ? 'кг' : selectPoundForm(value),
  setCount: count =>
    formatUkrainianCount(count, {
      one: 'підхід',
      few: 'підходи',
      many: 'підходів'
    }),
  repCount: count =>
    formatUkrainianCount(count, {
      one: 'повторення',
      few: 'повторення',
      many: 'повторень'
    }),
  unnamedExercise: 'Вправа без назви',
  today: 'Сьогодні',
  yesterday: 'Учора',
  back: 'Назад',
  cancel: 'Скасувати',
  close: 'Закрити',
  delete: 'Видалити',
  done: 'Готово',
  retry: 'Спробувати ще раз',
  save: 'Зберегти',
  undo: 'Повернути',
  noValue: 'Немає значення'
};
