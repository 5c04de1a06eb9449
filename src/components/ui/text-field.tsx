import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps
} from 'react-native';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useLocale } from '@/i18n/locale';
import { SPACE } from '@/theme/metrics';

interface TextFieldProps extends Pick<
  TextInputProps,
  | 'autoFocus'
  | 'maxLength'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
> {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function TextField({
  label,
  text,
  onChangeText,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { messages } = useLocale();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <FieldFrame isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        <Text aria-hidden variant="caption" color="mutedText">
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          variant="input"
          aria-label={label}
          returnKeyType="done"
          value={text}
          onChangeText={onChangeText}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </Pressable>
      {text !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={messages.fields.clear(label)}
          onPress={clearText}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: 6
  },
  input: { minHeight: 28 }
});
