import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import type { ForegroundColor } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accentText'
};

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  disabled,
  onPress
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1
  },
  danger: { backgroundColor: colors.dangerTint },
  plain: { paddingHorizontal: SPACE.md }
}));
