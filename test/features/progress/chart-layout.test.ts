import * as fc from 'fast-check';
import { listDailyBests } from '@/domain/progress';
import {
  createChartLayout,
  findNearestIndex,
  PLOT_BOTTOM,
  PLOT_INSET_Y
} from '@/features/progress/chart-layout';
import { createLocale } from '@/i18n/locale';
import {
  createDecimalArbitrary,
  languageArbitrary,
  unitArbitrary
} from '../../support/arbitraries';
import { buildSingle } from '../../support/factories';

/** `singles` holds a timestamp and a weight for each day. */
function buildLayout(
  singles,
  { unit = 'kg', language = 'en', plotWidth = 296, digitWidth = 8 } = {}
) {
  const log = singles.map(([createdAt, weightKg]) =>
    buildSingle(createdAt, weightKg)
  );

  return createChartLayout(listDailyBests(log), unit, {
    plotWidth,
    digitWidth,
    locale: createLocale(language, true)
  });
}

test('the distance between points is proportional to time', () => {
  const [first, second, third] = buildLayout([
    ['2026-06-01T10:00', 100],
    ['2026-06-02T10:00', 100],
    ['2026-06-11T10:00', 100]
  ]).points;

  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(9);
});

test('a single day is centered', () => {
  const { points } = buildLayout([['2026-06-01T10:00', 100]], {
    plotWidth: 300
  });

  expect(points).toEqual([{ x: 150, y: (PLOT_INSET_Y + PLOT_BOTTOM) / 2 }]);
});

test('a flat line has ticks above and below it', () => {
  const { weightTicks } = buildLayout([
    ['2026-06-01T10:00', 100],
    ['2026-06-08T10:00', 100]
  ]);

  expect(weightTicks.map(({ weight }) => weight)).toEqual([95, 100, 105]);
});

test.each([
  ['2026-01-01', '2026-01-01', ['Jan 1']],
  ['2026-03-29', '2026-03-30', ['Mar 29', 'Mar 30']],
  ['2026-05-13', '2026-06-11', ['May 17', 'May 24', 'May 31', 'Jun 7']],
  ['2025-11-15', '2026-02-15', ['Dec', '2026', 'Feb']],
  ['2016-12-15', '2026-12-15', ['2018', '2020', '2022', '2024', '2026']]
])(
  'the time axis from %s to %s reads %j',
  (firstDate, lastDate, expectedLabels) => {
    const { timeTicks } = buildLayout([
      [`${firstDate}T10:00`, 100],
      [`${lastDate}T10:00`, 100]
    ]);

    expect(timeTicks.map(({ label }) => label)).toEqual(expectedLabels);
  }
);

test.each([
  ['2025-12-09', ['09.11', '23.11', '07.12']],
  ['2026-02-09', ['гру', '2026', 'лют']]
])(
  'a narrow Ukrainian axis from 2025-11-09 to %s reads %j',
  (lastDate, expectedLabels) => {
    const { timeTicks } = buildLayout(
      [
        ['2025-11-09T10:00', 100],
        [`${lastDate}T10:00`, 100]
      ],
      { language: 'uk', plotWidth: 220 }
    );

    expect(timeTicks.map(({ label }) => label)).toEqual(expectedLabels);
  }
);

test('a month at 200% text keeps its first and last tick', () => {
  const { timeTicks } = buildLayout(
    [
      ['2026-05-13T10:00', 100],
      ['2026-06-11T10:00', 100]
    ],
    { language: 'uk', plotWidth: 195, digitWidth: 17 }
  );

  expect(timeTicks.map(({ label }) => label)).toEqual(['17.05', '07.06']);
});

describe('for any data, width and text size', () => {
  const singlesArbitrary = fc
    .constantFrom(3, 20, 100, 800, 4000)
    .chain(maxDayOffset =>
      fc.tuple(
        fc.nat(365),
        fc.array(
          fc.tuple(fc.nat(maxDayOffset), createDecimalArbitrary(0.01, 1000)),
          { minLength: 1 }
        )
      )
    )
    .map(([firstDay, singles]) =>
      [...singles]
        .sort(([first], [second]) => first - second)
        .map(([dayOffset, weightKg]) => [
          new Date(2015, 0, firstDay + dayOffset, 10),
          weightKg
        ])
    );
  const layoutArbitrary = fc
    .tuple(
      singlesArbitrary,
      fc.record({
        unit: unitArbitrary,
        language: languageArbitrary,
        plotWidth: fc.integer({ min: 170, max: 520 }),
        digitWidth: fc.integer({ min: 7, max: 18 })
      })
    )
    .map(([singles, options]) => buildLayout(singles, options));

  test('time labels are inside the plot and do not overlap', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ timeTicks, width }) => {
        const edges = [
          0,
          ...timeTicks.flatMap(({ labelLeft, labelWidth }) => [
            labelLeft,
            labelLeft + labelWidth
          ]),
          width
        ];

        expect(timeTicks).not.toEqual([]);
        expect(edges).toEqual(
          [...edges].sort((first, second) => first - second)
        );
      })
    );
  });

  test('there are at most five weight ticks', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ weightTicks }) => {
        expect(weightTicks.length).toBeLessThanOrEqual(5);
      })
    );
  });

  test('weight ticks are integers', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ weightTicks }) => {
        expect(
          weightTicks.every(({ weight }) => Number.isInteger(weight))
        ).toBe(true);
      })
    );
  });

  test('weight ticks span the plot', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ weightTicks }) => {
        expect([weightTicks[0].y, weightTicks.at(-1).y]).toEqual([
          PLOT_BOTTOM,
          PLOT_INSET_Y
        ]);
      })
    );
  });

  test('every point is between the outer gridlines', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ points }) => {
        expect(
          points.every(({ y }) => y >= PLOT_INSET_Y && y <= PLOT_BOTTOM)
        ).toBe(true);
      })
    );
  });
});

test.each([
  [-50, 0],
  [14, 0],
  [16, 1],
  [61, 2],
  [500, 2]
])(
  'of points at 10, 20 and 100, the nearest to %d has index %d',
  (x, expectedIndex) => {
    const points = [10, 20, 100].map(pointX => ({ x: pointX, y: 0 }));

    expect(findNearestIndex(points, x)).toBe(expectedIndex);
  }
);
