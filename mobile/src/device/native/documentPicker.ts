import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, LocalFile } from '../files';

// Any type may be chosen: providers mislabel files, and the server judges them by their bytes.
async function pickAndCopy(): Promise<LocalFile> {
  const [{ uri, name, type }] = await pick();
  const fileName = name ?? 'document';
  // The picked address is short-lived on iOS, and may lead to a cloud drive on Android.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`The file could not be copied: ${copy.copyError}`);
  return { uri: copy.localUri, name: fileName, mimeType: type ?? 'application/octet-stream' };
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickAndCopy().catch(nullIfCancelled),
};
