import { screen } from '@testing-library/react-native';
import { generateSampleLog } from '../../../dev/sample-log';
import {
  getEntryRowLabels,
  pressButton,
  renderTab
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { advanceTime, setAppState } from '../../support/render-app';

const entries = [buildEntry({ createdAt: '2026-06-15T10:00' })];

describe('an empty log', () => {
  test('shows a dash for each stat', async () => {
    await renderTab('Log', { entries: [] });

    expect(screen.getAllByText('—')).toHaveLength(3);
  });

  test('has a button that opens the 1RM tab', async () => {
    await renderTab('Log', { entries: [] });

    await pressButton('Log a set');

    expect(screen.getByRole('button', { name: 'Save to log' })).toBeVisible();
  });
});

describe('day headers', () => {
  test('sets at 23:56 and 00:01 are on two days', async () => {
    await renderTab('Log', {
      entries: [
        buildEntry({ createdAt: '2026-06-14T23:56' }),
        buildEntry({ createdAt: '2026-06-15T00:01' })
      ]
    });

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('"Today" becomes "Yesterday" at midnight', async () => {
    jest.setSystemTime(new Date('2026-06-15T23:59:59'));
    await renderTab('Log', { entries });

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  test('"Today" becomes "Yesterday" when the app resumes the next morning', async () => {
    await renderTab('Log', { entries });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();

    jest.setSystemTime(new Date('2026-06-16T07:00'));
    await setAppState('active');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });
});

test('the count of mounted rows does not depend on the size of the log', async () => {
  await renderTab('Log', { entries: generateSampleLog(100) });
  const smallLogRowCount = getEntryRowLabels().length;
  screen.unmount();

  await renderTab('Log', { entries: generateSampleLog(10_000) });

  expect(smallLogRowCount).toBeGreaterThan(0);
  expect(getEntryRowLabels()).toHaveLength(smallLogRowCount);
});
