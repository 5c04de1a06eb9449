import { format } from 'date-fns/format';
import { uk } from 'date-fns/locale/uk';
import { convertWeight } from '@/domain/units';
import {
  buildCsv,
  getImportedValues,
  parseImportText,
  planTextImport
} from '../../../support/backup-files';
import { createTimestamp } from '../../../support/factories';

describe('dates', () => {
  test.each([
    ['2026-02-07 19:20:45', '2026-02-07T19:20:45'],
    ['2026-02-07T19:20:45', '2026-02-07T19:20:45'],
    ['2026-02-07T19:20:45-05:00', '2026-02-08T00:20:45Z'],
    ['2026-02-07T19:20Z', '2026-02-07T19:20Z'],
    ['2026-02-07 19:20:45 +0100', '2026-02-07T18:20:45Z'],
    ['7 лист. 2026 р.', '2026-11-07T12:00'],
    ['2026/02/07 9:20', '2026-02-07T09:20'],
    ['7 Feb 2026, 19:20', '2026-02-07T19:20'],
    ['7 Sept 2026, 06:45', '2026-09-07T06:45'],
    ['7 September 2026', '2026-09-07T12:00'],
    ['7-Feb-26', '2026-02-07T12:00'],
    ['7 лют. 2026 р., 19:20', '2026-02-07T19:20'],
    ['Feb 7, 2026, 7:20 PM', '2026-02-07T19:20'],
    ['Feb 7, 2026, 7:20\u202fpm', '2026-02-07T19:20'],
    ['Feb 7, 2026, 12:20 AM', '2026-02-07T00:20'],
    ['Feb 7, 2026, 12:20 PM', '2026-02-07T12:20'],
    ['17.02.2026 19:20', '2026-02-17T19:20'],
    ['2/17/26 7:20:45 PM', '2026-02-17T19:20:45'],
    ['2026-03-29', '2026-03-29T12:00']
  ])('%s is %s', async (date, expectedTime) => {
    expect(await getImportedValues('createdAt', buildCsv({ date }))).toEqual([
      createTimestamp(expectedTime)
    ]);
  });

  test('reads each Ukrainian month abbreviation', async () => {
    const days = Array.from(
      { length: 12 },
      (_, month) => new Date(2025, month, 7, 12)
    );
    const rows = days.map(day => ({
      date: format(day, 'd MMM yyyy', { locale: uk })
    }));

    expect(await getImportedValues('createdAt', buildCsv(...rows))).toEqual(
      days.map(day => day.toISOString())
    );
  });

  test.each([
    ['25/12/2026', '2026-04-03T12:00'],
    ['12/25/2026', '2026-03-04T12:00']
  ])(
    'a later %s decides how 03/04/2026 is read',
    async (date, expectedTime) => {
      const text = buildCsv({ date: '03/04/2026' }, { date });

      expect((await getImportedValues('createdAt', text))[0]).toBe(
        createTimestamp(expectedTime)
      );
    }
  );

  test('the date order is ambiguous when no day is above 12', async () => {
    const table = await parseImportText(
      buildCsv({ date: '03.03.2026' }, { date: '03.04.2026' })
    );

    expect(table.ambiguousDateRow.date).toBe('03.04.2026');
  });

  test('a file with both orders is rejected', async () => {
    const text = buildCsv({ date: '25/03/2026' }, { date: '03/26/2026' });

    expect((await planTextImport(text)).reason).toBe('mixedDateOrder');
  });

  test('today’s date without a time is not in the future before noon', async () => {
    const text = buildCsv({ date: '2026-06-15' });

    expect(
      await getImportedValues('createdAt', text, { now: '2026-06-15T08:00' })
    ).toEqual([createTimestamp('2026-06-15T00:00')]);
  });
});

describe('weights', () => {
  test.each([
    [['82,5'], 82.5],
    [['134.99999999999997'], 135],
    [['102.058'], 102.06],
    [['1.25E+02'], 125],
    [['1,002.5'], 1002.5],
    [['1.002,5'], 1002.5],
    [['1\u00a0002,5'], 1002.5],
    [['1,000', '82.5'], 1000],
    [['1.000', '82,5'], 1000],
    [['2.268', '82.5'], 2.27]
  ])('the first of %j is %d', async (weights, expectedWeight) => {
    const text = buildCsv(...weights.map(weight => ({ weight, unit: 'lb' })));

    expect((await getImportedValues('weightKg', text))[0]).toBe(
      convertWeight(expectedWeight, 'lb', 'kg')
    );
  });
});

test.each(['LBS', 'pounds', 'фунт', 'фунтів'])(
  'the unit %s is lb',
  async unit => {
    expect(await getImportedValues('weightKg', buildCsv({ unit }))).toEqual([
      convertWeight(100, 'lb', 'kg')
    ]);
  }
);

test.each([
  [{ weight: '', reps: '' }, 'notASet'],
  [{ reps: 0 }, 'notASet'],
  [{ weight: '' }, 'noWeight'],
  [{ weight: -20 }, 'noWeight'],
  [{ weight: 0.004 }, 'noWeight'],
  [{ reps: 13 }, 'tooManyReps'],
  [{ weight: 1000.01 }, 'tooHeavy'],
  [{ weight: 2201, unit: 'lb' }, 'tooHeavy'],
  [{ weight: '1,000' }, 'invalidNumber'],
  [{ weight: '1.000' }, 'invalidNumber'],
  [{ weight: '0x10' }, 'invalidNumber'],
  [{ weight: '#VALUE!' }, 'invalidNumber'],
  [{ reps: 5.5 }, 'invalidNumber'],
  [{ reps: -5 }, 'invalidNumber'],
  [{ unit: 'stone' }, 'unknownUnit'],
  [{ date: '' }, 'invalidDate'],
  [{ date: '46174' }, 'invalidDate'],
  [{ date: '2026-02-30' }, 'invalidDate'],
  [{ date: '0001-01-01T00:00:00Z' }, 'invalidDate'],
  [{ date: '2026-02-07 10:00-11:30' }, 'invalidDate'],
  [{ date: '2026-13-01' }, 'invalidDate'],
  [{ date: '2026-02-07 25:00' }, 'invalidDate'],
  [{ date: '2026-12-31 18:01' }, 'futureDate'],
  [{ date: '2027-01-01' }, 'futureDate']
])('a row with %j is skipped as %s', async (row, reason) => {
  expect(await planTextImport(buildCsv(row))).toMatchObject({
    addedEntries: [],
    skippedRows: [{ reason, count: 1, firstRowNumber: 2 }]
  });
});
