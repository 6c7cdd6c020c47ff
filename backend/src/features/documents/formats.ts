import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@meanwhile/contract';
import { chardet } from 'jschardet';

export type DocumentFormat = 'pdf' | 'word' | 'excel' | 'csv' | 'html' | 'text';

const bySignature: Record<string, DocumentFormat> = {
  pdf: 'pdf',
  docx: 'word',
  docm: 'word',
  dotx: 'word',
  xlsx: 'excel',
  xlsm: 'excel',
  xltx: 'excel',
};

const byExtension: Record<string, DocumentFormat> = {
  '.csv': 'csv',
  '.tsv': 'csv',
  '.tab': 'csv',
  '.htm': 'html',
  '.html': 'html',
  '.xhtml': 'html',
  '.md': 'text',
  '.txt': 'text',
};

const sampleBytes = 8192;
const pageOpening = /^[^<\w]*<(!doctype html|html)/i;
/** RTF, PostScript and SVG are made of text, but read as text they would be noise. */
const drawingOpening = /^\s*(\{\\rtf|%!PS|(<[?!][^>]*>\s*)*<svg)/;
const tab = 9;
const utf16Marks = ['fffe', 'feff'];

/** A signature does not rule text out: "GIFT CARDS" opens like a GIF, and UTF-16 like MPEG sound. */
function isText(sample: Buffer, signature: string): boolean {
  if (utf16Marks.includes(sample.toString('hex', 0, 2))) return true;
  if (sample.every((byte) => byte >= tab)) return true;
  return !signature && chardet.detect(sample).encoding !== null;
}

/** Word and Excel wrap a locked file in a container whose directory has this entry. */
async function isLockedOfficeFile(file: string): Promise<boolean> {
  const entry = Buffer.from('EncryptedPackage', 'utf16le');
  // Entries are aligned to 128 bytes, so none straddles two chunks.
  for await (const chunk of createReadStream(file)) if (chunk.includes(entry)) return true;
  return false;
}

/**
 * The format of the file at a path, or undefined if it is no document. `signature` is the extension
 * that its first bytes suggest. The name decides only among the formats that are made of text.
 */
export async function detectFormat(
  file: string,
  name: string,
  signature = '',
): Promise<DocumentFormat | undefined> {
  if (bySignature[signature]) return bySignature[signature];
  if (signature === 'cfb' && (await isLockedOfficeFile(file))) {
    throw new Refusal('file_locked', { field: 'file' });
  }

  const sample = await buffer(createReadStream(file, { end: sampleBytes - 1 }));
  if (!sample.length) throw new Refusal('file_no_text', { field: 'file' });
  const opening = sample.toString();
  if (!isText(sample, signature) || drawingOpening.test(opening)) return undefined;
  return (
    byExtension[path.extname(name).toLowerCase()] ?? (pageOpening.test(opening) ? 'html' : 'text')
  );
}
