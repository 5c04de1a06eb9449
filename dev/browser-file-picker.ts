import type { FilePicker, PickedFile } from '@/lib/device';

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';

  return new Promise(resolve => {
    input.oncancel = () => resolve(null);

    input.onchange = () => {
      // The screen benchmark times an import from here.
      performance.mark('file-picked');
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), byteCount: file.size } : null
      );
    };

    input.click();
  });
}

function downloadFile(name: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Imports from a file input, and exports as a download. */
export const browserFilePicker: FilePicker = {
  pickFile,
  pickDirectory: async () => ({ writeFile: downloadFile }),
  readText: async ({ uri }) => (await fetch(uri)).text()
};
