import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ModalLayer } from '@/components/ui/modal-layer';
import type { Language, ThemePreference } from '@/domain/settings';
import { LocaleProvider } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { ErrorBoundary } from '@/providers/error-boundary';
import { SystemAppearance } from '@/providers/system-appearance';
import { ThemeProvider } from '@/theme/theme';

interface InterfaceProvidersProps {
  theme: ThemePreference;
  language: Language;
  children: ReactNode;
}

/** Everything that a screen needs to render, with or without a loaded store. */
export function InterfaceProviders({
  theme,
  language,
  children
}: InterfaceProvidersProps): ReactNode {
  const { locale } = useDevice();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeProvider colorScheme={theme === 'system' ? systemColorScheme : theme}>
      <LocaleProvider
        language={language}
        deviceUses24HourClock={locale.uses24HourClock}
      >
        <SystemAppearance preference={theme} />
        <ErrorBoundary>
          <ModalLayer>{children}</ModalLayer>
        </ErrorBoundary>
      </LocaleProvider>
    </ThemeProvider>
  );
}
