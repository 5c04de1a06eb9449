import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps
} from 'react-native';
import { createStylesHook, useTheme } from '@/theme/theme';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant
} from '@/theme/typography';

interface TextInputProps extends NativeTextInputProps {
  ref: Ref<NativeTextInput>;
  variant: TextVariant;
}

/** An unframed input in the theme's font and colors. */
export function TextInput({
  variant,
  style,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  // A line height would move the text off center on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      cursorColor={colors.accentText}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.mutedText}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  // `FieldFrame` draws the focus indicator.
  input: {
    width: '100%',
    padding: 0,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0
  }
}));
