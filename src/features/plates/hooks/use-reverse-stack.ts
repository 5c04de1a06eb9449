import { useState } from 'react';
import { limitStack, type PlateStack } from '@/domain/plates/plate-stack';
import type { Unit } from '@/domain/units';
import { useEquipment } from '@/store/store-hooks';

/** The plates tapped onto the bar: one stack for each unit, limited to the plates owned. */
export function useReverseStack(): [PlateStack, (stack: PlateStack) => void] {
  const { unit, inventory } = useEquipment();
  const [stacks, setStacks] = useState<Record<Unit, PlateStack>>({
    kg: [],
    lb: []
  });

  return [
    limitStack(stacks[unit], inventory),
    stack => setStacks({ ...stacks, [unit]: stack })
  ];
}
