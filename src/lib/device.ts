import { createContext, type ComponentType } from 'react';
import type { ThemePreference } from '@/domain/settings';
import { useRequiredContext } from '@/lib/use-required-context';

export interface DeviceLocale {
  languageCode: string | null;
  uses24HourClock: boolean;
}

export type HapticIntent = 'save' | 'delete' | 'select' | 'restEnd';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  maximumDate: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
}

/** The phone's services. The preview and the tests pass their own. */
export interface Device {
  locale: DeviceLocale;
  playHaptic: (intent: HapticIntent) => void;
  /** Themes the system's own views, such as the keyboard and the pickers. */
  setNativeTheme: (preference: ThemePreference) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** A control that shows a date or a time, and opens the system's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
