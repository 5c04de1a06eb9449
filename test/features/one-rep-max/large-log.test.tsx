import { render, screen } from '@testing-library/react-native';
import { App } from '@/app';
import { generateSampleLog } from '../../../dev/sample-log';
import { enterSet } from '../../support/actions';
import { buildState } from '../../support/factories';
import { createFakeDevice } from '../../support/fake-device';
import { advanceTime } from '../../support/render-app';

test('typing reads only a few of 10,000 entries', async () => {
  const readIds = new Set();
  const observer = {
    get(entry, key) {
      readIds.add(entry.id);

      return entry[key];
    }
  };
  const state = buildState({
    entries: generateSampleLog(10_000).map(entry => new Proxy(entry, observer))
  });
  render(
    <App
      repository={{ load: async () => ({ status: 'valid', state }) }}
      device={createFakeDevice()}
    />
  );
  await advanceTime(0);
  readIds.clear();

  ['S', 'Squa', 'Squat'].forEach(exercise =>
    enterSet({ exercise, weight: '120', reps: '3' })
  );

  expect(screen.getByText(/^Last time/)).toBeVisible();
  expect(readIds.size).toBeLessThan(50);
});
