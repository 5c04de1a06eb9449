import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';

interface ImportProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ImportProgress({
  label,
  progress
}: ImportProgressProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        {/* Animated natively, so it also moves during `JSON.parse`. */}
        <ActivityIndicator aria-hidden color={colors.mutedText} />
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  track: {
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.pill,
    overflow: 'hidden'
  },
  fill: { height: SPACE.sm, backgroundColor: colors.accent }
}));
