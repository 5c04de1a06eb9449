import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticIntent } from '@/lib/device';

// These need no VIBRATE permission, and exist on every Android API level.
const ANDROID_EFFECTS: Record<HapticIntent, AndroidHaptics> = {
  save: AndroidHaptics.Virtual_Key,
  delete: AndroidHaptics.Context_Click,
  select: AndroidHaptics.Clock_Tick,
  restEnd: AndroidHaptics.Long_Press
};

const IOS_EFFECTS: Record<HapticIntent, () => Promise<void>> = {
  save: () => impactAsync(ImpactFeedbackStyle.Light),
  delete: () => impactAsync(ImpactFeedbackStyle.Medium),
  select: () => selectionAsync(),
  restEnd: () => notificationAsync(NotificationFeedbackType.Success)
};

export function playHaptic(intent: HapticIntent): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[intent])
      : IOS_EFFECTS[intent]();

  // Each haptic accompanies a visible change, so a failure needs no handling.
  playback.catch(() => {});
}
