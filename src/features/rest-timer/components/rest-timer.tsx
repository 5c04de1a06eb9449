import type { ReactNode } from 'react';

export function RestTimer(): ReactNode {
  return null;
}
