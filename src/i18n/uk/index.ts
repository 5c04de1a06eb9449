import type { Messages } from '@/i18n/en';
import { backup } from '@/i18n/uk/backup';
import { common } from '@/i18n/uk/common';
import { fields } from '@/i18n/uk/fields';
import { log } from '@/i18n/uk/log';
import { oneRepMax } from '@/i18n/uk/one-rep-max';
import { plates } from '@/i18n/uk/plates';
import { progress } from '@/i18n/uk/progress';
import { recovery } from '@/i18n/uk/recovery';
import { restTimer } from '@/i18n/uk/rest-timer';
import { settings } from '@/i18n/uk/settings';
import { warmup } from '@/i18n/uk/warmup';

export const UKRAINIAN_MESSAGES: Messages = {
  backup,
  common,
  fields,
  log,
  oneRepMax,
  plates,
  progress,
  recovery,
  restTimer,
  settings,
  warmup
};
