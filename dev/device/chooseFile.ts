import type { LocalFile } from '@meanwhile/mobile/src/device/files';

export function chooseFile(options: {
  accept?: string;
  capture?: string;
}): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null,
      );
    };
    input.click();
  });
}
