import type { FileSource } from '../fakes/backup/FakeFilePicker';
import type { FakeServices } from '../fakes/createFakeServices';

function downloadJson(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(
    new Blob([content], { type: 'application/json' })
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileChooser(): Promise<FileSource | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0);
      if (!file) return resolve(null);
      resolve({
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

/** Downloads each export, and picks with the browser's chooser until setFileContent is called. */
export function attachBrowserFiles({
  filePicker,
  fileSharer,
}: FakeServices): void {
  const recordShare = fileSharer.shareJson.bind(fileSharer);
  fileSharer.shareJson = async (fileName, content) => {
    await recordShare(fileName, content);
    downloadJson(fileName, content);
  };
  filePicker.chooseFile = openFileChooser;
}
