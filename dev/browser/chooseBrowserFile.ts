import type { ChosenFile } from '@dev/fakes/createFakeFilePicker';

/** Opens the browser's file dialog. Resolves null when the user cancels. */
export async function chooseBrowserFile(accept = ''): Promise<ChosenFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
