import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/actions';
import { buildEntry } from '../support/factories';
import { createFakeDevice } from '../support/fake-device';
import { renderApp } from '../support/render-app';

test('a render error shows a translated screen whose retry reopens the app', async () => {
  function FailingPicker() {
    throw new Error('Render error');
  }

  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => console.error.mockClear());
  await renderApp({
    settings: { language: 'uk' },
    entries: [buildEntry()],
    device: { ...createFakeDevice(), DateTimePicker: FailingPicker }
  });
  await openTab('Журнал');
  await pressButton(/^Squat, /);
  expect(screen.getByText('Щось пішло не так')).toBeVisible();

  await pressButton('Спробувати ще раз');

  expect(screen.getByLabelText('Вправа')).toHaveDisplayValue('Squat');
});
