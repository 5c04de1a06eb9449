import { useState, type ReactNode } from 'react';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { WeightSettingField } from '@/components/weight/weight-setting-field';
import { MAX_COLLAR_WEIGHT, type PairCount } from '@/domain/equipment';
import { UNITS } from '@/domain/units';
import { PlateStockRow } from '@/features/plates/components/plate-stock-row';
import { ResetInventorySection } from '@/features/plates/components/reset-inventory-section';
import { useLocale } from '@/i18n/locale';
import { useActions, useEquipment, useSetting } from '@/store/store-hooks';

const COLLAR_STEP = 0.25;

export function PlateInventoryScreen(): ReactNode {
  const { plates } = useLocale().messages;
  const { updateEquipment } = useActions();
  const appUnit = useSetting('unit');
  const [unit, setUnit] = useState(appUnit);
  const { inventory, collarWeight } = useEquipment(unit);

  function changePairCount(plate: number, pairCount: PairCount): void {
    updateEquipment(unit, {
      inventory: inventory.map(stock =>
        stock.plate === plate ? { plate, pairCount } : stock
      )
    });
  }

  return (
    <Screen>
      <SegmentedControl
        accessibilityLabel={plates.inventoryUnit}
        options={UNITS.map(value => ({
          value,
          label: plates.inventoryUnits[value]
        }))}
        value={unit}
        onChange={setUnit}
      />
      <Section title={plates.pairsOwned}>
        <Text variant="caption" color="mutedText">
          {plates.inventoryHint}
        </Text>
        <ListCard>
          {inventory.map(stock => (
            <PlateStockRow
              key={stock.plate}
              stock={stock}
              unit={unit}
              onChange={pairCount => changePairCount(stock.plate, pairCount)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={plates.collars}>
        <WeightSettingField
          key={unit}
          label={plates.collarWeight}
          unit={unit}
          weight={collarWeight}
          maximum={MAX_COLLAR_WEIGHT[unit]}
          step={COLLAR_STEP}
          isOptional
          onChange={weight => updateEquipment(unit, { collarWeight: weight })}
        />
        <Text variant="caption" color="mutedText">
          {plates.collarHint}
        </Text>
      </Section>
      <ResetInventorySection unit={unit} />
    </Screen>
  );
}
