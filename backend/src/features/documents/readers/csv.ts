import { Refusal } from '@meanwhile/contract';
import Papa from 'papaparse';
import { tableLines, usualWidth } from './table';

/** A tie goes to the earlier, since commas also stand in prices and sentences. */
const separators = ['\t', ';', '|', ','];
const excelHint = /^"?sep=(.)"?\n/i;

// Papa's own guess fails for two columns under a title, which is what a price list looks like.
function separatorOf(text: string): string | undefined {
  const evenRows = separators.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: 100 });
    return usualWidth(data.map((row) => row.length)).rows;
  });
  return separators[evenRows.indexOf(Math.max(...evenRows))];
}

export function readCsv(text: string): string {
  const delimiter = excelHint.exec(text)?.[1] ?? separatorOf(text);
  const { data, errors } = Papa.parse<string[]>(text.replace(excelHint, ''), { delimiter });
  const broken = errors.find((error) => error.type === 'Quotes');
  if (broken) {
    throw new Refusal('file_damaged', {
      message: `That file is damaged: row ${(broken.row ?? 0) + 1} has a stray quotation mark.`,
    });
  }
  return tableLines(data).join('\n');
}
