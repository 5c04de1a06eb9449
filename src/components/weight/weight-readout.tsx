import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Unit } from '@/domain/units';
import { NO_VALUE, useLocale } from '@/i18n/locale';

interface WeightReadoutProps {
  /** Rounded and in `unit`; null shows a dash. */
  weight: number | null;
  unit: Unit;
}

/** A screen's one large number, with its unit in smaller type. */
export function WeightReadout({ weight, unit }: WeightReadoutProps): ReactNode {
  const { messages, formatNumber } = useLocale();

  return (
    <View style={styles.readout}>
      <Text
        variant="readout"
        color={weight === null ? 'mutedText' : 'text'}
        isTabular
      >
        {weight === null ? NO_VALUE : formatNumber(weight)}
      </Text>
      {weight !== null && (
        <Text variant="subheading" color="mutedText">
          {messages.common.unitAfterValue(unit, weight)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6
  }
});
