import readWorkbook from 'read-excel-file/node';
import { shownSheets, type ShownSheet } from './excelVisibility';
import { tableLines } from './table';

/** Excel shows no more, which hides the error in sums such as 0.1 + 0.2. */
const significantDigits = 15;
/** Excel keeps a time of day as a moment on the day before its calendar starts. */
const firstYear = 1900;

function dateText(date: Date): string {
  const moment = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const day = moment.slice(0, 10);
  const time = moment.slice(11, 19).replace(/:00$/, '');
  if (date.getUTCFullYear() < firstYear) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return dateText(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(significantDigits)));
  return String(cell ?? '');
}

/** What the owner hid in Excel, such as costs beside prices, was not meant to be told. */
function shownCells(rows: unknown[][], sheet?: ShownSheet): string[][] {
  if (!sheet) return [];
  return rows
    .filter((_, index) => sheet.showsRow(index))
    .map((row) => row.filter((_, index) => sheet.showsColumn(index)).map(cellText));
}

export async function readExcel(bytes: Buffer): Promise<string> {
  const sheets = await readWorkbook(bytes);
  const shown = shownSheets(bytes);
  return sheets
    .map(({ sheet, data }) => [sheet, ...tableLines(shownCells(data, shown.get(sheet)))])
    .filter((lines) => lines.length > 1)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
