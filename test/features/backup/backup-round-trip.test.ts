import * as fc from 'fast-check';
import { stateArbitrary } from '../../support/arbitraries';
import {
  exportState,
  parseImportText,
  planTextImport
} from '../../support/backup-files';
import { buildEntry, buildState } from '../../support/factories';

test('a backup reproduces the entries and settings on an empty install', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, async state => {
      const text = await exportState('backup', state);

      expect({
        settings: (await parseImportText(text)).settings,
        entries: (await planTextImport(text)).addedEntries
      }).toEqual(state);
    })
  );
});

test('a backup with U+FFFD in a name can be restored', async () => {
  const entries = [buildEntry({ exercise: 'Squat \uFFFD' })];
  const text = await exportState('backup', buildState({ entries }));

  expect((await planTextImport(text)).addedEntries).toEqual(entries);
});
