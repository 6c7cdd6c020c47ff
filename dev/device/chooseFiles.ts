import type { LocalFile } from '@meanwhile/mobile/src/device/files';

export type FileChoice = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

export function chooseFiles(choice: FileChoice): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), choice);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
}
