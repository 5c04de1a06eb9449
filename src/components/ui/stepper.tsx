import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { SPACE } from '@/theme/metrics';

interface StepperOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface StepperProps<Value> {
  accessibilityLabel: string;
  /** In ascending order; one of them has `value`. */
  options: readonly StepperOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects the previous or next of `options` with − and + buttons. */
export function Stepper<Value>({
  accessibilityLabel,
  options,
  value,
  onChange
}: StepperProps<Value>): ReactNode {
  const { fields } = useLocale().messages;
  const { announceMessage } = useDevice();
  const index = options.findIndex(option => option.value === value);
  const selectedOption = options[index]!;

  function selectIndex(nextIndex: number): void {
    const option = options[nextIndex]!;
    onChange(option.value);
    announceMessage(option.accessibilityLabel ?? option.label);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={fields.decrease(accessibilityLabel)}
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      <Text
        aria-label={`${accessibilityLabel}, ${selectedOption.accessibilityLabel ?? selectedOption.label}`}
        variant="strong"
        isTabular
        style={styles.value}
      >
        {selectedOption.label}
      </Text>
      <IconButton
        icon={Plus}
        accessibilityLabel={fields.increase(accessibilityLabel)}
        disabled={index === options.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs
  },
  // No `flexGrow`: on a phone, a row with a growing child takes all available width.
  value: { minWidth: 48, textAlign: 'center' }
});
