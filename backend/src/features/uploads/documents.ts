import { storable } from '@meanwhile/contract';
import type { DocumentFormat } from '../documents/formats';
import type { Prepared } from './media';

/** Whatever its format, a document is served as a download of plain bytes, never as a page. */
export const downloadExtension = '.bin';
const longestName = 255;

export function prepareDocument(file: string, givenName: string, format: DocumentFormat): Prepared {
  const name = storable(givenName.normalize().replace(/\s+/g, ' ').slice(0, longestName)).trim();
  return { file, extension: downloadExtension, facts: { kind: 'file', name, format } };
}
