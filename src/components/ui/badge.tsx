import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const LABEL_COLORS = {
  success: 'success',
  warning: 'warning',
  neutral: 'mutedText'
} as const;

interface BadgeProps {
  label: string;
  tone: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon icon={icon} color={LABEL_COLORS[tone]} size={14} />}
      <Text
        variant="strongCaption"
        color={LABEL_COLORS[tone]}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card
  },
  label: { flexShrink: 1 },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  neutral: { backgroundColor: colors.mutedSurface }
}));
