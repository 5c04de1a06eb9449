import type { Messages } from '@/i18n/en';

export const plates: Messages['plates'] = { inventoryTitle: 'Ваші диски' };
