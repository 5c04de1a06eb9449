import type { Messages } from '@/i18n/en';
import { formatUkrainianCount } from '@/i18n/plurals';

export const restTimer: Messages['restTimer'] = {
  title: 'Таймер відпочинку',
  duration: 'Тривалість',
  durationName: 'Тривалість відпочинку',
  durationNote:
    'Веде зворотний відлік після кожного збереженого підходу й не дає екрану згаснути. Сигнал спрацює, лише коли застосунок відкрито.',
  off: 'Вимк.',
  spokenOff: 'Вимкнено',
  finished: 'Відпочинок завершено',
  spokenDuration: seconds =>
    [
      formatUkrainianCount(Math.floor(seconds / 60), {
        one: 'хвилина',
        few: 'хвилини',
        many: 'хвилин'
      }),
      formatUkrainianCount(seconds % 60, {
        one: 'секунда',
        few: 'секунди',
        many: 'секунд'
      })
    ].join(' '),
  phases: {
    stopwatch: duration => `Час від останнього підходу: ${duration}`,
    countdown: duration => `До кінця відпочинку: ${duration}`,
    finished: duration => `Відпочинок завершено. Додатковий час: ${duration}`
  }
};
