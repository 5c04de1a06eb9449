/** Returns "1:05" for 65 seconds. */
export function formatDuration(totalSeconds: number): string {
  const secondsText = String(totalSeconds % 60).padStart(2, '0');

  return `${Math.floor(totalSeconds / 60)}:${secondsText}`;
}
