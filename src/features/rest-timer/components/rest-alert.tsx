import type { ReactNode } from 'react';

export function RestAlert(): ReactNode {
  return null;
}
