import * as fc from 'fast-check';
import { parseStoredFile, serializeStoredFile } from '@/storage/stored-file';
import versionOneFile from '../fixtures/stored-file-v1.json';
import { stateArbitrary } from '../support/arbitraries';
import { buildEntry, buildSettings } from '../support/factories';

const defaults = buildSettings();

function parseFile(fields) {
  return parseStoredFile(
    JSON.stringify({ version: 1, settings: {}, entries: [], ...fields }),
    defaults
  );
}

test('every state survives a round trip', () => {
  fc.assert(
    fc.property(stateArbitrary, state => {
      expect(parseStoredFile(serializeStoredFile(state), defaults)).toEqual({
        status: 'valid',
        state
      });
    })
  );
});

test('a version 1 file with only the required fields loads every setting and entry', () => {
  expect(parseFile(versionOneFile).state).toEqual({
    settings: { ...defaults, ...versionOneFile.settings },
    entries: versionOneFile.entries
  });
});

test('a byte order mark is ignored', () => {
  expect(
    parseStoredFile(`\uFEFF${JSON.stringify(versionOneFile)}`, defaults).status
  ).toBe('valid');
});

test('a newer version is reported whatever its entries are', () => {
  expect(parseFile({ version: 2, entries: 'unknown' })).toEqual({
    status: 'newerVersion'
  });
});

test.each([
  '',
  'null',
  '[]',
  '{"version":1',
  '{"entries":[]}',
  '{"version":0,"entries":[]}',
  '{"version":1}'
])('%j is corrupt', text => {
  expect(parseStoredFile(text, defaults)).toEqual({ status: 'corrupt' });
});

describe('settings', () => {
  test.each([
    undefined,
    null,
    { unit: 'stone' },
    { barKg: 101 },
    { barLb: '45' },
    { warmupSets: 6 },
    { restSeconds: 5 },
    {
      inventoryKg: [
        null,
        { plate: 25, pairCount: 21 },
        { plate: 7, pairCount: 1 }
      ]
    },
    { unknownSetting: true }
  ])('%j gives the defaults and keeps the entries', settings => {
    const entries = [buildEntry()];

    expect(parseFile({ settings, entries }).state).toEqual({
      settings: defaults,
      entries
    });
  });

  test('an invalid setting does not reset the others', () => {
    expect(
      parseFile({ settings: { theme: 'sepia', unit: 'lb' } }).state.settings
        .unit
    ).toBe('lb');
  });
});

describe('entries', () => {
  test.each([
    { id: '' },
    { id: 7 },
    { exercise: '' },
    { exercise: 'x'.repeat(41) },
    { weightKg: 0 },
    { weightKg: 1001 },
    { weightKg: '100' },
    { reps: 0 },
    { reps: 13 },
    { reps: 5.5 },
    { e1rmKg: null },
    { createdAt: '1' },
    { createdAt: '2026-13-01T10:00:00.000Z' },
    { createdAt: '2026-02-29T10:00:00.000Z' },
    { createdAt: '2026-04-31T10:00:00.000Z' },
    { createdAt: '2026-06-15T25:00:00.000Z' }
  ])('an entry with %j makes the file corrupt', fields => {
    expect(
      parseFile({ entries: [buildEntry(), { ...buildEntry(), ...fields }] })
    ).toEqual({ status: 'corrupt' });
  });

  test('a repeated id makes the file corrupt', () => {
    const entry = buildEntry();

    expect(parseFile({ entries: [entry, entry] })).toEqual({
      status: 'corrupt'
    });
  });

  test.each([
    '2028-02-29T07:00:00.000Z',
    '2028-02-29T07:00:00Z',
    '2028-02-29T10:00+03:00'
  ])('the timestamp %s is normalized to UTC', createdAt => {
    const { state } = parseFile({ entries: [{ ...buildEntry(), createdAt }] });

    expect(state.entries[0].createdAt).toBe('2028-02-29T07:00:00.000Z');
  });

  test('entries are ordered by time', () => {
    const older = buildEntry({ createdAt: '2026-06-01T10:00' });
    const newer = buildEntry({ createdAt: '2026-06-02T10:00' });

    expect(parseFile({ entries: [newer, older] }).state.entries).toEqual([
      older,
      newer
    ]);
  });
});
