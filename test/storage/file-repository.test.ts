import { createFileRepository } from '@/storage/file-repository';
import { serializeStoredFile } from '@/storage/stored-file';
import { buildEntry, buildSettings, buildState } from '../support/factories';
import { createFakeDirectory } from '../support/fake-directory';

const MAIN_FILE = 'chalkset.json';
const TEMPORARY_FILE = 'chalkset.json.tmp';

const oldState = buildState({ entries: [buildEntry()] });
const newState = buildState({ entries: [...oldState.entries, buildEntry()] });
const oldText = serializeStoredFile(oldState);
const newText = serializeStoredFile(newState);
const partialText = newText.slice(0, -10);

async function loadRepository(files) {
  const directory = createFakeDirectory(files);
  const repository = createFileRepository(directory);
  const result = await repository.load(buildSettings());

  return {
    directory,
    repository,
    result,
    getFiles: () => Object.fromEntries(directory.files)
  };
}

describe('load', () => {
  test.each([
    [
      'reads the main file',
      { [MAIN_FILE]: oldText },
      { status: 'valid', state: oldState }
    ],
    [
      'ignores a partial temporary file beside the main file',
      { [MAIN_FILE]: oldText, [TEMPORARY_FILE]: partialText },
      { status: 'valid', state: oldState }
    ],
    [
      'prefers a valid temporary file to the main file',
      { [MAIN_FILE]: oldText, [TEMPORARY_FILE]: newText },
      { status: 'valid', state: newState }
    ],
    [
      'reads a valid temporary file without a main file',
      { [TEMPORARY_FILE]: newText },
      { status: 'valid', state: newState }
    ],
    ['reports an empty directory as absent', {}, { status: 'absent' }],
    [
      'reports a partial temporary file alone as absent',
      { [TEMPORARY_FILE]: partialText },
      { status: 'absent' }
    ],
    [
      'reports a partial main file as corrupt',
      { [MAIN_FILE]: partialText },
      { status: 'corrupt' }
    ],
    [
      'reports an undecodable main file as corrupt',
      { [MAIN_FILE]: null },
      { status: 'corrupt' }
    ],
    [
      'reports a temporary file of a newer version',
      { [MAIN_FILE]: oldText, [TEMPORARY_FILE]: '{"version":2}' },
      { status: 'newerVersion' }
    ]
  ])('%s', async (_title, files, expected) => {
    const { result } = await loadRepository(files);

    expect(result).toEqual(expected);
  });

  test('reports an I/O error as unreadable', async () => {
    const directory = createFakeDirectory({ [MAIN_FILE]: oldText });
    directory.failAt('read');

    expect(await createFileRepository(directory).load(buildSettings())).toEqual(
      { status: 'unreadable' }
    );
  });
});

describe('save', () => {
  test('leaves only the main file', async () => {
    const { repository, getFiles } = await loadRepository({
      [MAIN_FILE]: oldText
    });

    await repository.save(newState);

    expect(getFiles()).toEqual({ [MAIN_FILE]: newText });
  });

  test('writes nothing while the only copy cannot be promoted', async () => {
    const { directory, repository, getFiles } = await loadRepository({
      [TEMPORARY_FILE]: oldText
    });
    directory.failAt('rename');

    await expect(repository.save(newState)).rejects.toThrow(
      'I/O error at step rename'
    );

    expect(getFiles()).toEqual({ [TEMPORARY_FILE]: oldText });
  });
});

describe('quarantine', () => {
  test('renames the corrupt file with a .bad suffix', async () => {
    const { repository, getFiles } = await loadRepository({
      [MAIN_FILE]: 'corrupt'
    });

    await repository.quarantine();

    expect(getFiles()).toEqual({ 'chalkset.json.bad': 'corrupt' });
  });

  test('keeps earlier quarantined files', async () => {
    const earlierFiles = {
      'chalkset.json.bad': 'first',
      'chalkset.json.2.bad': 'second'
    };
    const { repository, getFiles } = await loadRepository({
      ...earlierFiles,
      [MAIN_FILE]: 'third'
    });

    await repository.quarantine();

    expect(getFiles()).toEqual({
      ...earlierFiles,
      'chalkset.json.3.bad': 'third'
    });
  });

  test('keeps a valid main file when the temporary file is unusable', async () => {
    const { repository, getFiles } = await loadRepository({
      [MAIN_FILE]: oldText,
      [TEMPORARY_FILE]: '{"version":2}'
    });

    await repository.quarantine();

    expect(getFiles()).toEqual({
      [MAIN_FILE]: oldText,
      'chalkset.json.tmp.bad': '{"version":2}'
    });
  });
});
