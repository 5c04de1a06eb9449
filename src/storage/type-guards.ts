export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isNumberInRange(
  value: unknown,
  minimum: number,
  maximum: number
): value is number {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}
