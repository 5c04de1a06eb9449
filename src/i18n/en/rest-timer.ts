import { formatEnglishCount } from '@/i18n/plurals';

export const restTimer = {
  title: 'Rest timer',
  duration: 'Duration',
  durationName: 'Rest duration',
  durationNote:
    'Counts down after each saved set and keeps the screen on. It alerts only while the app is open.',
  off: 'Off',
  spokenOff: 'Off',
  finished: 'Rest is over',
  spokenDuration: (seconds: number) =>
    [
      formatEnglishCount(Math.floor(seconds / 60), {
        one: 'minute',
        other: 'minutes'
      }),
      formatEnglishCount(seconds % 60, { one: 'second', other: 'seconds' })
    ].join(' '),
  phases: {
    stopwatch: (duration: string) => `Time since the last set: ${duration}`,
    countdown: (duration: string) => `Rest remaining: ${duration}`,
    finished: (duration: string) => `Rest is over. Extra time: ${duration}`
  }
};
