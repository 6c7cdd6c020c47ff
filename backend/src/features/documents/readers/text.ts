import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal } from '@meanwhile/contract';
import { chardet } from 'jschardet';

export function readText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { maxBytes: bytes.length });
  try {
    return legacyHookDecode(bytes, encoding ?? undefined).replace(/\r\n?/g, '\n');
  } catch {
    throw new Refusal('file_format_unknown', {
      message: 'That file’s text encoding is unknown to us. Save it as UTF-8.',
    });
  }
}
