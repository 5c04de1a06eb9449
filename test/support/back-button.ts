import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { advanceTime } from './render-app';

/** Registers `testBody` under the Android preset only. */
export function testOnAndroid(title, testBody) {
  if (Platform.OS === 'android') {
    test(title, testBody);
  }
}

export async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
