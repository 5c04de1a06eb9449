import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput as NativeTextInput
} from 'react-native';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { SPACE } from '@/theme/metrics';

interface NumberFieldProps {
  label: string;
  unitLabel?: string;
  inputMode: 'decimal' | 'numeric';
  text: string;
  errorMessage: string | null;
  /** The values that − and + select; null disables that button. */
  decreasedValue: number | null;
  increasedValue: number | null;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

export function NumberField({
  label,
  unitLabel,
  inputMode,
  text,
  errorMessage,
  decreasedValue,
  increasedValue,
  onChangeText,
  onBlur
}: NumberFieldProps): ReactNode {
  const { messages, formatFieldNumber } = useLocale();
  const { announceMessage } = useDevice();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const fullLabel = unitLabel === undefined ? label : `${label}, ${unitLabel}`;

  function selectValue(value: number | null): void {
    if (value !== null) {
      onChangeText(formatFieldNumber(value));
      announceMessage(formatFieldNumber(value));
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame isFocused={isFocused} errorMessage={errorMessage}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          accessibilityLabel={messages.fields.decrease(label)}
          disabled={decreasedValue === null}
          onPress={() => selectValue(decreasedValue)}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.center}
        >
          <Text
            aria-hidden
            variant="caption"
            color="mutedText"
            style={styles.label}
          >
            {fullLabel}
          </Text>
          <TextInput
            // iOS reads the label of the number pad's button once, at mount.
            key={messages.common.done}
            ref={inputRef}
            variant="title"
            aria-label={fullLabel}
            inputMode={inputMode}
            returnKeyType="done"
            inputAccessoryViewButtonLabel={messages.common.done}
            placeholder={isFocused ? undefined : '0'}
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
          />
        </Pressable>
        <IconButton
          icon={Plus}
          accessibilityLabel={messages.fields.increase(label)}
          disabled={increasedValue === null}
          onPress={() => selectValue(increasedValue)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm
  },
  center: {
    flex: 1,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingBottom: 2
  },
  label: { textAlign: 'center' },
  // A fixed height: Android selects all text on the first layout change after
  // focus, so the second digit typed would replace the first.
  input: { height: 40, textAlign: 'center', fontVariant: ['tabular-nums'] }
});
