import { roundHalfUp } from '@/domain/rounding';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_WEIGHT: Record<Unit, number> = { kg: 1000, lb: 2200 };

/** What a weight field's − and + buttons add. */
export const WEIGHT_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

const KG_PER_LB = 0.45359237;
const ESTIMATE_STEP: Record<Unit, number> = { kg: 0.5, lb: 1 };
const CONVERSION_TOLERANCE = 1e-9;

export function convertWeight(weight: number, from: Unit, to: Unit): number {
  if (from === to) {
    return weight;
  }

  return to === 'kg' ? weight * KG_PER_LB : weight / KG_PER_LB;
}

/**
 * Returns a lifted weight in `unit`: as it was typed if it has two decimals in
 * that unit (62.75 kg), otherwise rounded to one decimal (220.5 lb).
 */
export function getDisplayWeight(weightKg: number, unit: Unit): number {
  const weight = convertWeight(weightKg, 'kg', unit);
  const twoDecimalWeight = roundHalfUp(weight, 0.01);

  return Math.abs(weight - twoDecimalWeight) <= CONVERSION_TOLERANCE
    ? twoDecimalWeight
    : roundHalfUp(weight, 0.1);
}

/** Returns an estimate in `unit`, rounded to 0.5 kg or 1 lb. */
export function getDisplayEstimate(estimateKg: number, unit: Unit): number {
  return roundHalfUp(
    convertWeight(estimateKg, 'kg', unit),
    ESTIMATE_STEP[unit]
  );
}
