import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { expect, it, vi } from 'vitest';
import { documentPicker } from './documentPicker';

vi.mock('@react-native-documents/picker', () => ({
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error) => 'code' in error,
}));

const copied = { status: 'success', localUri: 'file:///cache/1' };

function choose(file, copy) {
  vi.mocked(pick).mockResolvedValueOnce([{ uri: 'content://drive/1', ...file }]);
  vi.mocked(keepLocalCopy).mockResolvedValueOnce([copy]);
  return documentPicker.pickDocument();
}

it('gives a local copy of the chosen file', async () => {
  expect(await choose({ name: 'prices.pdf', type: 'application/pdf' }, copied)).toEqual({
    uri: copied.localUri,
    name: 'prices.pdf',
    mimeType: 'application/pdf',
  });
});

it('fills in a missing name and type', async () => {
  expect(await choose({ name: null, type: null }, copied)).toMatchObject({
    name: 'document',
    mimeType: 'application/octet-stream',
  });
});

it('copies a file whose name has slashes, and keeps the name', async () => {
  expect(await choose({ name: 'Prices 1/2.pdf' }, copied)).toMatchObject({
    name: 'Prices 1/2.pdf',
  });
  expect(keepLocalCopy.mock.lastCall[0].files).toMatchObject([{ fileName: 'Prices 1_2.pdf' }]);
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('gives null for %s', async (code) => {
  vi.mocked(pick).mockRejectedValueOnce({ code });
  expect(await documentPicker.pickDocument()).toBeNull();
});

it('fails when the phone has no picker', async () => {
  const refusal = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  vi.mocked(pick).mockRejectedValueOnce(refusal);
  await expect(documentPicker.pickDocument()).rejects.toBe(refusal);
});

it('fails when the file cannot be copied', async () => {
  await expect(choose({}, { status: 'error', copyError: 'No space' })).rejects.toThrow('No space');
});
