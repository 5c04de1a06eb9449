import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/actions';
import { renderApp } from '../../support/render-app';

export async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');

  return { ...app, filePicker: app.device.filePicker };
}

export async function renderPreview(text, options) {
  const app = await renderSettings(options);
  app.filePicker.selectFile(text);
  await pressButton(/^Import from file/);

  return app;
}

/** Both taps arrive before the next render. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
