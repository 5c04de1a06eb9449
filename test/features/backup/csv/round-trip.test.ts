import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { resolveExerciseName } from '@/domain/exercises';
import { convertWeight } from '@/domain/units';
import { stateArbitrary } from '../../../support/arbitraries';
import {
  exportState,
  getImportedValues,
  omitIds,
  parseImportText,
  planTextImport
} from '../../../support/backup-files';
import {
  buildEntry,
  buildState,
  createTimestamp
} from '../../../support/factories';

/** As in the app, each exercise has one spelling. */
const appStateArbitrary = stateArbitrary.map(({ settings, entries }) => ({
  settings,
  entries: entries.map(entry => ({
    ...entry,
    exercise: resolveExerciseName(entries, entry.exercise)
  }))
}));

function exportEntry(fields, settings) {
  return exportState(
    'csv',
    buildState({ settings, entries: [buildEntry(fields)] })
  );
}

test('a CSV preserves every name, weight, rep count and time', async () => {
  await fc.assert(
    fc.asyncProperty(appStateArbitrary, async state => {
      const { addedEntries } = await planTextImport(
        await exportState('csv', state)
      );

      expect(omitIds(addedEntries)).toEqual(omitIds(state.entries));
    })
  );
});

test('a log’s own CSV adds nothing to it', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, async state => {
      const text = await exportState('csv', state);

      expect(await planTextImport(text, { log: state.entries })).toMatchObject({
        addedEntries: [],
        duplicateCount: state.entries.length
      });
    })
  );
});

test.each([1.125, 100 / 3])('a CSV preserves %d kg', async weightKg => {
  expect(
    await getImportedValues('weightKg', await exportEntry({ weightKg }))
  ).toEqual([weightKg]);
});

test.each(['2025-10-26T00:30:00.000Z', '2025-10-26T01:30:00.000Z'])(
  'a CSV preserves %s, in the repeated daylight-saving hour',
  async createdAt => {
    expect(
      await getImportedValues('createdAt', await exportEntry({ createdAt }))
    ).toEqual([createdAt]);
  }
);

test.each([
  [
    'en',
    'Date,Exercise,Weight,Unit,Reps,Estimated 1RM (kg),Chalkset Timestamp',
    '2026-06-15 10:00:00,"Жим",137.5,lb,5,71.5,2026-06-15T10:00:00.000+03:00'
  ],
  [
    'uk',
    'Date;Exercise;Weight;Unit;Reps;Estimated 1RM (kg);Chalkset Timestamp',
    '2026-06-15 10:00:00;"Жим";137,5;lb;5;71,5;2026-06-15T10:00:00.000+03:00'
  ]
])(
  'the %s CSV uses that language’s separators',
  async (language, header, row) => {
    const fields = {
      exercise: 'Жим',
      weightKg: convertWeight(137.5, 'lb', 'kg')
    };

    expect(await exportEntry(fields, { language })).toBe(
      `\uFEFF${header}\r\n${row}\r\n`
    );
  }
);

describe.each([
  '=1+1',
  '-5 drop',
  '+2',
  '@home',
  '007',
  '5/3/1',
  'May 5',
  'TRUE',
  "'21s",
  "'tis"
])('the name %s', exercise => {
  test('is exported as text', async () => {
    const { data } = parse(await exportEntry({ exercise }), { header: true });

    expect(data[0].Exercise).toBe(`'${exercise}`);
  });

  test('is imported unchanged', async () => {
    expect(
      await getImportedValues('exercise', await exportEntry({ exercise }))
    ).toEqual([exercise]);
  });
});

test('a timestamp that was converted to UTC still gives the exact time', async () => {
  const createdAt = '2025-10-26T01:30:10.123Z';
  const text = (await exportEntry({ createdAt })).replace(
    '2025-10-26T03:30:10.123+02:00',
    createdAt
  );

  expect(await getImportedValues('createdAt', text)).toEqual([createdAt]);
});

describe('a CSV that was exported in another time zone', () => {
  const TIMESTAMP = '2026-03-02T20:05:42.500-05:00';
  const log = [buildEntry({ createdAt: TIMESTAMP })];

  function buildExport(date) {
    return `Date,Exercise,Weight,Unit,Reps,Chalkset Timestamp\n${date},Squat,100,kg,5,${TIMESTAMP}`;
  }

  test.each([
    '2026-03-02 20:05:42',
    '2026-03-02 20:05',
    '2026-03-02 20:06',
    '3/2/26 8:05 PM',
    '02.03.2026 20:05',
    '02.03.2026',
    '46083.837'
  ])('adds nothing when its date is saved as %s', async date => {
    expect(await planTextImport(buildExport(date), { log })).toMatchObject({
      addedEntries: [],
      duplicateCount: 1
    });
  });

  test('needs no date order after a spreadsheet rewrites the date', async () => {
    const table = await parseImportText(buildExport('3/2/2026 20:05'));

    expect(table).toMatchObject({ kind: 'csv', ambiguousDateRow: undefined });
  });

  test('uses a date that the lifter edited', async () => {
    expect(
      await getImportedValues('createdAt', buildExport('2026-03-09 20:05'))
    ).toEqual([createTimestamp('2026-03-09T20:05')]);
  });
});

test('a CSV can be imported if a stored name has U+FFFD or NUL', async () => {
  const { addedEntries } = await planTextImport(
    await exportEntry({ exercise: 'Front\uFFFDsquat\0' })
  );

  expect(addedEntries).toMatchObject([{ exercise: 'Front squat' }]);
});
