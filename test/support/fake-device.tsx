import { View } from 'react-native';

/** Tests choose a value with `fireEvent(picker, 'change', date)`. */
function FakeDateTimePicker(props) {
  return <View accessible {...props} />;
}

/** `pickFile` is cancelled until `selectFile` is called. Exports go to `writtenFiles`. */
function createFakeFilePicker() {
  const filePicker = {
    writtenFiles: [],
    pickFile: jest.fn(async () => null),
    readText: jest.fn(),
    pickDirectory: jest.fn(async () => ({
      writeFile: (name, mimeType, text) =>
        filePicker.writtenFiles.push({ name, mimeType, text })
    })),
    selectFile(text, byteCount = text.length) {
      filePicker.pickFile.mockResolvedValue({ uri: 'picked', byteCount });
      filePicker.readText.mockResolvedValue(text);
    }
  };

  return filePicker;
}

export function createFakeDevice({ languageCode = 'en' } = {}) {
  const device = {
    locale: { languageCode, uses24HourClock: true },
    playHaptic: jest.fn(),
    announceMessage: jest.fn(),
    isScreenReaderEnabled: jest.fn(async () => false),
    setNativeTheme: jest.fn(),
    isScreenKeptAwake: false,
    keepScreenAwake() {
      device.isScreenKeptAwake = true;

      return () => {
        device.isScreenKeptAwake = false;
      };
    },
    DateTimePicker: FakeDateTimePicker,
    filePicker: createFakeFilePicker()
  };

  return device;
}
