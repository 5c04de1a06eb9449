export const recovery = {
  saveFailed: 'Could not save',
  corruptTitle: 'Saved data was damaged',
  corruptMessage:
    'Chalkset could not read its data file and started with an empty log. The damaged file is still on this phone. If you have a backup, import it in Settings.',
  recoveredMessage:
    'Chalkset could not read its data file and restored your log from a spare copy. Check that your latest sets are there.',
  acknowledge: 'OK',
  unreadable: {
    title: 'Could not read your data',
    message:
      'The phone’s storage reported an error. Nothing was changed. Try again, or restart the phone.'
  },
  newerVersion: {
    title: 'Your data needs a newer Chalkset',
    message:
      'It was saved by a newer version of the app. Nothing was changed. Update Chalkset to open it.'
  },
  startEmpty: 'Start with an empty log',
  startEmptyTitle: 'Start with an empty log?',
  startEmptyMessage:
    'The current data file stays on this phone under another name, but Chalkset will no longer open it.',
  startEmptyConfirm: 'Start empty',
  crashTitle: 'Something went wrong',
  crashMessage:
    'Chalkset could not show this screen. Your saved sets are not affected.'
};
