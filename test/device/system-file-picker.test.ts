import { Directory, File } from 'expo-file-system';
import { systemFilePicker } from '@/device/system-file-picker';

// The package's own mock never cancels or fails.
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Directory: { pickDirectoryAsync: jest.fn() }
}));

const pickedFile = { uri: 'content://documents/7', byteCount: 120 };

function throwIoError() {
  throw new Error('I/O error');
}

async function pickDirectoryWithFile(file) {
  const createFile = jest.fn(() => file);
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile });

  return { createFile, directory: await systemFilePicker.pickDirectory() };
}

describe('pickFile', () => {
  test('returns the URI and the size', async () => {
    File.pickFileAsync.mockResolvedValue({
      canceled: false,
      result: { uri: pickedFile.uri, size: 120 }
    });

    expect(await systemFilePicker.pickFile()).toEqual(pickedFile);
  });

  test('returns null when it is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await systemFilePicker.pickFile()).toBeNull();
  });
});

describe('pickDirectory', () => {
  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async code => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });

      expect(await systemFilePicker.pickDirectory()).toBeNull();
    }
  );

  test('rejects for any other error', async () => {
    Directory.pickDirectoryAsync.mockImplementation(throwIoError);

    await expect(systemFilePicker.pickDirectory()).rejects.toThrow('I/O error');
  });
});

describe('writeFile', () => {
  test('writes the text to a new file', async () => {
    const file = { write: jest.fn() };
    const { createFile, directory } = await pickDirectoryWithFile(file);

    directory.writeFile('log.csv', 'text/csv', 'Date');

    expect(createFile).toHaveBeenCalledWith('log.csv', 'text/csv');
    expect(file.write).toHaveBeenCalledWith('Date');
  });

  test('deletes the file after a failed write', async () => {
    const file = { write: throwIoError, delete: jest.fn() };
    const { directory } = await pickDirectoryWithFile(file);

    expect(() => directory.writeFile('log.csv', 'text/csv', '')).toThrow(
      'I/O error'
    );
    expect(file.delete).toHaveBeenCalled();
  });
});

test('readText returns the text at the picked URI', async () => {
  File.mockImplementation(uri => ({ text: async () => `text of ${uri}` }));

  expect(await systemFilePicker.readText(pickedFile)).toBe(
    `text of ${pickedFile.uri}`
  );
});
