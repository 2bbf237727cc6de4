import type {FileAccess, OutputFile, PickedFile} from '@platform/FileAccess';

const objectUrls: string[] = [];

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function downloadFile({name, mimeType, bytes}: OutputFile): Promise<boolean> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: mimeType}));
  objectUrls.push(link.href);
  link.click();
  return true;
}

/** Everything that a phone would save or share becomes a download. */
export const browserFileAccess: FileAccess = {
  pickFile,
  saveFile: downloadFile,
  shareFile: downloadFile,
  async shareText(text) {
    await downloadFile({
      name: 'shared-text.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    });
  },
  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
