import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlRow } from '@/components/ui/control-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { WeightSettingField } from '@/components/weight/weight-setting-field';
import { MAX_BAR_WEIGHT, STANDARD_BAR_WEIGHTS } from '@/domain/equipment';
import { WEIGHT_STEP } from '@/domain/units';
import { useLocale } from '@/i18n/locale';
import { useActions, useEquipment } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

type BarOption = number | 'custom';

/** A `ListCard` row that edits the stored bar weight of the current unit. */
export function BarWeightRow({ label }: { label: string }): ReactNode {
  const { messages, formatNumber, formatWeight } = useLocale();
  const { updateEquipment } = useActions();
  const { unit, barWeight } = useEquipment();
  // Keeps the field open on a standard weight, such as the 15 of "15.5".
  const [customWeight, setCustomWeight] = useState<number | null>(null);
  const isCustom =
    barWeight === customWeight ||
    !STANDARD_BAR_WEIGHTS[unit].includes(barWeight);

  function storeBarWeight(weight: number): void {
    updateEquipment(unit, { barWeight: weight });
  }

  function selectOption(option: BarOption): void {
    if (option === 'custom') {
      setCustomWeight(barWeight);
    } else {
      setCustomWeight(null);
      storeBarWeight(option);
    }
  }

  function changeCustomWeight(weight: number): void {
    setCustomWeight(weight);
    storeBarWeight(weight);
  }

  return (
    <>
      <ControlRow label={`${label}, ${messages.common.units[unit]}`}>
        <SegmentedControl<BarOption>
          accessibilityLabel={label}
          options={[
            ...STANDARD_BAR_WEIGHTS[unit].map(weight => ({
              value: weight,
              label: formatNumber(weight),
              accessibilityLabel: formatWeight(weight, unit)
            })),
            { value: 'custom', label: messages.plates.customBar }
          ]}
          value={isCustom ? 'custom' : barWeight}
          onChange={selectOption}
        />
      </ControlRow>
      {isCustom && (
        <View style={styles.customField}>
          <WeightSettingField
            key={unit}
            label={messages.plates.customBarWeight}
            unit={unit}
            weight={barWeight}
            maximum={MAX_BAR_WEIGHT[unit]}
            step={WEIGHT_STEP[unit]}
            onChange={changeCustomWeight}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customField: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md }
});
