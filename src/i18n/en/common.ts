import type { Unit } from '@/domain/units';
import { formatEnglishCount } from '@/i18n/plurals';

export const common = {
  tabs: {
    OneRepMax: '1RM',
    Plates: 'Plates',
    Warmup: 'Warm-up',
    Log: 'Log',
    Settings: 'Settings'
  },
  units: { kg: 'kg', lb: 'lb' },
  unitAfterValue: (unit: Unit, _value: number): string => unit,
  setCount: (count: number) =>
    formatEnglishCount(count, { one: 'set', other: 'sets' }),
  repCount: (count: number) =>
    formatEnglishCount(count, { one: 'rep', other: 'reps' }),
  unnamedExercise: 'Unnamed lift',
  today: 'Today',
  yesterday: 'Yesterday',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  noValue: 'No value'
};
