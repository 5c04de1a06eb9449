import { NavigationBar } from 'expo-navigation-bar';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import type { ThemePreference } from '@/domain/settings';
import { useDevice } from '@/lib/device';
import { useTheme } from '@/theme/theme';

/** Applies the theme to the system's own views, then hides the splash screen. */
export function SystemAppearance({
  preference
}: {
  preference: ThemePreference;
}): ReactNode {
  const { setNativeTheme } = useDevice();
  const { colorScheme, colors } = useTheme();
  const iconStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    setNativeTheme(preference);
  }, [preference, setNativeTheme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
