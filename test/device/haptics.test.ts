import {
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync
} from 'expo-haptics';
import { Platform } from 'react-native';
import { playHaptic } from '@/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {})
}));

if (Platform.OS === 'android') {
  test.each(['save', 'delete', 'select', 'restEnd'])(
    '"%s" plays an effect that needs no permission on any API level',
    intent => {
      playHaptic(intent);

      expect(performAndroidHapticsAsync).toHaveBeenCalledWith(
        expect.stringMatching(
          /^(clock-tick|context-click|keyboard-tap|long-press|virtual-key)$/
        )
      );
      [impactAsync, notificationAsync, selectionAsync].forEach(vibrate =>
        expect(vibrate).not.toHaveBeenCalled()
      );
    }
  );
} else {
  test('"save" plays a light impact', () => {
    playHaptic('save');

    expect(impactAsync).toHaveBeenCalledWith('light');
  });
}
