import { common } from '@/i18n/en/common';

export const backup = {
  section: 'Backup',
  sectionNote:
    'Your log is only on this phone. Save a backup to a folder such as Documents, and keep a copy somewhere else.',
  saveBackup: 'Save backup',
  saveBackupHint: 'Your log and settings in one file',
  exportCsv: 'Export CSV',
  exportCsvHint: 'Your log as a spreadsheet',
  importFile: 'Import from file',
  importFileHint: 'Chalkset, Strong, Hevy or FitNotes',
  saving: 'Saving…',
  saved: { backup: 'Backup saved', csv: 'CSV saved' },
  saveFailed: 'Could not save the file. Free up space or try another folder.',

  importTitle: 'Import',
  reading: 'Reading the file…',
  comparing: 'Comparing with your log…',
  setsToAdd: 'Sets to add',
  noNewSets: 'This file has no new sets',
  duplicates: 'Already in your log',
  truncatedNames: 'Names shortened',
  truncatedNamesHint: (length: number) =>
    `A name can have up to ${length} characters`,
  skippedRows: 'Skipped rows',
  skipReasons: {
    notASet: 'Not a set (no reps)',
    noWeight: 'No weight',
    tooManyReps: 'More than 12 reps',
    tooHeavy: 'Weight above the limit',
    futureDate: 'Date in the future',
    invalidDate: 'Unreadable date',
    invalidNumber: 'Unclear weight or reps',
    unknownUnit: 'Unknown unit',
    malformed: 'Extra or missing cells'
  },
  dateRemedy: 'Write dates like 2026-03-25',
  numberRemedy: 'Write numbers like 82.5 or 1000',
  firstSkippedRow: (rowNumber: number, count: number) =>
    count === 1 ? `Row ${rowNumber}` : `First in row ${rowNumber}`,
  unitQuestion: 'Kilograms or pounds?',
  unitHint: 'The file does not name its unit. For example:',
  dateQuestion: 'Which date is this?',
  dateHint: 'Day and month cannot be told apart in this file. For example:',
  settingsQuestion: 'Restore settings too?',
  settingsHint:
    'The backup has its own settings: unit, theme, language, bar, plates, warm-up and rest timer.',
  restoreSettings: 'Restore',
  keepSettings: 'Keep current',
  confirmImport: 'Import',
  imported: 'Imported',

  resultTitle: 'Import complete',
  setsAdded: (count: number) => `${common.setCount(count)} added to your log.`,
  settingsRestored: 'Settings restored.',
  openLog: 'Open log',
  undoImport: 'Undo import',
  importUndone: 'Import undone',

  nothingChanged: 'Nothing was changed.',
  chooseAnotherFile: 'Choose another file',
  failureTitles: {
    tooLarge: 'The file is too large',
    unreadable: 'Could not open the file',
    notUtf8: 'The file is not UTF-8 text',
    empty: 'The file is empty',
    corrupt: 'The backup is damaged',
    newerVersion: 'The backup needs a newer Chalkset',
    unknownHeader: 'Columns not recognized',
    unclosedQuote: 'The file is damaged',
    mixedDateOrder: 'The dates are inconsistent',
    tooManyEntries: 'Too many sets'
  },
  failureMessages: {
    tooLarge: (megabytes: number) =>
      `Chalkset opens files up to ${megabytes} MB. Check that this is the right file, or split it into smaller ones.`,
    unreadable: 'Copy the file to this phone’s storage and choose it again.',
    notUtf8:
      'Exercise names would be garbled. Open the file in a spreadsheet and save it as “CSV UTF-8”.',
    empty: 'Export it again and choose the new file.',
    corrupt:
      'The file is incomplete, or is not a Chalkset backup. Copy it to this phone again, or save a new backup.',
    newerVersion:
      'It was saved by a newer version of the app. Update Chalkset and try again.',
    unknownHeader:
      'The file needs columns named Date, Exercise, Weight and Reps. Rename them, or switch the other app to English and export again.',
    unclosedQuote: (rowNumber: number) =>
      `A quotation mark in row ${rowNumber} is never closed. Fix that row, or export the file again.`,
    mixedDateOrder:
      'Some start with the day and others with the month. Write them all as year-month-day, such as 2026-03-25.',
    tooManyEntries: (limit: number) =>
      `This import would take your log past ${common.setCount(limit)}. Choose a file with fewer sets.`
  }
};
