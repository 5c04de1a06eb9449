import type { ReactNode } from 'react';

export function RestTimerSection(): ReactNode {
  return null;
}
