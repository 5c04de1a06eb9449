import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { getStackLoad, type PlateStack } from '@/domain/plates/plate-stack';
import { convertWeight } from '@/domain/units';
import { LoadedBarbell } from '@/features/plates/components/loaded-barbell';
import {
  AddPlatesSection,
  RemovePlatesSection,
  type StackEditorProps
} from '@/features/plates/components/stack-editor-sections';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { useEquipment } from '@/store/store-hooks';

const OTHER_UNIT = { kg: 'lb', lb: 'kg' } as const;

/** Adds up the plates that the lifter taps onto the bar. */
export function ReverseCalculator({
  stack,
  onChange
}: StackEditorProps): ReactNode {
  const { formatLoggedWeight, formatWeight } = useLocale();
  const { playHaptic } = useDevice();
  const equipment = useEquipment();
  const { unit } = equipment;
  const achieved = getStackLoad(stack, equipment);
  const convertedText = formatLoggedWeight(
    convertWeight(achieved, unit, 'kg'),
    OTHER_UNIT[unit]
  );
  useChangeAnnouncement(formatWeight(achieved, unit));

  function changeStack(nextStack: PlateStack): void {
    playHaptic('select');
    onChange(nextStack);
  }

  // The section that grows is last, so that adding a plate moves no plate button.
  return (
    <Card>
      <LoadedBarbell
        load={{ achieved, perSide: stack }}
        badge={<Badge label={convertedText} tone="neutral" />}
      />
      <AddPlatesSection stack={stack} onChange={changeStack} />
      {stack.length > 0 && (
        <RemovePlatesSection stack={stack} onChange={changeStack} />
      )}
    </Card>
  );
}
