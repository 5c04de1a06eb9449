import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app';
import { createFileRepository } from '@/storage/file-repository';
import { serializeStoredFile } from '@/storage/stored-file';
import { buildState } from './factories';
import { createFakeDevice } from './fake-device';
import { createFakeDirectory } from './fake-directory';

const appStateListeners = new Set();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);

  return { remove: () => appStateListeners.delete(listener) };
});

/** Advances the fake clock, which starts at 18:00 local time on 2026-06-15. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status) {
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(status))
  );
}

function createDirectory(settings, entries) {
  return createFakeDirectory(
    settings || entries
      ? {
          'chalkset.json': serializeStoredFile(
            buildState({ settings, entries })
          )
        }
      : {}
  );
}

/** Launches the whole app. Without `settings`, `entries` or `directory` it is a fresh install. */
export async function renderApp({
  settings,
  entries,
  directory = createDirectory(settings, entries),
  device = createFakeDevice()
} = {}) {
  render(<App repository={createFileRepository(directory)} device={device} />);
  await advanceTime(0);

  return {
    device,
    directory,

    /** Waits for the pending save, and returns the stored file's content. */
    async readStoredFile() {
      await advanceTime(100);

      return JSON.parse(directory.files.get('chalkset.json'));
    },

    async restartApp() {
      await advanceTime(100);
      screen.unmount();
      await renderApp({ directory, device });
    }
  };
}
