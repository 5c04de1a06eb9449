import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext, type Device } from '@/lib/device';
import { StartupGate } from '@/providers/startup-gate';
import type { StoredFileRepository } from '@/storage/stored-file-repository';

interface AppProps {
  repository: StoredFileRepository;
  device: Device;
}

export function App({ repository, device }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <StartupGate repository={repository} />
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
