import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Icon } from '@/components/ui/icon';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/lib/use-announcement';
import type { ForegroundColor } from '@/theme/colors';
import { FLOATING_SHADOW, RADIUS, SPACE } from '@/theme/metrics';
import { FADE_DURATION_MS } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

const ENTERING_ANIMATION = FadeInDown.duration(FADE_DURATION_MS);

interface ToastProps {
  message: string;
  icon: LucideIcon;
  iconColor: ForegroundColor;
  /** Buttons. A toast without any lets touches through. */
  children?: ReactNode;
}

export function Toast({
  message,
  icon,
  iconColor,
  children
}: ToastProps): ReactNode {
  const styles = useStyles();

  useAnnouncement(message);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.toast, children === undefined && styles.passive]}
    >
      <Icon icon={icon} color={iconColor} />
      <SplitRow style={styles.content}>
        <Text role="alert" variant="strong" style={styles.message}>
          {message}
        </Text>
        {children}
      </SplitRow>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    backgroundColor: colors.mutedSurface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW
  },
  passive: { pointerEvents: 'none' },
  content: { flex: 1, columnGap: 0, rowGap: 0 },
  message: { maxWidth: '100%', paddingVertical: 14 }
}));
