import { useIsFocused } from '@react-navigation/native';
import { createContext, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Equipment } from '@/domain/equipment';
import type { Log } from '@/domain/log-entry';
import { getEquipment, type Settings } from '@/domain/settings';
import type { Unit } from '@/domain/units';
import { useRequiredContext } from '@/lib/use-required-context';
import type { StoreState } from '@/store/store-state';
import type { AppActions, AppStore } from '@/store/app.store';

export const StoreContext = createContext<AppStore | null>(null);

export function useStoreState<Selection>(
  select: (state: StoreState) => Selection
): Selection {
  return useStore(useRequiredContext(StoreContext, 'StoreContext'), select);
}

export function useActions(): AppActions {
  return useRequiredContext(StoreContext, 'StoreContext').actions;
}

export function useSetting<Key extends keyof Settings>(
  key: Key
): Settings[Key] {
  return useStoreState(state => state.settings[key]);
}

/** Returns the bar, collars and plates of `unit`, by default the current one. */
export function useEquipment(unit?: Unit): Equipment {
  return useStoreState(
    useShallow(({ settings }) => getEquipment(settings, unit ?? settings.unit))
  );
}

/**
 * Returns the log as of the last time the caller's screen was focused, so that
 * a hidden screen derives nothing while the lifter works on another.
 */
export function useFocusedLog(): Log {
  const isFocused = useIsFocused();
  const log = useStoreState(state => state.entries);
  const [focusedLog, setFocusedLog] = useState(log);

  if (isFocused && focusedLog !== log) {
    setFocusedLog(log);
  }

  return focusedLog;
}

/** Returns the log one render late, so that feedback paints before it is derived from. */
export function useDeferredLog(): Log {
  return useDeferredValue(useFocusedLog());
}
