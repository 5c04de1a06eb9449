import type { Messages } from '@/i18n/en';

export const progress: Messages['progress'] = {
  title: 'Прогрес',
  renameTitle: 'Нова назва'
};
