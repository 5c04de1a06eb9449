import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { getPlateAppearance } from '@/features/plates/plate-appearance';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';
import { RADIUS } from '@/theme/metrics';

interface PlateButtonProps {
  plate: number;
  disabled: boolean;
  onPress: () => void;
}

/** The face of a plate, which is pressed to add a pair of them. */
export function PlateButton({
  plate,
  disabled,
  onPress
}: PlateButtonProps): ReactNode {
  const { messages, formatNumber, formatWeight } = useLocale();
  const unit = useSetting('unit');
  const { fill, outline, label } = getPlateAppearance(plate, unit);

  return (
    <ScalePressable
      aria-label={messages.plates.addPlate(formatWeight(plate, unit))}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.plate, { backgroundColor: fill, borderColor: outline }]}
    >
      <Text variant="subheading" style={{ color: label }}>
        {formatNumber(plate)}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  plate: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 2
  }
});
