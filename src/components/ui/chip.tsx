import type { ReactNode } from 'react';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <ScalePressable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'strong' : 'body'}
        color={isSelected ? 'accentText' : 'text'}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1
  },
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentTint
  }
}));
