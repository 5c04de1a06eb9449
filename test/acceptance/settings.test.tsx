import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '@/theme/colors';
import { openTab, renderTab, selectOption } from '../support/actions';

test('the language and the theme persist across a restart', async () => {
  const { restartApp } = await renderTab('Settings');
  await selectOption('Dark');
  await selectOption('Українська');

  await restartApp();
  await openTab('Налаштування');

  expect(screen.getByRole('radio', { name: 'Українська' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Темна' })).toBeChecked();
  expect(screen.getByText('Тема')).toHaveStyle({ color: DARK_COLORS.text });
});
