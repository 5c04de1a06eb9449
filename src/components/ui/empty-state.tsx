import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children
}: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color="mutedText" size={28} />
      </View>
      <Text role="heading" variant="subheading" style={styles.text}>
        {title}
      </Text>
      <Text color="mutedText" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl
  },
  iconCircle: {
    marginBottom: SPACE.sm,
    padding: SPACE.lg,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.pill
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACE.sm, marginTop: SPACE.md }
}));
