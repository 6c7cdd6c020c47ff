import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, LocalFile } from '../files';

// Any type may be chosen: providers mislabel files, and the server judges them by their bytes.
async function pickAndCopy(): Promise<LocalFile> {
  const [{ uri, name, type }] = await pick();
  const fileName = name ?? 'document';
  // The picked address is short-lived on iOS, and may lead to a cloud drive on Android.
  const [copy] = await keepLocalCopy({
    // A cloud drive allows slashes in a name, which the library would take for folders.
    files: [{ uri, fileName: fileName.replaceAll('/', '_') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`The file could not be copied: ${copy.copyError}`);
  return { uri: copy.localUri, name: fileName, mimeType: type ?? 'application/octet-stream' };
}

// A second tap finds the picker already open, and the first tap gets the file.
const noChoice: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && noChoice.includes(error.code)) return null;
  throw error;
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickAndCopy().catch(nullIfCancelled),
};
