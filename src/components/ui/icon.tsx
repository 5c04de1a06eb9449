import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ForegroundColor } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: number;
}

/** A decorative icon: the text or control next to it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
