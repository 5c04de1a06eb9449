import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { SplitRow } from '@/components/ui/split-row';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import {
  MAX_PAIR_COUNT,
  type PairCount,
  type PlateStock
} from '@/domain/equipment';
import type { Unit } from '@/domain/units';
import { PlateSwatch } from '@/features/plates/components/plate-chip';
import { getPlateAppearance } from '@/features/plates/plate-appearance';
import { useLocale } from '@/i18n/locale';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const PAIR_COUNT_OPTIONS = Array.from(
  { length: MAX_PAIR_COUNT + 1 },
  (_, count) => ({
    value: count,
    label: String(count)
  })
);

interface PlateStockRowProps {
  stock: PlateStock;
  unit: Unit;
  onChange: (pairCount: PairCount) => void;
}

export function PlateStockRow({
  stock: { plate, pairCount },
  unit,
  onChange
}: PlateStockRowProps): ReactNode {
  const styles = useStyles();
  const { messages, formatNumber, formatWeight } = useLocale();
  const weightText = formatWeight(plate, unit);
  const isUnlimited = pairCount === 'unlimited';

  return (
    <SplitRow style={styles.row}>
      <View accessible aria-label={weightText} style={styles.size}>
        <PlateSwatch colors={getPlateAppearance(plate, unit)} />
        <View>
          <Text
            variant="subheading"
            color={pairCount === 0 ? 'mutedText' : 'text'}
          >
            {formatNumber(plate)}
          </Text>
          <Text variant="caption" color="mutedText">
            {messages.common.unitAfterValue(unit, plate)}
          </Text>
        </View>
      </View>
      <View style={styles.controls}>
        {isUnlimited ? (
          <Text aria-hidden color="mutedText" style={styles.unlimitedText}>
            {messages.plates.unlimited}
          </Text>
        ) : (
          <Stepper
            accessibilityLabel={messages.plates.pairsOf(weightText)}
            options={PAIR_COUNT_OPTIONS}
            value={pairCount}
            onChange={onChange}
          />
        )}
        <ScalePressable
          role="switch"
          aria-label={messages.plates.unlimitedPairsOf(weightText)}
          aria-checked={isUnlimited}
          onPress={() => onChange(isUnlimited ? 1 : 'unlimited')}
          style={[styles.toggle, isUnlimited && styles.checkedToggle]}
        >
          <Icon
            icon={InfinityIcon}
            color={isUnlimited ? 'accentText' : 'mutedText'}
          />
        </ScalePressable>
      </View>
    </SplitRow>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { columnGap: 2, padding: SPACE.sm },
  size: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xs
  },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginLeft: 'auto'
  },
  unlimitedText: { flexShrink: 1, marginRight: SPACE.sm },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.inner,
    borderWidth: 1
  },
  checkedToggle: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentTint
  }
}));
