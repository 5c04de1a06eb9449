import type { ReactNode } from 'react';

export function WarmupScreen(): ReactNode {
  return null;
}
