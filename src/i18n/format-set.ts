/** Returns "100 kg × 5". The "×" wraps with the reps. */
export function formatSet(weightText: string, reps: number | string): string {
  return `${weightText} ×\u00a0${reps}`;
}
