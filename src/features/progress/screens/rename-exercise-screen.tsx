import type { ReactNode } from 'react';

export function RenameExerciseScreen(): ReactNode {
  return null;
}
