import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { finished, pipeline } from 'node:stream/promises';
import { limits, Refusal } from '@meanwhile/contract';
import busboy, { type Busboy } from 'busboy';
import { freeSpentChunks } from './freeSpentChunks';
import { withScratchFile } from './scratchFile';

const field = 'file';
/** Room for the boundaries and headers around the file. */
const framingBytes = 16 * 1024;

function tooLarge(): Refusal {
  return new Refusal('upload_too_large', { field });
}

function malformed(): Refusal {
  return new Refusal('invalid_value', {
    field,
    message: `Send one whole file as the multipart field "${field}".`,
  });
}

function openForm({ headers }: IncomingMessage): Busboy {
  if (Number(headers['content-length']) > limits.uploadBytes + framingBytes) throw tooLarge();
  try {
    // busboy reports a file that reaches its limit, not only one that passes it.
    return busboy({
      headers,
      defParamCharset: 'utf8',
      limits: { fields: 0, files: 1, fileSize: limits.uploadBytes + 1 },
    });
  } catch {
    throw malformed();
  }
}

/** Answers with the name that the sender gave the file. */
function saveFile(request: IncomingMessage, form: Busboy, file: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const refuseMalformed = (): void => reject(malformed());
    let saving: Promise<string> | undefined;

    form.on('file', (name, content, { filename = '' }) => {
      content.on('error', refuseMalformed).on('limit', () => reject(tooLarge()));
      if (name !== field) return refuseMalformed();
      saving = pipeline(content, createWriteStream(file).on('error', reject))
        .catch(reject)
        .then(() => filename);
    });
    form.on('error', refuseMalformed);
    form.on('close', () => (saving ? resolve(saving) : refuseMalformed()));
    finished(request).catch(refuseMalformed);
    // `pipeline` would destroy the request on a fault, and the refusal could not be sent.
    request.pipe(freeSpentChunks()).pipe(form);
  });
}

/** Streams the request's file to disk, where it stays for as long as `use` runs. */
export async function receiveFile<Result>(
  request: IncomingMessage,
  use: (file: string, name: string) => Promise<Result>,
): Promise<Result> {
  const form = openForm(request);
  return withScratchFile(async (file) => {
    try {
      return await use(file, await saveFile(request, form, file));
    } finally {
      request.unpipe().resume();
      form.destroy();
    }
  });
}
