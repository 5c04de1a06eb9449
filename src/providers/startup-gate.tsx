import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { createDefaultSettings } from '@/domain/settings';
import { LoadFailureScreen } from '@/features/recovery/screens/load-failure-screen';
import { useDevice } from '@/lib/device';
import { InterfaceProviders } from '@/providers/interface-providers';
import { LoadedApp } from '@/providers/loaded-app';
import type { StoredFileRepository } from '@/storage/stored-file-repository';
import {
  loadInitialState,
  quarantineAndLoad,
  type InitialLoad
} from '@/store/load-initial-state';
import { FONT_ASSETS } from '@/theme/font-assets';

/** Renders nothing, behind the splash screen, until state and fonts are loaded. */
export function StartupGate({
  repository
}: {
  repository: StoredFileRepository;
}): ReactNode {
  const { locale } = useDevice();
  const [defaultSettings] = useState(() =>
    createDefaultSettings(locale.languageCode)
  );
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [load, setLoad] = useState<InitialLoad | null>(null);
  const [isReloading, setIsReloading] = useState(false);

  useEffect(() => {
    void loadInitialState(repository, defaultSettings).then(setLoad);
  }, [repository, defaultSettings]);

  async function reloadState(
    loadState: typeof loadInitialState
  ): Promise<void> {
    setIsReloading(true);
    const nextLoad = await loadState(repository, defaultSettings);
    // A retry no longer finds a corrupt file that the failed load quarantined.
    setLoad({ wasCorrupt: load?.wasCorrupt, ...nextLoad });
    setIsReloading(false);
  }

  // After a font error the app continues in the system font.
  if (load === null || !(areFontsLoaded || fontError)) {
    return null;
  }

  if (load.status === 'loaded') {
    return (
      <LoadedApp
        repository={repository}
        initialState={load.state}
        wasCorrupt={load.wasCorrupt ?? false}
      />
    );
  }

  return (
    <InterfaceProviders
      theme={defaultSettings.theme}
      language={defaultSettings.language}
    >
      <LoadFailureScreen
        failure={load.failure}
        isLoading={isReloading}
        onRetry={() => reloadState(loadInitialState)}
        onStartEmpty={() => reloadState(quarantineAndLoad)}
      />
    </InterfaceProviders>
  );
}
