import type { Messages } from '@/i18n/en';

export const backup: Messages['backup'] = {};
