import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Note } from '@/components/ui/note';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Section } from '@/components/ui/section';
import { WrapRow } from '@/components/ui/wrap-row';
import { getOwnedStock, getPairLimit } from '@/domain/equipment';
import {
  changePlateCount,
  countPlatesOfSize,
  hasCollars,
  type PlateStack
} from '@/domain/plates/plate-stack';
import { PlateButton } from '@/features/plates/components/plate-button';
import {
  CollarChip,
  PlateGroupChip
} from '@/features/plates/components/plate-chip';
import { formatPlateGroup } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useEquipment } from '@/store/store-hooks';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

export interface StackEditorProps {
  stack: PlateStack;
  onChange: (stack: PlateStack) => void;
}

export function AddPlatesSection({
  stack,
  onChange
}: StackEditorProps): ReactNode {
  const { common, plates } = useLocale().messages;
  const { inventory, unit } = useEquipment();
  const ownedStock = getOwnedStock(inventory);

  if (ownedStock.length === 0) {
    return <Note text={plates.emptyInventory} />;
  }

  return (
    <Section title={`${plates.addPair}, ${common.units[unit]}`}>
      <WrapRow>
        {ownedStock.map(stock => (
          <PlateButton
            key={stock.plate}
            plate={stock.plate}
            disabled={
              countPlatesOfSize(stack, stock.plate) >= getPairLimit(stock)
            }
            onPress={() => onChange(changePlateCount(stack, stock.plate, 1))}
          />
        ))}
      </WrapRow>
    </Section>
  );
}

export function RemovePlatesSection({
  stack,
  onChange
}: StackEditorProps): ReactNode {
  const locale = useLocale();
  const equipment = useEquipment();
  const { plates } = locale.messages;

  return (
    <>
      <Section title={plates.removePair}>
        <WrapRow>
          {stack.map(group => (
            <ScalePressable
              key={group.plate}
              aria-label={plates.removePlate(
                formatPlateGroup(group, equipment.unit, locale)
              )}
              onPress={() => onChange(changePlateCount(stack, group.plate, -1))}
              style={styles.chipButton}
            >
              <PlateGroupChip group={group}>
                <Icon icon={X} color="mutedText" size={16} />
              </PlateGroupChip>
            </ScalePressable>
          ))}
          {hasCollars(stack, equipment) && <CollarChip />}
        </WrapRow>
      </Section>
      <Button
        label={plates.clearBar}
        variant="secondary"
        onPress={() => onChange([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chipButton: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACE.xs
  }
});
