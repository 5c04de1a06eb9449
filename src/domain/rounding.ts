/**
 * Larger than the floating-point error of the app's formulas, and smaller than
 * the distance from a tie to any other result that they can produce.
 */
const TIE_TOLERANCE = 1e-10;

/**
 * Rounds `value` to a multiple of `step`; a tie rounds up even when
 * floating-point error puts it just below. `1 / step` must be an integer.
 */
export function roundHalfUp(value: number, step: number): number {
  const stepsPerUnit = Math.round(1 / step);

  return Math.floor(value * stepsPerUnit + 0.5 + TIE_TOLERANCE) / stepsPerUnit;
}
