import type { Messages } from '@/i18n/en';
import { formatUkrainianCount } from '@/i18n/plurals';
import { common } from '@/i18n/uk/common';

export const progress: Messages['progress'] = {
  logView: 'Вигляд журналу',
  history: 'Історія',
  exercises: 'Вправи',
  search: 'Пошук',
  searchPlaceholder: 'Назва',
  closeSearch: 'Закрити пошук',
  exerciseCount: count =>
    formatUkrainianCount(count, {
      one: 'вправа',
      few: 'вправи',
      many: 'вправ'
    }),
  noMatchTitle: 'Вправ не знайдено',
  noMatchMessage: 'Перевірте написання або введіть лише частину назви.',
  bestEstimate: 'Найкращий 1ПМ',
  exerciseSummary: (name, estimate, day) =>
    `${name}, найкращий 1ПМ ${estimate}, останнє тренування: ${day}`,
  exerciseHint: 'Відкриває графік та історію',

  title: 'Прогрес',
  unnamedNote:
    'Це можуть бути різні вправи, тому рекордів тут немає. Торкніться підходу, щоб указати вправу.',
  range: 'Період',
  rangeLabels: { month: '1М', quarter: '3М', year: '1Р', all: 'Усе' },
  rangeNames: {
    month: '1 місяць',
    quarter: '3 місяці',
    year: '1 рік',
    all: 'Увесь час'
  },
  estimateOnDate: (estimate, date) => `${date} — ${estimate}`,
  chartSummary: ({ dayCount, first, last, change, best }) =>
    `Графік розрахункового 1ПМ, ${formatUkrainianCount(dayCount, { one: 'день', few: 'дні', many: 'днів' })} тренувань. Початок: ${first}. Кінець: ${last}. Зміна: ${change}, максимум: ${best}.`,
  singleDaySummary: day =>
    `Графік розрахункового 1ПМ, 1 день тренувань: ${day}.`,
  singleDayNote:
    'За цей період є один день тренувань. Зміна з’явиться після другого.',
  change: 'Зміна',
  bestInRange: 'Максимум за період',
  emptyRangeTitle: 'За цей період підходів немає',
  emptyRangeMessage: date => `Останній був ${date}.`,
  showAllTime: 'Показати все',
  heaviestWeights: 'Найбільша вага · увесь час',
  noSetsTitle: 'Підходів не залишилося',
  noSetsMessage: name => `У журналі більше немає підходів вправи «${name}».`,
  goBack: 'Повернутися',

  rename: 'Перейменувати вправу',
  renameTitle: 'Нова назва',
  name: 'Назва',
  renameNote: (count, name) =>
    `Буде перейменовано ${common.setCount(count)} вправи «${name}». Щоб об’єднати дві вправи, введіть назву іншої.`,
  renamed: 'Назву змінено',
  discardMessage: 'Нову назву не збережено.',
  mergeTitle: 'Об’єднати вправи?',
  mergeMessage: (count, source, target) =>
    `Вправа «${target}» уже є в журналі. До неї буде додано ${common.setCount(count)} вправи «${source}». Цю дію не можна скасувати.`,
  merge: 'Об’єднати',
  merged: 'Вправи об’єднано'
};
