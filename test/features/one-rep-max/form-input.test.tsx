import { screen } from '@testing-library/react-native';
import { enterSet, pressButton, switchUnit } from '../../support/actions';
import { advanceTime, renderApp } from '../../support/render-app';

test('empty fields show dashes and no error', async () => {
  await renderApp();

  expect(screen.getByLabelText(/^Estimated 1RM/)).toHaveTextContent(/—$/);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [{ weight: '1,000' }, 'Use at most two decimals and no thousands separator'],
  [{ weight: '12abc' }, 'Enter a positive number, like 62.5'],
  [{ weight: '0' }, 'Weight must be above 0'],
  [{ weight: '1001' }, 'The maximum is 1,000 kg'],
  [{ reps: '5.5' }, 'Enter a whole number from 1 to 12']
])('%j shows "%s" instead of a result', async (values, message) => {
  await renderApp();

  enterSet({ weight: '100', reps: '5', ...values });

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(/^Estimated 1RM/)).toHaveTextContent(/—$/);
});

test.each([
  ['kg', 'Increase weight', '102.5', /^Weight/],
  ['lb', 'Decrease weight', '95', /^Weight/],
  ['kg', 'Increase reps', '6', 'Reps']
])(
  'in %s, "%s" steps from 100 × 5 to %s',
  async (unit, buttonName, expected, fieldLabel) => {
    await renderApp({ settings: { unit } });
    enterSet({ weight: '100', reps: '5' });

    await pressButton(buttonName);

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(expected);
  }
);

test('reps cannot be stepped above 12', async () => {
  await renderApp();

  enterSet({ reps: '12' });

  expect(screen.getByRole('button', { name: 'Increase reps' })).toBeDisabled();
});

test('a unit switch shows the typed weight converted', async () => {
  await renderApp();
  enterSet({ weight: '62.75' });

  await switchUnit('lb', '1RM');

  expect(screen.getByLabelText('Weight, lb')).toHaveDisplayValue('138.3');
});

test('a typed weight survives a switch to pounds and back', async () => {
  await renderApp();
  enterSet({ weight: '62.75' });

  await switchUnit('lb', '1RM');
  await switchUnit('kg', '1RM');

  expect(screen.getByLabelText('Weight, kg')).toHaveDisplayValue('62.75');
});

test('1000 kg stays valid when it is shown as 2204.6 lb', async () => {
  await renderApp();
  enterSet({ weight: '1000', reps: '1' });

  await switchUnit('lb', '1RM');

  expect(screen.getByRole('button', { name: 'Save to log' })).toBeEnabled();
});

test('only the final result of typing is announced', async () => {
  const { device } = await renderApp();

  ['1', '10', '100'].forEach(weight => enterSet({ weight, reps: '5' }));
  await advanceTime(1000);

  expect(device.announceMessage.mock.calls).toEqual([
    ['Estimated 1RM, 114.5\u00a0kg']
  ]);
});

test('an error is announced', async () => {
  const { device } = await renderApp();

  enterSet({ reps: '13' });
  await advanceTime(1000);

  expect(device.announceMessage).toHaveBeenCalledWith(
    'Estimates limited to 12 reps'
  );
});

test('a weight above the maximum names the limit of the unit it was typed in', async () => {
  await renderApp({ settings: { unit: 'lb' } });
  enterSet({ weight: '2201' });

  await switchUnit('kg', '1RM');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The maximum is 2,200 lb'
  );
});
