import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps
} from 'react-native';
import type { ForegroundColor } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant
} from '@/theme/typography';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ForegroundColor;
  /** For numbers that align in a column or change in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: colors[color] },
        style
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] }
});
