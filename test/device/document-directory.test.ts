import { File, Paths } from 'expo-file-system';
import { documentDirectory } from '@/device/document-directory';
import { createFileRepository } from '@/storage/file-repository';
import { buildEntry, buildSettings, buildState } from '../support/factories';

const repository = createFileRepository(documentDirectory);
const state = buildState({ entries: [buildEntry({ exercise: 'Жим' })] });

beforeEach(() => repository.save(buildState()));

test('a save leaves only chalkset.json in the document directory', async () => {
  await repository.save(state);

  expect(Paths.document.list().map(({ name }) => name)).toEqual([
    'chalkset.json'
  ]);
});

test('a load returns the state of the last save', async () => {
  await repository.save(state);

  expect(await repository.load(buildSettings())).toEqual({
    status: 'valid',
    state
  });
});

test('a valid file loads after a transient read error', async () => {
  jest
    .spyOn(File.prototype, 'text')
    .mockRejectedValueOnce(new Error('I/O error'));

  expect((await repository.load(buildSettings())).status).toBe('valid');
});

test('a file that is truncated inside a character is corrupt on iOS', async () => {
  new File(Paths.document, 'chalkset.json').write(Uint8Array.of(0x7b, 0xd0));
  jest
    .spyOn(File.prototype, 'text')
    .mockRejectedValueOnce(new Error('Invalid UTF-8'));

  expect(await repository.load(buildSettings())).toEqual({ status: 'corrupt' });
});

test('a file whose bytes are not readable is unreadable', async () => {
  jest
    .spyOn(File.prototype, 'text')
    .mockRejectedValueOnce(new Error('I/O error'));
  jest
    .spyOn(File.prototype, 'bytes')
    .mockRejectedValueOnce(new Error('I/O error'));

  expect(await repository.load(buildSettings())).toEqual({
    status: 'unreadable'
  });
});
