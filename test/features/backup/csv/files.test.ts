import { convertWeight } from '@/domain/units';
import {
  buildCsv,
  CSV_HEADER,
  getImportedValues,
  omitIds,
  parseImportText,
  planTextImport
} from '../../../support/backup-files';
import { buildEntry } from '../../../support/factories';

const ROW = '2026-02-17 19:20,Тяга,82.5,kg,6';
const SET = { exercise: 'Тяга', weightKg: 82.5, reps: 6 };

describe('other apps', () => {
  test.each([
    [
      'Strong with the unit in the header',
      '"Workout #";"Date";"Exercise Name";"Set Order";"Weight (kg)";"Reps"\n"7";"2026-02-17 12:00:00";"Тяга";"W";"82.5";"6"',
      'kg'
    ],
    [
      'Strong with a unit column',
      'Date,Exercise Name,Weight,Weight Unit,Reps,Distance Unit\n2026-02-17 12:00:00,Тяга,82.5,lbs,6,km',
      'lb'
    ],
    [
      'Hevy in kilograms',
      'title,start_time,end_time,exercise_title,weight_kg,reps\nPull,"17 Feb 2026, 12:00","17 Feb 2026, 13:10",Тяга,82.5,6',
      'kg'
    ],
    [
      'Hevy in pounds',
      'title,start_time,exercise_title,weight_lbs,reps\nPull,"Feb 17, 2026, 12:00 PM",Тяга,82.5,6',
      'lb'
    ],
    [
      'FitNotes in kilograms',
      'Date,Exercise,Category,Weight (kgs),Reps,Time\n2026-02-17,Тяга,Back,82.5,6,',
      'kg'
    ],
    [
      'FitNotes in pounds',
      'Date,Exercise,Category,Weight (lbs),Reps,Time\n2026-02-17,Тяга,Back,82.5,6,',
      'lb'
    ],
    [
      'a file with a weight column for each unit',
      'Date,Exercise,Weight (lbs),Weight (kg),Reps\n2026-02-17,Тяга,181.88,82.5,6',
      'kg'
    ]
  ])('reads %s', async (_title, text, unit) => {
    const weightKg = convertWeight(82.5, unit, 'kg');

    const { addedEntries } = await planTextImport(text);

    expect(omitIds(addedEntries)).toEqual(
      omitIds([buildEntry({ ...SET, weightKg, createdAt: '2026-02-17T12:00' })])
    );
  });

  test('the example for a missing unit is the first row with a weight', async () => {
    const table = await parseImportText(
      buildCsv({ weight: 0, unit: '' }, { weight: 135, unit: '' })
    );

    expect(table.unitlessRow.weight).toBe('135');
  });

  test('a totals row does not count as a row without a unit', async () => {
    const table = await parseImportText(
      buildCsv({}, { date: 'Total', unit: '' })
    );

    expect(table).toMatchObject({ kind: 'csv', unitlessRow: undefined });
  });

  test('the chosen unit applies only to rows without one', async () => {
    const text = buildCsv({ unit: 'kg' }, { unit: '' });

    expect(await getImportedValues('weightKg', text, { unit: 'lb' })).toEqual([
      100,
      convertWeight(100, 'lb', 'kg')
    ]);
  });
});

test.each([
  ['semicolons', `${CSV_HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${CSV_HEADER}\n${ROW}`.replaceAll(',', '\t')],
  [
    'decimal commas',
    `${CSV_HEADER}\n${ROW}`.replaceAll(',', ';').replace('.', ',')
  ],
  ['a byte order mark', `\uFEFF${CSV_HEADER}\n${ROW}`],
  ['CRLF', `${CSV_HEADER}\r\n${ROW}\r\n`],
  ['CRLF after a quoted cell', `${CSV_HEADER},Note\r\n${ROW},"a, b"\r\n`],
  ['CR', `${CSV_HEADER}\r${ROW}\r`],
  ['mixed line ends', `${CSV_HEADER}\r\n${ROW}\n\r\n`],
  [
    'another header case and spacing',
    ` DATE ,exercise,WEIGHT,unit, Reps\n${ROW}`
  ],
  [
    'reordered columns',
    'Reps,Unit,Weight,Exercise,Date\n6,kg,82.5,Тяга,2026-02-17 19:20'
  ],
  ['empty rows', `${CSV_HEADER}\n\n  \n${ROW}\n,,,,\n`],
  [
    'a title above the header',
    `Training; 2026; winter\n\n${CSV_HEADER}\n${ROW}`
  ],
  ['omitted trailing cells', `${CSV_HEADER},Note,RPE\n${ROW}\n`],
  ['a line break in a note', `${CSV_HEADER},Note\n${ROW},"first\nsecond"`],
  ['an unescaped quote in a note', `${CSV_HEADER},Note\n${ROW},"2" deficit"\n`]
])('a file with %s gives the same entry', async (_title, text) => {
  const { addedEntries, skippedRows } = await planTextImport(text);

  expect(omitIds(addedEntries)).toEqual(
    omitIds([buildEntry({ ...SET, createdAt: '2026-02-17T19:20' })])
  );
  expect(skippedRows).toEqual([]);
});

test.each([
  [
    'an unquoted decimal comma',
    'Date,Exercise,Weight (kg),Reps,Note\n2026-02-17,Row,82,5,6,\n'
  ],
  ['a truncated last row', `${CSV_HEADER},Note\n2026-02-17,Row,80,kg,1`]
])('%s is reported instead of misread', async (_title, text) => {
  expect(await planTextImport(text)).toMatchObject({
    addedEntries: [],
    skippedRows: [{ reason: 'malformed', count: 1 }]
  });
});

describe('a file of several chunks', () => {
  const rows = `${ROW},"a note that\r\nhas two lines"\r\n`.repeat(6000);
  const text = `${CSV_HEADER},Note\r\n${rows}2026-02-17,Dip,0,kg,8,\r\n`;

  test('loses no row at a chunk boundary', async () => {
    expect((await planTextImport(text)).addedEntries).toHaveLength(6000);
  });

  test('numbers its rows as a spreadsheet does', async () => {
    expect((await planTextImport(text)).skippedRows).toEqual([
      { reason: 'noWeight', count: 1, firstRowNumber: 6002 }
    ]);
  });
});

test.each([
  ['is never closed', `${CSV_HEADER}\n${ROW}\n"${ROW}\n${ROW}\n`],
  [
    'is closed in a later row',
    `${CSV_HEADER},Note\n${ROW},\n${ROW},"2\n${ROW},"a"\n`
  ]
])('a quote that %s is a failure with its row number', async (_title, text) => {
  expect(await planTextImport(text)).toEqual({
    kind: 'failure',
    reason: 'unclosedQuote',
    rowNumber: 3
  });
});

test.each([
  [
    'Windows-1251',
    Buffer.from(buildCsv({ exercise: '\xc6\xe8\xec' }), 'latin1')
  ],
  ['UTF-16', Buffer.from(buildCsv({}), 'utf16le')]
])('%s text is rejected', async (_title, bytes) => {
  expect((await planTextImport(bytes.toString('utf8'))).reason).toBe('notUtf8');
});
