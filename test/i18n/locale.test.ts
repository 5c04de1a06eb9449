import { createLocale } from '@/i18n/locale';

const english = createLocale('en', false);
const ukrainian = createLocale('uk', false);

test.each([
  [0, '0 підходів'],
  [1, '1 підхід'],
  [2, '2 підходи'],
  [5, '5 підходів'],
  [11, '11 підходів'],
  [14, '14 підходів'],
  [21, '21 підхід'],
  [22, '22 підходи'],
  [111, '111 підходів']
])('the Ukrainian count of %d sets is "%s"', (count, expected) => {
  expect(ukrainian.messages.common.setCount(count)).toBe(expected);
});

test.each([
  [21, '21\u00a0фунт'],
  [22, '22\u00a0фунти'],
  [225, '225\u00a0фунтів'],
  [220.5, '220,5\u00a0фунта']
])('the Ukrainian weight of %d lb is "%s"', (weight, expected) => {
  expect(ukrainian.formatWeight(weight, 'lb')).toBe(expected);
});

test('numbers use the separators of the language', () => {
  expect(english.formatNumber(1300.5)).toBe('1,300.5');
  expect(ukrainian.formatNumber(1300.5)).toBe('1\u00a0300,5');
});

test('field numbers have no thousands separator', () => {
  expect(english.formatFieldNumber(1300.5)).toBe('1300.5');
  expect(ukrainian.formatFieldNumber(1300.5)).toBe('1300,5');
});

test.each([
  ['2026-03-30T00:01', 'Today', 'Сьогодні'],
  ['2026-03-29T00:01', 'Yesterday', 'Учора'],
  ['2026-03-28T23:59', 'Sat, Mar 28', 'сб, 28 берез.'],
  ['2025-12-31T12:00', 'Wed, Dec 31, 2025', 'ср, 31 груд. 2025']
])(
  'on 2026-03-30, the day of %s is "%s" or "%s"',
  (localTime, expectedEnglish, expectedUkrainian) => {
    const today = new Date('2026-03-30T00:00');

    expect(english.formatDay(new Date(localTime), today)).toBe(expectedEnglish);
    expect(ukrainian.formatDay(new Date(localTime), today)).toBe(
      expectedUkrainian
    );
  }
);

test.each([
  ['en', false, '6:05 PM'],
  ['en', true, '18:05'],
  ['uk', false, '18:05']
])(
  'the time in %s with deviceUses24HourClock %s is "%s"',
  (language, deviceUses24HourClock, expected) => {
    expect(
      createLocale(language, deviceUses24HourClock).formatTime(
        new Date('2026-03-30T18:05')
      )
    ).toBe(expected);
  }
);
