import type { ReactNode } from 'react';

export function PlatesScreen(): ReactNode {
  return null;
}
