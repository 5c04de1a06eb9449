import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** A short remark on the result next to it. */
export function Note({ text }: { text: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <Icon icon={Info} color="mutedText" size={16} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.card
  },
  text: { flex: 1 }
}));
