import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SplitRow } from '@/components/ui/split-row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WrapRow } from '@/components/ui/wrap-row';
import { hasCollars, type PlateStack } from '@/domain/plates/plate-stack';
import {
  CollarChip,
  PlateChip,
  PlateGroupChip
} from '@/features/plates/components/plate-chip';
import { describeStack } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useEquipment } from '@/store/store-hooks';

/** Lists one side's plates and collar, and names the bar that they go on. */
export function PerSideList({ stack }: { stack: PlateStack }): ReactNode {
  const locale = useLocale();
  const equipment = useEquipment();
  const { plates } = locale.messages;
  const { unit, barWeight } = equipment;
  const barText = plates.bar(locale.formatWeight(barWeight, unit));

  return (
    <View
      accessible
      aria-label={`${describeStack(stack, equipment, locale)}. ${barText}`}
    >
      <Stack>
        <SplitRow>
          <Text variant="sectionLabel" color="mutedText">
            {plates.perSide}
          </Text>
          <Text variant="caption" color="mutedText">
            {barText}
          </Text>
        </SplitRow>
        <WrapRow>
          {stack.map(group => (
            <PlateGroupChip key={group.plate} group={group} />
          ))}
          {hasCollars(stack, equipment) && <CollarChip />}
          {stack.length === 0 && <PlateChip label={plates.noPlates} />}
        </WrapRow>
      </Stack>
    </View>
  );
}
