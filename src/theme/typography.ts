import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semiBold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold'
} as const;

export const TEXT_STYLES = {
  readout: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1.5
  },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 24, lineHeight: 32 },
  subheading: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 19,
    lineHeight: 24
  },
  input: { fontFamily: FONT_FAMILY.medium, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  strongCaption: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 13,
    lineHeight: 18
  },
  sectionLabel: {
    fontFamily: FONT_FAMILY.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase'
  }
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_SCALED_FONT_SIZE = 36;

/** Text follows the system's text size up to 200% or 36 points, whichever is smaller. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(2, MAX_SCALED_FONT_SIZE / fontSize));
}
