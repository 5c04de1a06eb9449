import type { ReactNode } from 'react';

export function EquipmentSection(): ReactNode {
  return null;
}
