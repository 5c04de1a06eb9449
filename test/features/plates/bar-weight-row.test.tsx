import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  renderTab,
  selectOption
} from '../../support/actions';
import { enterTargetWeight } from '../../support/plate-actions';
import { renderApp } from '../../support/render-app';

async function typeCustomBar(...texts) {
  await openTab('Plates');
  await selectOption('Custom');
  texts.forEach(text => fillField('Custom bar, kg', text));
}

test('a standard bar changes the plates', async () => {
  await renderApp();
  await enterTargetWeight('65');

  await selectOption('15 kg');

  expect(screen.getByLabelText('Per side: 1 × 25 kg. Bar 15 kg')).toBeVisible();
});

test('each unit stores its own bar', async () => {
  const { readStoredFile } = await renderTab('Settings', {
    settings: { unit: 'lb' }
  });

  await selectOption('35 lb');

  expect((await readStoredFile()).settings).toMatchObject({
    barKg: 20,
    barLb: 35
  });
});

test.each(['Warm-up', 'Settings'])(
  '%s shows a custom bar from Plates',
  async tab => {
    await renderTab(tab);

    await typeCustomBar('7,3');
    await openTab(tab);

    expect(screen.getByLabelText('Custom bar, kg')).toHaveDisplayValue('7.3');
  }
);

test('a standard bar from another screen closes the custom field', async () => {
  await renderApp();
  await typeCustomBar('7.3');

  await openTab('Settings');
  await selectOption('15 kg');
  await openTab('Plates');

  expect(screen.getByRole('radio', { name: '15 kg' })).toBeChecked();
  expect(screen.queryByLabelText('Custom bar, kg')).toBeNull();
});

test.each([
  [['1', '15', '15.', '15.5'], 15.5],
  [['0'], 0],
  [['1', '15', '150'], 20],
  [['2', ''], 20],
  [['7', '7x'], 20]
])('typing %j over a 20 kg bar stores %d', async (texts, expected) => {
  const { readStoredFile } = await renderApp();

  await typeCustomBar(...texts);

  expect((await readStoredFile()).settings.barKg).toBe(expected);
});

test('the error for an invalid bar names the bar in use', async () => {
  await renderApp();

  await typeCustomBar('15', '150');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The maximum is 100 kg. Still using 20 kg.'
  );
});

test('leaving an invalid field shows the stored bar', async () => {
  await renderApp();
  await typeCustomBar('150');

  fireEvent(screen.getByLabelText('Custom bar, kg'), 'blur');

  expect(screen.getByLabelText('Custom bar, kg')).toHaveDisplayValue('20');
});
