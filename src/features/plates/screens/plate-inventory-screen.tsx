import type { ReactNode } from 'react';

export function PlateInventoryScreen(): ReactNode {
  return null;
}
