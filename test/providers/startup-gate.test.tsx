import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { renderApp } from '../support/render-app';

describe('the splash screen', () => {
  afterEach(() => jest.mocked(useFonts).mockReturnValue([true, null]));

  test.each([
    ['stays while fonts load', [false, null], 0],
    ['is hidden once fonts are loaded', [true, null], 1],
    ['is hidden after a font error', [false, new Error('Invalid font')], 1]
  ])('%s', async (_title, fontState, expectedCallCount) => {
    jest.mocked(useFonts).mockReturnValue(fontState);

    await renderApp();

    expect(hideAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});
