import * as fc from 'fast-check';
import { stateArbitrary } from '../../support/arbitraries';
import { exportText, parseText, planText } from '../../support/backup-files';
import { buildEntry, buildState } from '../../support/factories';

test('a backup reproduces the entries and settings on an empty install', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, async state => {
      const text = await exportText('backup', state);

      expect({
        settings: (await parseText(text)).settings,
        entries: (await planText(text)).addedEntries
      }).toEqual(state);
    })
  );
});

test('a backup with U+FFFD in a name can be restored', async () => {
  const entries = [buildEntry({ exercise: 'Squat \uFFFD' })];
  const text = await exportText('backup', buildState({ entries }));

  expect((await planText(text)).addedEntries).toEqual(entries);
});
