import * as fc from 'fast-check';
import { unparse } from 'papaparse';
import { parseStoredFile, serializeStoredFile } from '@/storage/stored-file';
import { CSV_HEADER, planTextImport } from '../../../support/backup-files';
import { buildState } from '../../../support/factories';
import {
  applyMutation,
  createMutationArbitrary
} from '../../../support/text-mutation';

const IMPORT_CHOICES = { unit: 'lb', dateOrder: 'monthFirst' };
const COLUMN_NAMES = [...CSV_HEADER.split(','), 'Chalkset Timestamp'];

/** Mostly `validCell`, so that a row often has a single unusual cell. */
function createCellArbitrary(validCell, pattern) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.constant(validCell) },
    { weight: 3, arbitrary: fc.stringMatching(pattern) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) }
  );
}

const NUMBER_PATTERN = /^-?\d{0,4}[., ]?\d{0,3}(e-?3[0-2]\d)?$/;
const TIMESTAMP_PATTERN =
  /^(0000|1900|1970|2025|9999)-[01]\d-[0-3]\d[T ][0-2]\d:[0-6]\d:[0-6]\d(Z|[+-]\d\d:\d\d)?$/;

const rowsArbitrary = fc.array(
  fc.tuple(
    createCellArbitrary('3/4/2026 18:05', TIMESTAMP_PATTERN),
    createCellArbitrary('Squat', /^['= a\n"]{0,3}(x{38}.{0,4})?$/),
    createCellArbitrary('82.5', NUMBER_PATTERN),
    createCellArbitrary('kg', /^(lbs|constructor|)$/),
    createCellArbitrary('5', NUMBER_PATTERN),
    createCellArbitrary('', TIMESTAMP_PATTERN)
  ),
  { minLength: 1 }
);

function serializeRows(rows) {
  return unparse([COLUMN_NAMES, ...rows]);
}

const mutationArbitrary = createMutationArbitrary(
  fc.constantFrom('', '"', ',', ';', '\n', '\r', '9', '\ud83d')
);

const mutatedTextArbitrary = fc
  .tuple(rowsArbitrary, fc.array(mutationArbitrary, { maxLength: 3 }))
  .map(([rows, mutations]) =>
    mutations.reduce(applyMutation, serializeRows(rows))
  );

test('any text gives a plan or a failure', async () => {
  const textArbitrary = fc
    .tuple(
      fc.constantFrom('', '{', `${CSV_HEADER}\n`),
      fc.string({ unit: 'binary' })
    )
    .map(parts => parts.join(''));

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      expect(['plan', 'failure']).toContain(
        (await planTextImport(text, IMPORT_CHOICES)).kind
      );
    })
  );
});

test('every entry accepted from a mutated file can be stored and loaded', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async text => {
      const { addedEntries = [] } = await planTextImport(text, IMPORT_CHOICES);
      fc.pre(addedEntries.length > 0);
      const state = buildState({ entries: addedEntries });

      expect(
        parseStoredFile(serializeStoredFile(state), state.settings)
      ).toEqual({
        status: 'valid',
        state
      });
    }),
    { numRuns: 500 }
  );
});

test('every row is either added or counted as skipped', async () => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async rows => {
      const plan = await planTextImport(serializeRows(rows), IMPORT_CHOICES);
      fc.pre(plan.kind === 'plan');
      const skippedCount = plan.skippedRows.reduce(
        (sum, { count }) => sum + count,
        0
      );

      expect(plan.addedEntries.length + skippedCount).toBe(rows.length);
    })
  );
});
