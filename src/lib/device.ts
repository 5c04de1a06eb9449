import { createContext, type ComponentType } from 'react';
import type { ThemePreference } from '@/domain/settings';
import { useRequiredContext } from '@/lib/use-required-context';

interface DeviceLocale {
  languageCode: string | null;
  uses24HourClock: boolean;
}

export type HapticIntent = 'save' | 'delete' | 'select' | 'restEnd';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
}

export interface PickedFile {
  uri: string;
  byteCount: number;
}

export interface PickedDirectory {
  /** Creates a new file, and throws if it cannot be written. */
  writeFile: (name: string, mimeType: string, text: string) => void;
}

/** The system's pickers. Each resolves to null when it is cancelled. */
export interface FilePicker {
  pickFile: () => Promise<PickedFile | null>;
  pickDirectory: () => Promise<PickedDirectory | null>;
  /** Rejects on an I/O error. Invalid UTF-8 is decoded to U+FFFD. */
  readText: (file: PickedFile) => Promise<string>;
}

/** The phone's services. The preview and the tests pass their own. */
export interface Device {
  locale: DeviceLocale;
  playHaptic: (intent: HapticIntent) => void;
  /** Has VoiceOver or TalkBack read `message`. */
  announceMessage: (message: string) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Themes the system's own views, such as the keyboard and the pickers. */
  setNativeTheme: (preference: ThemePreference) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** A control that shows a date or a time, and opens the system's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
