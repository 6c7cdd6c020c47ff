import { buffer } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';
import { limits, Refusal, storable } from '@meanwhile/contract';
import { answerTask } from '../../isolation/answerTask';
import type { DocumentFormat } from './formats';
import type { Reading } from './runReader';

// A process reads one file, so it loads only that format's library.
const readers: Record<DocumentFormat, (bytes: Buffer) => Promise<string>> = {
  pdf: async (bytes) => (await import('./readers/pdf')).readPdf(bytes),
  word: async (bytes) => (await import('./readers/word')).readWord(bytes),
  excel: async (bytes) => (await import('./readers/excel')).readExcel(bytes),
  csv: async (bytes) => (await import('./readers/csv')).readCsv(await readers.text(bytes)),
  html: async (bytes) => (await import('./readers/html')).readHtml(await readers.text(bytes)),
  text: async (bytes) => (await import('./readers/text')).readText(bytes),
};

function tidy(text: string): string {
  return storable(stripVTControlCharacters(text))
    .normalize()
    .replace(/[\v\f]/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u00ad\ufeff]/gu, '')
    .replaceAll('\u00a0', ' ')
    .replace(/(?<![ \t])[ \t]+$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

async function read(format: DocumentFormat): Promise<Reading> {
  const text = tidy(await readers[format](await buffer(process.stdin)));
  if (!/[\p{L}\p{N}]/u.test(text)) return { code: 'file_no_text' };
  return Buffer.byteLength(text) > limits.knowledgeBytes ? { code: 'knowledge_full' } : { text };
}

function explain(error: unknown): Reading {
  if (error instanceof Refusal) return error.toJSON();
  return { code: error instanceof RangeError ? 'file_too_complex' : 'file_damaged' };
}

answerTask(read, explain);
