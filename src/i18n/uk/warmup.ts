import type { Messages } from '@/i18n/en';

export const warmup: Messages['warmup'] = {
  workingWeight: 'Робоча вага',
  setCount: 'Підходи розминки',
  set: number => `Підхід ${number}`,
  workingSet: 'Робочий підхід',
  sameLoad: 'Та сама вага — за потреби додайте повторень',
  takeOff: 'Зняти з кожного боку',
  putOn: 'Додати на кожен бік',
  noChange: 'Диски міняти не треба',
  fewerChanges: 'Менше замін дисків',
  fewerChangesDescription:
    'Трохи змінює вагу в підходах розминки, щоб рідше міняти диски.'
};
