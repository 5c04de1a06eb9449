import { View } from 'react-native';

/** Tests choose a value with `fireEvent(picker, 'change', date)`. */
function FakeDateTimePicker(props) {
  return <View accessible {...props} />;
}

export function createFakeDevice({ languageCode = 'en' } = {}) {
  const device = {
    locale: { languageCode, uses24HourClock: true },
    playHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    isScreenKeptAwake: false,
    keepScreenAwake() {
      device.isScreenKeptAwake = true;

      return () => {
        device.isScreenKeptAwake = false;
      };
    },
    DateTimePicker: FakeDateTimePicker
  };

  return device;
}
