import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY } from '@/theme/metrics';

interface ActionRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A `ListCard` row that runs an action or opens a screen. */
export function ActionRow({
  label,
  description,
  icon,
  isDestructive = false,
  disabled,
  onPress
}: ActionRowProps): ReactNode {
  return (
    <PressableRow
      hasChevron={!isDestructive}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'danger' : 'mutedText'} />
      )}
      <View style={styles.labels}>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  labels: { flex: 1, gap: 2 },
  disabled: { opacity: DISABLED_OPACITY }
});
