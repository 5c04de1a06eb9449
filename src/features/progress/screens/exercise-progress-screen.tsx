import type { ReactNode } from 'react';

export function ExerciseProgressScreen(): ReactNode {
  return null;
}
