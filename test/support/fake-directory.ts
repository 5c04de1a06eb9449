/**
 * An in-memory `FileDirectory` with the device's semantics. Each operation is
 * split into the steps between which it can be interrupted, and `onStep` runs
 * before each step: throwing from it simulates an I/O error or a killed process.
 *
 * Steps: read; truncate, writeFirstHalf, writeSecondHalf; deleteDestination,
 * rename, finishMove.
 */
export function createFakeDirectory(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));

  const directory = {
    files,
    onStep: (_step, _fileName) => {},

    /** Makes every `failingStep` throw, until `clearFailure` is called. */
    failAt(failingStep) {
      directory.onStep = step => {
        if (step === failingStep) {
          throw new Error(`I/O error at step ${step}`);
        }
      };
    },

    clearFailure() {
      directory.onStep = () => {};
    },

    hasFile: name => files.has(name),

    async readText(name) {
      directory.onStep('read', name);

      return files.get(name);
    },

    writeText(name, text) {
      directory.onStep('truncate', name);
      files.set(name, '');
      directory.onStep('writeFirstHalf', name);
      files.set(name, text.slice(0, text.length / 2));
      directory.onStep('writeSecondHalf', name);
      files.set(name, text);
    },

    moveFile(sourceName, destinationName) {
      directory.onStep('deleteDestination', sourceName);
      files.delete(destinationName);
      directory.onStep('rename', sourceName);

      if (!files.has(sourceName)) {
        throw new Error(`sourceName ${sourceName} does not exist`);
      }

      files.set(destinationName, files.get(sourceName));
      files.delete(sourceName);
      directory.onStep('finishMove', sourceName);
    }
  };

  return directory;
}
