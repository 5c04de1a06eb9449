/** Returns "100 kg × 5", which can wrap only before the "×". */
export function formatSet(weightText: string, reps: number): string {
  return `${weightText} ×\u00a0${reps}`;
}
