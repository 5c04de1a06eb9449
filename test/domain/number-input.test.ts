import * as fc from 'fast-check';
import {
  parseRepsInput,
  parseWeightInput,
  stepInput
} from '@/domain/number-input';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(...'0123456789012., -+ex\u00a0٣'),
    maxLength: 7
  })
);

describe('parseWeightInput', () => {
  test.each([
    ['100', 100],
    ['62.75', 62.75],
    ['62,75', 62.75],
    [' 80 ', 80],
    ['33,', 33],
    ['33.', 33],
    [',5', 0.5],
    ['007', 7],
    ['1000', 1000]
  ])('reads %j as %d', (text, value) => {
    expect(parseWeightInput(text, 'kg')).toEqual({ value, error: null });
  });

  test.each([
    ['1,000', 'tooManyDecimals'],
    ['1.000', 'tooManyDecimals'],
    ['1 000', 'notANumber'],
    ['1e3', 'notANumber'],
    ['12abc', 'notANumber'],
    ['-5', 'notANumber'],
    ['0x10', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['0', 'notPositive'],
    ['1000.01', 'aboveMaximum']
  ])('rejects %j as %s', (text, error) => {
    expect(parseWeightInput(text, 'kg')).toEqual({ value: null, error });
  });

  test('the limit in pounds is 2200', () => {
    expect(parseWeightInput('2200', 'lb').value).toBe(2200);
    expect(parseWeightInput('2201', 'lb').error).toBe('aboveMaximum');
  });

  test('blank text has no value and no error', () => {
    expect(parseWeightInput('  ', 'kg')).toEqual({ value: null, error: null });
  });

  test('accepts only weights within the limits that equal their text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const { value } = parseWeightInput(text, 'kg');

        return (
          value === null ||
          (value >= 0.01 &&
            value <= 1000 &&
            value === Number(text.replace(',', '.')))
        );
      }),
      { numRuns: 5000 }
    );
  });
});

describe('parseRepsInput', () => {
  test.each([
    ['1', 1],
    [' 12 ', 12]
  ])('reads %j as %d', (text, value) => {
    expect(parseRepsInput(text)).toEqual({ value, error: null });
  });

  test.each([
    ['5.5', 'notAnInteger'],
    ['-5', 'notAnInteger'],
    ['1e1', 'notAnInteger'],
    ['0', 'notPositive'],
    ['13', 'aboveMaximum']
  ])('rejects %j as %s', (text, error) => {
    expect(parseRepsInput(text)).toEqual({ value: null, error });
  });

  test('accepts only integers from 1 to 12', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const { value } = parseRepsInput(text);

        return (
          value === null ||
          (Number.isInteger(value) && value >= 1 && value <= 12)
        );
      }),
      { numRuns: 5000 }
    );
  });
});

describe('stepInput', () => {
  test.each([
    ['62,75', 2.5, 65.25],
    ['2.6', -2.5, 0.1],
    ['', 2.5, 2.5],
    ['999', 2.5, 1000],
    ['1500', -2.5, 1000],
    ['2.5', -2.5, null],
    ['1000', 2.5, null],
    ['1500', 2.5, null]
  ])('%j stepped by %d is %p', (text, delta, expected) => {
    expect(stepInput(text, delta, 1000)).toBe(expected);
  });
});
