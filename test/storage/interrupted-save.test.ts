import { createFileRepository } from '@/storage/file-repository';
import { serializeStoredFile } from '@/storage/stored-file';
import { loadInitialState } from '@/store/load-initial-state';
import { buildEntry, buildSettings, buildState } from '../support/factories';
import { createFakeDirectory } from '../support/fake-directory';

/** More steps than a launch with recovery and two saves takes. */
const STEP_COUNT = 24;
const KILL_INDEXES = Array.from({ length: STEP_COUNT }, (_, index) => index);

const oneEntryText = serializeStoredFile(
  buildState({ entries: [buildEntry()] })
);

const INITIAL_FILES = [
  ['a fresh install', {}],
  ['a valid main file', { 'chalkset.json': oneEntryText }],
  ['only a temporary file', { 'chalkset.json.tmp': oneEntryText }],
  [
    'a corrupt main and a valid temporary file',
    { 'chalkset.json': '{', 'chalkset.json.tmp': oneEntryText }
  ]
];

/** The step at which the first save fails, without ending the process. */
const FIRST_SAVE_FAILURES = [
  ['no I/O error', null],
  ['a full disk', 'writeSecondHalf'],
  ['a move that fails before the delete', 'deleteDestination'],
  ['a move that fails after the delete', 'rename'],
  ['a move that fails after the rename', 'finishMove']
];

async function countStoredEntries(files) {
  const repository = createFileRepository(createFakeDirectory(files));
  const { state } = await loadInitialState(repository, buildSettings());

  return state.entries.length;
}

/** Once the process is killed at `killIndex`, no later step has any effect. */
function createInterruptedDirectory(files, killIndex, failingStep) {
  const directory = createFakeDirectory(files);
  let stepIndex = 0;
  let hasFailed = false;

  directory.onStep = (step, fileName) => {
    stepIndex += 1;

    if (stepIndex > killIndex) {
      throw new Error('The process is killed');
    }

    if (step === failingStep && fileName.endsWith('.tmp') && !hasFailed) {
      hasFailed = true;
      throw new Error(`I/O error at step ${step}`);
    }
  };

  return directory;
}

/**
 * Launches, then adds an entry and saves, twice. Returns the files that remain,
 * and the entry count that was on disk at launch or was reported as saved.
 */
async function runProcess(files, killIndex, failingStep) {
  const directory = createInterruptedDirectory(files, killIndex, failingStep);
  const repository = createFileRepository(directory);
  const load = await loadInitialState(repository, buildSettings());
  let durableCount = await countStoredEntries(files);

  if (load.status === 'loaded') {
    const firstEntries = [...load.state.entries, buildEntry()];

    for (const entries of [firstEntries, [...firstEntries, buildEntry()]]) {
      const [{ status }] = await Promise.allSettled([
        repository.save(buildState({ entries }))
      ]);
      durableCount = status === 'fulfilled' ? entries.length : durableCount;
    }
  }

  return { files: Object.fromEntries(directory.files), durableCount };
}

describe.each(INITIAL_FILES)('from %s', (_filesTitle, initialFiles) => {
  describe.each(FIRST_SAVE_FAILURES)(
    'with %s',
    (_failureTitle, failingStep) => {
      test('a process that is not killed stores both entries', async () => {
        const { files } = await runProcess(
          initialFiles,
          STEP_COUNT - 1,
          failingStep
        );

        expect(await countStoredEntries(files)).toBe(
          (await countStoredEntries(initialFiles)) + 2
        );
      });

      test('a kill at any step loses no saved entry', async () => {
        for (const killIndex of KILL_INDEXES) {
          const { files, durableCount } = await runProcess(
            initialFiles,
            killIndex,
            failingStep
          );

          expect(await countStoredEntries(files)).toBeGreaterThanOrEqual(
            durableCount
          );
        }
      });

      test('a second kill at any step of the next launch loses no saved entry', async () => {
        for (const firstKillIndex of KILL_INDEXES) {
          const firstRun = await runProcess(
            initialFiles,
            firstKillIndex,
            failingStep
          );

          for (const secondKillIndex of KILL_INDEXES) {
            const { files, durableCount } = await runProcess(
              firstRun.files,
              secondKillIndex,
              null
            );

            expect(await countStoredEntries(files)).toBeGreaterThanOrEqual(
              durableCount
            );
          }
        }
      });
    }
  );
});
