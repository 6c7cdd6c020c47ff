import { Refusal } from '@meanwhile/contract';
import { extractText, getDocumentProxy } from 'unpdf';

interface Annotation {
  fieldName?: string;
  /** The label that a form shows for the field. */
  alternativeText?: string;
  fieldValue?: string | string[] | null;
  checkBox?: boolean;
  radioButton?: boolean;
  hidden?: boolean;
}

function filledFields(annotations: Annotation[]): string[] {
  const lines = annotations.flatMap((field) => {
    const value = [field.fieldValue ?? []].flat().join(', ').trim();
    const isUnticked = (field.checkBox || field.radioButton) && value === 'Off';
    if (!value || isUnticked || field.hidden) return [];
    return `${field.alternativeText || field.fieldName}: ${value.replace(/\s+/g, ' ')}`;
  });
  // Each button of a radio group carries the group's value.
  return [...new Set(lines)];
}

/** Rejoins the words and sentences that a column's edge broke. Short lines are lists, and stay. */
function unwrap(text: string): string {
  return text
    .replace(/-\n(?<=.{25}\p{Ll}-\n)(?=\p{Ll})/gu, '')
    .replace(/\n(?<=.{25}[\p{L},]\n)(?=\p{Ll})/gu, ' ');
}

/** Text comes in the order in which it was written into the file, so columns follow one another. */
export async function readPdf(bytes: Buffer): Promise<string> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes)).catch((error: Error) => {
    throw error.name === 'PasswordException' ? new Refusal('file_locked') : error;
  });
  const pages: string[] = [];
  for (const [index, text] of (await extractText(pdf)).text.entries()) {
    const page = await pdf.getPage(index + 1);
    pages.push([unwrap(text), ...filledFields(await page.getAnnotations())].join('\n'));
  }
  return pages.join('\n\n');
}
