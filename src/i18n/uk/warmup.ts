import type { Messages } from '@/i18n/en';

export const warmup: Messages['warmup'] = {};
