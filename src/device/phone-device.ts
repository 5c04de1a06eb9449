import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance } from 'react-native';
import { playHaptic } from '@/device/haptics';
import { SystemDateTimePicker } from '@/device/system-date-time-picker';
import { systemFilePicker } from '@/device/system-file-picker';
import type { Device } from '@/lib/device';

const KEEP_AWAKE_TAG = 'rest-timer';

// Both calls reject on Android while no activity exists, when there is no screen to keep on.
function releaseScreen(): void {
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
}

function keepScreenAwake(): () => void {
  // After a rejected release Android still has the tag, and would skip the activation.
  releaseScreen();
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});

  return releaseScreen;
}

export function createPhoneDevice(): Device {
  return {
    locale: {
      languageCode: getLocales()[0].languageCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false
    },
    playHaptic,
    // Without `queue`, VoiceOver's speech for a new focus interrupts the message.
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true
      }),
    isScreenReaderEnabled: AccessibilityInfo.isScreenReaderEnabled,
    setNativeTheme: preference =>
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference
      ),
    keepScreenAwake,
    DateTimePicker: SystemDateTimePicker,
    filePicker: systemFilePicker
  };
}
