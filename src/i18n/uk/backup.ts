import type { Messages } from '@/i18n/en';
import { common } from '@/i18n/uk/common';

export const backup: Messages['backup'] = {
  section: 'Резервна копія',
  sectionNote:
    'Журнал є лише на цьому телефоні. Збережіть копію в папку, як-от «Документи», і тримайте ще одну деінде.',
  saveBackup: 'Зберегти копію',
  saveBackupHint: 'Усі ваші дані в одному файлі',
  exportCsv: 'Експорт у CSV',
  exportCsvHint: 'Журнал у вигляді таблиці',
  importFile: 'Імпорт із файлу',
  importFileHint: 'Chalkset, Strong, Hevy або FitNotes',
  saving: 'Зберігаємо…',
  saved: { backup: 'Копію збережено', csv: 'CSV збережено' },
  saveFailed:
    'Не вдалося зберегти файл. Звільніть місце або виберіть іншу папку.',

  importTitle: 'Імпорт',
  reading: 'Читаємо файл…',
  comparing: 'Звіряємо з журналом…',
  setsToAdd: 'Нові підходи',
  noNewSets: 'У файлі немає нових підходів',
  duplicates: 'Уже є в журналі',
  truncatedNames: 'Скорочені назви',
  truncatedNamesHint: length => `Назва може мати до ${length} символів`,
  skippedRows: 'Пропущені рядки',
  skipReasons: {
    notASet: 'Не підхід (без повторень)',
    noWeight: 'Без ваги',
    tooManyReps: 'Понад 12 повторень',
    tooHeavy: 'Завелика вага',
    futureDate: 'Дата в майбутньому',
    invalidDate: 'Незрозуміла дата',
    invalidNumber: 'Незрозуміла вага чи повторення',
    unknownUnit: 'Невідома одиниця ваги',
    malformed: 'Зайві чи відсутні клітинки'
  },
  dateRemedy: 'Приклад дати: 2026-03-25',
  numberRemedy: 'Приклади чисел: 82,5 або 1000',
  firstSkippedRow: (rowNumber, count) =>
    count === 1 ? `Рядок ${rowNumber}` : `Уперше в рядку ${rowNumber}`,
  unitQuestion: 'Кілограми чи фунти?',
  unitHint: 'У файлі не вказано одиницю ваги. Наприклад:',
  dateQuestion: 'Яка це дата?',
  dateHint: 'У цьому файлі не відрізнити день від місяця. Наприклад:',
  settingsQuestion: 'Відновити налаштування?',
  settingsHint:
    'Копія має власні налаштування: одиниці, тему, мову, гриф, диски, розминку й таймер відпочинку.',
  restoreSettings: 'Відновити',
  keepSettings: 'Не змінювати',
  confirmImport: 'Імпортувати',
  imported: 'Імпортовано',

  resultTitle: 'Імпорт завершено',
  setsAdded: count => `До журналу додано ${common.setCount(count)}.`,
  settingsRestored: 'Налаштування відновлено.',
  openLog: 'Відкрити журнал',
  undoImport: 'Скасувати імпорт',
  importUndone: 'Імпорт скасовано',

  nothingChanged: 'Дані не змінено.',
  chooseAnotherFile: 'Вибрати інший файл',
  failureTitles: {
    tooLarge: 'Файл завеликий',
    unreadable: 'Не вдалося відкрити файл',
    notUtf8: 'Файл не в кодуванні UTF-8',
    empty: 'Файл порожній',
    corrupt: 'Копію пошкоджено',
    newerVersion: 'Потрібна новіша версія Chalkset',
    unknownHeader: 'Стовпці не розпізнано',
    unclosedQuote: 'Файл пошкоджено',
    mixedDateOrder: 'Дати записано по-різному',
    tooManyEntries: 'Забагато підходів'
  },
  failureMessages: {
    tooLarge: megabytes =>
      `Chalkset відкриває файли до ${megabytes} МБ. Перевірте, чи це потрібний файл, або розділіть його на менші.`,
    unreadable: 'Скопіюйте файл у пам’ять телефона й виберіть його ще раз.',
    notUtf8:
      'Назви вправ було б спотворено. Відкрийте файл у редакторі таблиць і збережіть як «CSV UTF-8».',
    empty: 'Повторіть експорт і виберіть новий файл.',
    corrupt:
      'Файл неповний або не є копією Chalkset. Перенесіть його на телефон ще раз або збережіть нову копію.',
    newerVersion:
      'Копію збережено новішою версією застосунку. Оновіть Chalkset і спробуйте ще раз.',
    unknownHeader:
      'У файлі мають бути стовпці Date, Exercise, Weight і Reps. Змініть їхні назви або перемкніть інший застосунок на англійську й повторіть експорт.',
    unclosedQuote: rowNumber =>
      `У рядку ${rowNumber} не закрито лапки. Виправте цей рядок або повторіть експорт.`,
    mixedDateOrder:
      'Одні починаються з дня, інші — з місяця. Запишіть усі як рік-місяць-день, наприклад 2026-03-25.',
    tooManyEntries: limit =>
      `Після імпорту в журналі було б понад ${common.setCount(limit)}. Виберіть файл, де їх менше.`
  }
};
