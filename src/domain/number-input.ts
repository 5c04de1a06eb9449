import { MAX_REPS } from '@/domain/one-rep-max';
import { roundHalfUp } from '@/domain/rounding';
import { MAX_WEIGHT, type Unit } from '@/domain/units';

/** `value` and `error` are both null for an empty field. */
export type ParsedInput<ErrorCode> =
  { value: number; error: null } | { value: null; error: ErrorCode | null };

type DecimalError = 'notANumber' | 'tooManyDecimals' | 'aboveMaximum';
export type WeightError = DecimalError | 'notPositive';
export type RepsError = 'notAnInteger' | 'notPositive' | 'aboveMaximum';

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THIRD_DECIMAL_PATTERN = /[.,]\d{3}/;
const INTEGER_PATTERN = /^\d+$/;

/**
 * Parses a number from 0 to `maximum` with a decimal comma or dot. A third
 * decimal is an error, so "1,000" is never read as 1.
 */
export function parseDecimalInput(
  text: string,
  maximum: number
): ParsedInput<DecimalError> {
  const trimmedText = text.trim();

  if (trimmedText === '') {
    return { value: null, error: null };
  }

  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { value: null, error: 'notANumber' };
  }

  if (THIRD_DECIMAL_PATTERN.test(trimmedText)) {
    return { value: null, error: 'tooManyDecimals' };
  }

  const value = Number(trimmedText.replace(',', '.'));

  return value > maximum
    ? { value: null, error: 'aboveMaximum' }
    : { value, error: null };
}

export function parseWeightInput(
  text: string,
  unit: Unit
): ParsedInput<WeightError> {
  const parsedInput = parseDecimalInput(text, MAX_WEIGHT[unit]);

  return parsedInput.value === 0
    ? { value: null, error: 'notPositive' }
    : parsedInput;
}

export function parseRepsInput(text: string): ParsedInput<RepsError> {
  const trimmedText = text.trim();

  if (trimmedText === '') {
    return { value: null, error: null };
  }

  if (!INTEGER_PATTERN.test(trimmedText)) {
    return { value: null, error: 'notAnInteger' };
  }

  const value = Number(trimmedText);

  if (value === 0) {
    return { value: null, error: 'notPositive' };
  }

  return value > MAX_REPS
    ? { value: null, error: 'aboveMaximum' }
    : { value, error: null };
}

/**
 * Adds `delta` to the number in `text`, up to `maximum`. Text that is not a
 * number counts as 0. Returns null if the result would not be positive or
 * would not move in the direction of `delta`.
 */
export function stepInput(
  text: string,
  delta: number,
  maximum: number
): number | null {
  const value = parseDecimalInput(text, Infinity).value ?? 0;
  const nextValue = Math.min(roundHalfUp(value + delta, 0.01), maximum);
  const hasMoved = Math.sign(nextValue - value) === Math.sign(delta);

  return nextValue > 0 && hasMoved ? nextValue : null;
}
