import { pressButton, renderTab } from './actions';

export async function renderSettings(options) {
  const app = await renderTab('Settings', options);

  return { ...app, filePicker: app.device.filePicker };
}

export async function renderImportPreview(text, options) {
  const app = await renderSettings(options);
  app.filePicker.selectFile(text);
  await pressButton(/^Import from file/);

  return app;
}
