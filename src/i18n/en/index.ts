import { backup } from '@/i18n/en/backup';
import { common } from '@/i18n/en/common';
import { fields } from '@/i18n/en/fields';
import { log } from '@/i18n/en/log';
import { oneRepMax } from '@/i18n/en/one-rep-max';
import { plates } from '@/i18n/en/plates';
import { progress } from '@/i18n/en/progress';
import { recovery } from '@/i18n/en/recovery';
import { restTimer } from '@/i18n/en/rest-timer';
import { settings } from '@/i18n/en/settings';
import { warmup } from '@/i18n/en/warmup';

export const ENGLISH_MESSAGES = {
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

/** The English table defines the type, so a missing translation fails to compile. */
export type Messages = typeof ENGLISH_MESSAGES;
