import {
  buildCsv,
  exportState,
  getImportedValues,
  planTextImport
} from '../../support/backup-files';
import { buildEntry, buildState } from '../../support/factories';

const squat = buildEntry({ createdAt: '2026-06-15T10:00:42.500' });
const LONG_NAME = 'Single Arm Overhead Triceps Extension (Cable)';

describe('matching CSV rows', () => {
  test.each([
    [{}, 1],
    [{ exercise: ' SQUAT' }, 1],
    [{ weight: 220.46, unit: 'lb' }, 1],
    [{ exercise: 'Front Squat' }, 0],
    [{ weight: 100.01 }, 0],
    [{ reps: 6 }, 0],
    [{ date: '2026-06-15 10:01' }, 0]
  ])('a row with %j matches %d entries', async (row, expectedCount) => {
    const plan = await planTextImport(buildCsv(row), { log: [squat] });

    expect(plan.duplicateCount).toBe(expectedCount);
  });

  test('identical rows beyond those in the log are added', async () => {
    const plan = await planTextImport(buildCsv({}, {}, {}), { log: [squat] });

    expect(plan.addedEntries).toHaveLength(2);
  });

  test.each([
    ['identical rows', [{ date: '2026-06-01' }, { date: '2026-06-01' }]],
    ['a truncated name', [{ date: '2026-06-01', exercise: LONG_NAME }]],
    ['today’s date, first imported before noon', [{ date: '2026-06-15' }]]
  ])('a second import of %s adds nothing', async (_title, rows) => {
    const text = buildCsv(...rows);
    const { addedEntries } = await planTextImport(text, {
      now: '2026-06-15T08:00'
    });

    expect(await planTextImport(text, { log: addedEntries })).toMatchObject({
      addedEntries: [],
      duplicateCount: rows.length
    });
  });
});

test('entries are ordered by time, and equal times keep the file’s order', async () => {
  const text = buildCsv(
    { date: '2026-06-02', reps: 4 },
    { date: '2026-06-02', reps: 3 },
    { date: '2026-06-01', reps: 2 },
    { date: '2026-06-01', reps: 1 }
  );

  expect(await getImportedValues('reps', text)).toEqual([2, 1, 4, 3]);
});

describe('names', () => {
  test('a name takes the spelling in the log', async () => {
    const text = buildCsv({ exercise: 'SQUAT', reps: 3 });

    expect(await getImportedValues('exercise', text, { log: [squat] })).toEqual(
      ['Squat']
    );
  });

  test('a new name takes its first spelling in the file', async () => {
    const text = buildCsv(
      { exercise: 'Hip  Thrust' },
      { exercise: 'hip thrust' }
    );

    expect(await getImportedValues('exercise', text)).toEqual([
      'Hip Thrust',
      'Hip Thrust'
    ]);
  });

  test('a truncated name is counted once', async () => {
    const plan = await planTextImport(
      buildCsv({ exercise: LONG_NAME }, { exercise: LONG_NAME }, {})
    );

    expect(plan.truncatedNameCount).toBe(1);
  });
});

describe('a backup', () => {
  test('does not replace an entry that was edited since', async () => {
    const text = await exportState('backup', buildState({ entries: [squat] }));

    expect(
      await planTextImport(text, { log: [{ ...squat, reps: 3 }] })
    ).toMatchObject({
      addedEntries: [],
      duplicateCount: 1
    });
  });

  test('takes the spelling in the log', async () => {
    const entries = [buildEntry({ exercise: 'squat' })];
    const text = await exportState('backup', buildState({ entries }));

    expect(await getImportedValues('exercise', text, { log: [squat] })).toEqual(
      ['Squat']
    );
  });
});

test.each([
  [199_999, { kind: 'plan' }],
  [200_000, { kind: 'failure', reason: 'tooManyEntries' }]
])(
  'adding a set to %d entries gives %j',
  async (entryCount, expectedResult) => {
    const log = Array(entryCount).fill(squat);

    expect(await planTextImport(buildCsv({ reps: 3 }), { log })).toMatchObject(
      expectedResult
    );
  }
);
