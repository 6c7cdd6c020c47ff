import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { expect, it, vi } from 'vitest';
import { documentPicker } from './documentPicker';

vi.mock('@react-native-documents/picker', () => ({
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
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

it('gives null when the person cancels', async () => {
  vi.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocument()).toBeNull();
});

it('fails when the file cannot be copied', async () => {
  await expect(choose({}, { status: 'error', copyError: 'No space' })).rejects.toThrow('No space');
});
