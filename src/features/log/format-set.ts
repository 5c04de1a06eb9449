/** Returns "100 kg × 5" or "100 kg × 5, 4". The "×" wraps with the reps. */
export function formatSet(weightText: string, ...repCounts: number[]): string {
  return `${weightText} ×\u00a0${repCounts.join(', ')}`;
}
