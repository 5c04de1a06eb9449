import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { ToastLayer } from '@/components/ui/toast-layer';
import { UndoToast } from '@/features/log/components/undo-toast';
import { CorruptionNotice } from '@/features/recovery/components/corruption-notice';
import { SaveFailureToast } from '@/features/recovery/components/save-failure-toast';
import { RestAlert } from '@/features/rest-timer/components/rest-alert';
import { createEntryId } from '@/lib/entry-id';
import { RootNavigator } from '@/navigation/root-navigator';
import { InterfaceProviders } from '@/providers/interface-providers';
import { MessageToast } from '@/providers/message-toast';
import type { StoredState } from '@/storage/stored-file';
import type { StoredFileRepository } from '@/storage/stored-file-repository';
import { createAppStore } from '@/store/app.store';
import { StoreContext } from '@/store/store-hooks';

interface LoadedAppProps {
  repository: StoredFileRepository;
  initialState: StoredState;
  wasCorrupt: boolean;
}

/** Owns the store, and renders the navigators and toasts on it. */
export function LoadedApp({
  repository,
  initialState,
  wasCorrupt
}: LoadedAppProps): ReactNode {
  const [store] = useState(() =>
    createAppStore({ initialState, repository, createId: createEntryId })
  );
  const theme = useStore(store, state => state.settings.theme);
  const language = useStore(store, state => state.settings.language);

  useEffect(() => {
    // The system can end the process at any time once the app leaves the foreground.
    const subscription = AppState.addEventListener(
      'change',
      store.actions.flushChanges
    );

    return () => subscription.remove();
  }, [store]);

  return (
    <StoreContext value={store}>
      <InterfaceProviders theme={theme} language={language}>
        <ToastLayer
          toasts={
            <>
              <MessageToast />
              <SaveFailureToast />
              <UndoToast />
            </>
          }
        >
          <RootNavigator />
        </ToastLayer>
        <RestAlert />
        {wasCorrupt && (
          <CorruptionNotice isRecovered={initialState.entries.length > 0} />
        )}
      </InterfaceProviders>
    </StoreContext>
  );
}
