import {
  calculateChange,
  chooseDefaultRange,
  filterByRange,
  findHeaviestByReps,
  listDailyBests
} from '@/domain/progress';
import { buildDailySingles, buildEntry } from '../support/factories';

function buildDays(dates) {
  return listDailyBests(
    dates.map(date => buildEntry({ createdAt: `${date}T10:00` }))
  );
}

describe('listDailyBests', () => {
  test('takes the highest estimate of a day, not its highest weight', () => {
    const single = buildEntry({ weightKg: 110, reps: 1 });
    const setOfFive = buildEntry({ weightKg: 100, reps: 5 });

    expect(listDailyBests([single, setOfFive])).toEqual([
      { date: new Date('2026-06-15T00:00'), entry: setOfFive }
    ]);
  });

  test.each([
    ['midnight', '2026-06-01T23:56', '2026-06-02T00:01', 2],
    ['the end of a 23-hour day', '2026-03-29T23:56', '2026-03-30T00:01', 2],
    ['a 25-hour day', '2025-10-26T00:01', '2025-10-26T23:56', 1]
  ])('counts local days across %s', (_title, firstTime, lastTime, dayCount) => {
    const log = [
      buildEntry({ createdAt: firstTime }),
      buildEntry({ createdAt: lastTime })
    ];

    expect(listDailyBests(log)).toHaveLength(dayCount);
  });
});

describe('filterByRange', () => {
  test.each([
    ['month', '2026-06-15', '2026-05-15', '2026-05-14'],
    ['month', '2026-03-31', '2026-02-28', '2026-02-27'],
    ['quarter', '2026-06-15', '2026-03-15', '2026-03-14'],
    ['year', '2026-06-15', '2025-06-15', '2025-06-14']
  ])(
    'the %s before %s starts on %s',
    (range, today, firstDate, excludedDate) => {
      const days = buildDays([excludedDate, firstDate, today]);

      expect(filterByRange(days, range, new Date(`${today}T00:00`))).toEqual(
        days.slice(1)
      );
    }
  );
});

describe('chooseDefaultRange', () => {
  test.each([
    ['quarter', ['2026-06-01', '2026-06-10']],
    ['year', ['2025-12-01', '2026-06-10']],
    ['all', ['2020-01-01', '2020-02-01']],
    ['all', ['2026-06-10']]
  ])('returns %s for %j', (expectedRange, dates) => {
    expect(
      chooseDefaultRange(buildDays(dates), new Date('2026-06-15T00:00'))
    ).toBe(expectedRange);
  });
});

describe('calculateChange', () => {
  test.each([
    [[100, 130, 110], 'kg', 10],
    [[100, 92.5], 'kg', -7.5],
    [[100, 100], 'kg', 0],
    [[100.2, 100.3], 'kg', 0.5],
    [[100, 110], 'lb', 23],
    [[100], 'kg', null]
  ])(
    'estimates of %j kg change, in %s, by %s',
    (estimatesKg, unit, expectedChange) => {
      const log = buildDailySingles(estimatesKg);

      expect(calculateChange(listDailyBests(log), unit)).toBe(expectedChange);
    }
  );
});

describe('findHeaviestByReps', () => {
  test('returns the heaviest entry of each logged rep count, fewest reps first', () => {
    const heavyTen = buildEntry({ weightKg: 80, reps: 10 });
    const lightTen = buildEntry({ weightKg: 70, reps: 10 });
    const lightDouble = buildEntry({ weightKg: 100, reps: 2 });
    const heavyDouble = buildEntry({ weightKg: 105, reps: 2 });

    expect(
      findHeaviestByReps([heavyTen, lightTen, lightDouble, heavyDouble])
    ).toEqual([heavyDouble, heavyTen]);
  });

  test('resolves a tie to the oldest entry', () => {
    const log = [buildEntry({ createdAt: '2026-06-01T10:00' }), buildEntry()];

    expect(findHeaviestByReps(log)).toEqual([log[0]]);
  });
});
