import { getRecentEntries, groupByDay } from '@/domain/training-days';
import { buildEntry } from '../support/factories';

function buildLog(localTimes) {
  return localTimes.map(createdAt => buildEntry({ createdAt }));
}

test.each([
  ['midnight', ['2026-06-14T23:56', '2026-06-15T00:01'], [1, 1]],
  ['midnight UTC', ['2026-06-15T02:56', '2026-06-15T03:01'], [2]],
  [
    'a 23-hour day',
    ['2026-03-29T00:00', '2026-03-29T23:59', '2026-03-30T00:00'],
    [2, 1]
  ],
  [
    'a 25-hour day',
    ['2026-10-25T00:00', '2026-10-25T23:59', '2026-10-26T00:00'],
    [2, 1]
  ]
])(
  'groupByDay uses local days across %s',
  (_title, localTimes, expectedCounts) => {
    const days = groupByDay(buildLog(localTimes));

    expect(days.map(({ entries }) => entries.length)).toEqual(expectedCounts);
  }
);

test('getRecentEntries does not split a day', () => {
  const log = buildLog([
    '2026-06-13T10:00',
    '2026-06-14T10:00',
    '2026-06-14T11:00',
    '2026-06-15T10:00'
  ]);

  expect(getRecentEntries(log, 2)).toEqual(log.slice(1));
});
