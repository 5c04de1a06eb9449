import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { version } from '../../../package.json';
import { openTab, renderTab, selectOption } from '../../support/actions';
import { createFakeDevice } from '../../support/fake-device';
import { renderApp } from '../../support/render-app';

test.each([
  ['uk', 'Зберегти в журнал'],
  ['pl', 'Save to log'],
  [null, 'Save to log']
])(
  'with the device language %s, the first launch shows "%s"',
  async (languageCode, expected) => {
    await renderApp({ device: createFakeDevice({ languageCode }) });

    expect(screen.getByText(expected)).toBeVisible();
  }
);

test('Settings shows the app version', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText(`Chalkset ${version}`)).toBeVisible();
});

describe('theme', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test.each([
    ['system', DARK_COLORS],
    ['light', LIGHT_COLORS]
  ])('"%s" sets the window color on a dark device', async (theme, colors) => {
    jest.mocked(useColorScheme).mockReturnValue('dark');

    await renderApp({ settings: { theme } });

    expect(setBackgroundColorAsync.mock.calls).toEqual([[colors.background]]);
  });

  test('is passed to the system for the keyboard and pickers', async () => {
    const { device } = await renderTab('Settings');

    await selectOption('Dark');

    expect(device.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });
});
