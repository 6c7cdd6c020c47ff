import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';

type Attributes = Partial<Record<string, string>>;
type TagReaders = Partial<Record<string, (attributes: Attributes) => void>>;

/** Rows and columns count from 0. */
export interface ShownSheet {
  showsRow(index: number): boolean;
  showsColumn(index: number): boolean;
}

const mostColumns = 16_384;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function readTags(workbook: Buffer, part: string, readers: TagReaders): void {
  const xml = unzipSync(workbook, { filter: ({ name }) => name === part })[part];
  if (!xml) throw new Error(`The workbook lacks ${part}.`);
  const onopentag = (tag: string, attributes: Attributes): void =>
    readers[withoutPrefix(tag)]?.(
      Object.fromEntries(
        Object.entries(attributes).map(([name, value]) => [withoutPrefix(name), value]),
      ),
    );
  new Parser({ onopentag }, { xmlMode: true }).end(strFromU8(xml));
}

function isHidden({ hidden, ht, width }: Attributes): boolean {
  return hidden === '1' || hidden === 'true' || Number(ht ?? width) === 0;
}

function readSheet(workbook: Buffer, part: string): ShownSheet {
  const hiddenRows = new Set<number>();
  const hiddenColumns = new Array<boolean>(mostColumns);
  let rowNumber = 0;
  readTags(workbook, part, {
    row(row) {
      rowNumber = Number(row.r ?? rowNumber + 1);
      if (isHidden(row)) hiddenRows.add(rowNumber - 1);
    },
    col(span) {
      if (isHidden(span)) hiddenColumns.fill(true, Number(span.min) - 1, Number(span.max));
    },
  });
  return {
    showsRow: (index) => !hiddenRows.has(index),
    showsColumn: (index) => !hiddenColumns[index],
  };
}

/** What Excel shows of a workbook, by sheet name. read-excel-file does not tell. */
export function shownSheets(workbook: Buffer): Map<string, ShownSheet> {
  const parts = new Map<string | undefined, string>();
  readTags(workbook, 'xl/_rels/workbook.xml.rels', {
    Relationship: ({ Id, Target = '' }) =>
      parts.set(Id, path.posix.resolve('/xl', Target).slice(1)),
  });
  const sheets = new Map<string, ShownSheet>();
  readTags(workbook, 'xl/workbook.xml', {
    sheet({ id, name = '', state = 'visible' }) {
      const part = parts.get(id);
      if (part && state === 'visible') sheets.set(name, readSheet(workbook, part));
    },
  });
  return sheets;
}
