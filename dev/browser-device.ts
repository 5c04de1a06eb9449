import type { Device } from '@/lib/device';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFilePicker } from './browser-file-picker';

const { hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric'
}).resolvedOptions();

/** The preview has no haptics or announcements, and does not keep the screen on. */
export const browserDevice: Device = {
  locale: {
    languageCode: navigator.language.slice(0, 2),
    uses24HourClock: !hour12
  },
  playHaptic: () => {},
  announceMessage: () => {},
  isScreenReaderEnabled: async () => false,
  setNativeTheme: preference => {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  keepScreenAwake: () => () => {},
  DateTimePicker: BrowserDateTimePicker,
  filePicker: browserFilePicker
};
