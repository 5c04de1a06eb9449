import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { hasCollars, type PlateStack } from '@/domain/plates/plate-stack';
import {
  COLLAR_COLORS,
  getPlateAppearance,
  type PlateColors
} from '@/features/plates/plate-appearance';
import { useLocale } from '@/i18n/locale';
import { useEquipment } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

interface TagProps {
  label: string;
  colors: PlateColors;
}

function Tag({ label, colors }: TagProps): ReactNode {
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: colors.fill, borderColor: colors.outline }
      ]}
    >
      <Text variant="strongCaption" style={{ color: colors.label }}>
        {label}
      </Text>
    </View>
  );
}

/** One side's plates, small enough for a list row. */
export function PlateTags({ stack }: { stack: PlateStack }): ReactNode {
  const { messages, formatNumber } = useLocale();
  const equipment = useEquipment();

  return (
    <View style={styles.tags}>
      {stack.map(({ plate, count }) => (
        <Tag
          key={plate}
          label={
            count === 1
              ? formatNumber(plate)
              : `${formatNumber(count)} × ${formatNumber(plate)}`
          }
          colors={getPlateAppearance(plate, equipment.unit)}
        />
      ))}
      {hasCollars(stack, equipment) && (
        <Tag label={messages.plates.collars} colors={COLLAR_COLORS} />
      )}
      {stack.length === 0 && (
        <Text variant="caption" color="mutedText">
          {messages.plates.noPlates}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tag: {
    minWidth: 28,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1
  }
});
