import { useRef, useState } from 'react';
import type { Log } from '@/domain/log-entry';
import type { Settings } from '@/domain/settings';
import { createLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useStackNavigation } from '@/lib/routes';
import { useActions, useStoreState } from '@/store/store-hooks';

export interface ImportChanges {
  addedEntries: Log;
  /** Null keeps the current settings. */
  settings: Settings | null;
}

interface ImportActions {
  /** Null until `applyImport` is called. */
  appliedChanges: ImportChanges | null;
  applyImport: (changes: ImportChanges) => void;
  /** Reverts `appliedChanges` and closes the screen. */
  undoImport: () => void;
}

export function useImportActions(): ImportActions {
  const { locale, playHaptic } = useDevice();
  const { discardEntries, importEntries, showToast, updateSettings } =
    useActions();
  const navigation = useStackNavigation();
  const [previousSettings] = useState(useStoreState(state => state.settings));
  const [appliedChanges, setAppliedChanges] = useState<ImportChanges | null>(
    null
  );
  // The second tap of a double tap can arrive before the next render.
  const isApplied = useRef(false);

  function applyImport(changes: ImportChanges): void {
    if (isApplied.current) {
      return;
    }

    isApplied.current = true;
    setAppliedChanges(changes);
    importEntries(changes.addedEntries);

    if (changes.settings) {
      updateSettings(changes.settings);
    }

    playHaptic('save');
  }

  function undoImport(): void {
    // The imported settings may have changed the language.
    const { messages } = createLocale(
      previousSettings.language,
      locale.uses24HourClock
    );
    discardEntries(new Set(appliedChanges?.addedEntries.map(({ id }) => id)));
    updateSettings(previousSettings);
    playHaptic('delete');
    showToast({ text: messages.backup.importUndone, tone: 'success' });
    navigation.popTo('Tabs');
  }

  return { appliedChanges, applyImport, undoImport };
}
