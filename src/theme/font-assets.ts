import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { FONT_FAMILY } from '@/theme/typography';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Onest_400Regular,
  [FONT_FAMILY.medium]: Onest_500Medium,
  [FONT_FAMILY.semiBold]: Onest_600SemiBold,
  [FONT_FAMILY.bold]: Onest_700Bold
};
