import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface PressableRowProps extends Omit<PressableProps, 'style' | 'children'> {
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A full-width list row that is highlighted while it is pressed. */
export function PressableRow({
  hasChevron = true,
  style,
  children,
  ...props
}: PressableRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...props}
    >
      {children}
      {hasChevron && <Icon icon={ChevronRight} color="mutedText" size={16} />}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md
  },
  pressed: { backgroundColor: colors.mutedSurface }
}));
