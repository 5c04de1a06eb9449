import { createAppStore } from '@/store/app.store';
import { buildState } from '../support/factories';

beforeEach(() => jest.useFakeTimers());

/** Each save takes `saveDurationMs`. */
function createStore(saveDurationMs = 0) {
  const save = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, saveDurationMs))
  );
  const { actions } = createAppStore({
    initialState: buildState(),
    repository: { save },
    createId: () => 'id'
  });

  return {
    actions,
    getSavedBarWeights: () =>
      save.mock.calls.map(([state]) => state.settings.barKg)
  };
}

test('a save starts after the next frame and within four frames', async () => {
  const { actions, getSavedBarWeights } = createStore();

  actions.updateSettings({ barKg: 1 });

  await jest.advanceTimersByTimeAsync(17);
  expect(getSavedBarWeights()).toEqual([]);
  await jest.advanceTimersByTimeAsync(50);
  expect(getSavedBarWeights()).toEqual([1]);
});

test('a burst of changes is saved once', async () => {
  const { actions, getSavedBarWeights } = createStore();

  [1, 2, 3].forEach(barKg => actions.updateSettings({ barKg }));
  await jest.runAllTimersAsync();

  expect(getSavedBarWeights()).toEqual([3]);
});

test('changes during a slow save wait for it, and the newest one is saved', async () => {
  const { actions, getSavedBarWeights } = createStore(1000);

  for (const barKg of [1, 2, 3]) {
    actions.updateSettings({ barKg });
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getSavedBarWeights()).toEqual([1]);
  await jest.runAllTimersAsync();
  expect(getSavedBarWeights()).toEqual([1, 3]);
});

test('nothing is saved without a change to settings or entries', async () => {
  const { actions, getSavedBarWeights } = createStore();

  actions.showToast({ text: 'Saved', tone: 'success' });
  await actions.flushChanges();

  expect(getSavedBarWeights()).toEqual([]);
});
