import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/theme/metrics';

interface ControlRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A `ListCard` row with a label on the left and a control on the right. */
export function ControlRow({
  label,
  description,
  children
}: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <SplitRow style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <View style={styles.control}>{children}</View>
      </SplitRow>
      {description !== undefined && (
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md
  },
  line: { rowGap: SPACE.sm },
  // The label takes a shared line's free width; a wrapped control fills its own line.
  label: { flexGrow: 1000 },
  control: { flexGrow: 1, maxWidth: '100%' }
});
