import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  variant?: 'tonal' | 'plain';
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'tonal',
  disabled,
  onPress
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isTonal = variant === 'tonal';

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isTonal && styles.tonal]}
    >
      <Icon icon={icon} color={isTonal ? 'text' : 'mutedText'} />
    </ScalePressable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner
  },
  tonal: { backgroundColor: colors.mutedSurface }
}));
