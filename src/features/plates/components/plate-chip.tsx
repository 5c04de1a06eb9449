import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { PlateGroup } from '@/domain/plates/plate-stack';
import {
  COLLAR_COLORS,
  getPlateAppearance,
  type PlateColors
} from '@/features/plates/plate-appearance';
import { formatPlateGroup } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useEquipment, useSetting } from '@/store/store-hooks';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export function PlateSwatch({ colors }: { colors: PlateColors }): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: colors.fill, borderColor: colors.outline }
      ]}
    />
  );
}

interface PlateChipProps {
  label: string;
  colors?: PlateColors;
  /** Shown after the label. */
  children?: ReactNode;
}

export function PlateChip({
  label,
  colors,
  children
}: PlateChipProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.chip}>
      {colors && <PlateSwatch colors={colors} />}
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

interface PlateGroupChipProps {
  group: PlateGroup;
  children?: ReactNode;
}

export function PlateGroupChip({
  group,
  children
}: PlateGroupChipProps): ReactNode {
  const locale = useLocale();
  const unit = useSetting('unit');

  return (
    <PlateChip
      label={formatPlateGroup(group, unit, locale)}
      colors={getPlateAppearance(group.plate, unit)}
    >
      {children}
    </PlateChip>
  );
}

export function CollarChip(): ReactNode {
  const { messages, formatWeight } = useLocale();
  const { collarWeight, unit } = useEquipment();

  return (
    <PlateChip
      label={messages.plates.collar(formatWeight(collarWeight, unit))}
      colors={COLLAR_COLORS}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  swatch: { width: 9, height: 20, borderRadius: 3, borderWidth: 1 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.inner
  },
  label: { flexShrink: 1 }
}));
