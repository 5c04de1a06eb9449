import * as fc from 'fast-check';
import { sortEntries } from '@/domain/log-order';
import { createFileRepository } from '@/storage/file-repository';
import { createAppStore } from '@/store/app.store';
import { loadInitialState } from '@/store/load-initial-state';
import {
  createDecimalArbitrary,
  repsArbitrary,
  settingsArbitrary
} from '../support/arbitraries';
import { buildEntry, buildSettings } from '../support/factories';
import { createFakeDirectory } from '../support/fake-directory';
import { createReferenceModel } from '../support/reference-model';

const setFieldArbitraries = {
  exercise: fc.constantFrom('Squat', 'Жим'),
  weightKg: createDecimalArbitrary(0.01, 1000),
  reps: repsArbitrary
};

// Few distinct timestamps, so that many entries are tied.
const entryFieldArbitraries = {
  ...setFieldArbitraries,
  createdAt: fc.constantFrom(
    '2026-01-01T10:00:00.000Z',
    '2026-02-01T10:00:00.000Z'
  )
};

async function launchStore(directory) {
  const repository = createFileRepository(directory);
  const { state } = await loadInitialState(repository, buildSettings());

  return createAppStore({
    initialState: state,
    repository,
    createId: () => buildEntry().id
  });
}

/** `runStep` applies one step to the model and the store, whose states must then be equal. */
function defineCommand(name, inputArbitrary, runStep) {
  return inputArbitrary.map(input => ({
    check: () => true,
    toString: () => `${name}(${JSON.stringify(input)})`,
    async run(model, app) {
      await runStep(model, app, input);
      const { settings, entries } = app.store.getState();

      expect({ settings, entries }).toEqual(model.getState());
    }
  }));
}

/** For an action that has the same name and argument in the model and the store. */
function defineActionCommand(name, inputArbitrary = fc.constant(undefined)) {
  return defineCommand(name, inputArbitrary, (model, app, input) => {
    model[name](input);
    app.store.actions[name](input);
  });
}

/** For an action on the existing entry at a generated index. */
function defineEntryCommand(name, inputArbitrary = fc.constant(undefined)) {
  return defineCommand(
    name,
    fc.tuple(fc.nat(), inputArbitrary),
    (model, app, [index, input]) => {
      const { entries } = model.getState();

      if (entries.length > 0) {
        const { id } = entries[index % entries.length];
        model[name](id, input);
        app.store.actions[name](id, input);
      }
    }
  );
}

const commandArbitraries = [
  defineCommand('logSet', fc.record(setFieldArbitraries), (model, app, set) => {
    jest.setSystemTime(Date.now() + 60_000);
    const { id } = app.store.actions.logSet(set).entry;
    model.addEntry({ ...set, id, createdAt: new Date().toISOString() });
  }),
  defineCommand(
    'importEntries',
    fc.array(fc.record(entryFieldArbitraries)),
    (model, app, rows) => {
      const entries = rows.map(buildEntry);
      model.importEntries(entries);
      app.store.actions.importEntries(sortEntries(entries));
    }
  ),
  defineEntryCommand(
    'updateEntry',
    fc.record(entryFieldArbitraries, { requiredKeys: [] })
  ),
  defineEntryCommand('deleteEntry'),
  defineActionCommand('undoDeletions'),
  defineActionCommand('endUndoPeriod'),
  defineActionCommand('deleteAllEntries'),
  defineActionCommand('updateSettings', settingsArbitrary),
  defineCommand('save', fc.constant(undefined), async (model, app) => {
    model.saveState();
    await app.store.actions.flushChanges();
  }),
  defineCommand(
    'failSave',
    fc.constantFrom('truncate', 'writeFirstHalf', 'writeSecondHalf'),
    async (_model, app, step) => {
      app.directory.failAt(step);
      await app.store.actions.flushChanges();
      app.directory.clearFailure();
    }
  ),
  defineCommand('restart', fc.constant(undefined), async (model, app) => {
    model.restartApp();
    app.store = await launchStore(app.directory);
  })
];

test('any sequence of actions, failed saves and restarts matches the reference model', async () => {
  // Timers never fire, so only the save commands write.
  jest.useFakeTimers({ now: new Date('2026-06-15T18:00') });

  await fc.assert(
    fc.asyncProperty(
      fc.commands(commandArbitraries, { maxCommands: 60, size: 'max' }),
      async commands => {
        const directory = createFakeDirectory();
        const app = { directory, store: await launchStore(directory) };

        await fc.asyncModelRun(
          () => ({ model: createReferenceModel(), real: app }),
          commands
        );
      }
    ),
    { numRuns: 400 }
  );
});
