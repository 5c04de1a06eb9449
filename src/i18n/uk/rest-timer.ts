import type { Messages } from '@/i18n/en';

export const restTimer: Messages['restTimer'] = {};
