import { compile, type DomNode, type FormatCallback } from 'html-to-text';
import { tableLines } from './table';

const unseen = ['script', 'style', 'noscript', 'template', 'svg', 'img', 'nav', 'hr'];
const headings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const blocks = ['br', 'p', 'div', 'li', ...headings];
const widestSpan = 1000;

function isShown(node: DomNode): boolean {
  return !unseen.includes(node.name ?? '') && node.attribs?.hidden === undefined;
}

function textOf(node: DomNode): string {
  if (node.type === 'text') return node.data ?? '';
  const text = (node.children ?? []).filter(isShown).map(textOf).join('');
  return blocks.includes(node.name ?? '') ? ` ${text} ` : text;
}

function findIn(node: DomNode, ...names: string[]): DomNode[] {
  return (node.children ?? [])
    .filter(isShown)
    .flatMap((child) => (names.includes(child.name ?? '') ? child : findIn(child, ...names)));
}

/** A cell that spans rows is repeated in each of them. One that spans columns fills the first. */
function gridOf(rows: DomNode[]): string[][] {
  const grid = rows.map((): string[] => []);
  for (const [top, row] of rows.entries()) {
    let column = 0;
    for (const cell of findIn(row, 'td', 'th')) {
      while (grid[top]?.[column] !== undefined) column++;
      const span = (name: string): number =>
        Math.min(Math.max(parseInt(cell.attribs[name]) || 1, 1), widestSpan);
      const text = textOf(cell);
      for (const spanned of grid.slice(top, top + span('rowspan'))) spanned[column] = text;
      column += span('colspan');
    }
  }
  return grid.map((row) => Array.from(row, (cell = '') => cell));
}

const formatTable: FormatCallback = (table, walk, builder) => {
  const rows = findIn(table, 'tr');
  const isPageLayout = rows.length < 2 || findIn(table, 'table').length > 0;
  builder.openBlock({ leadingLineBreaks: 2 });
  if (isPageLayout) {
    walk(table.children, builder);
  } else {
    for (const line of [...findIn(table, 'caption').map(textOf), ...tableLines(gridOf(rows))]) {
      builder.addInline(line);
      builder.addLineBreak();
    }
  }
  builder.closeBlock({ trailingLineBreaks: 2 });
};

export const readHtml: (html: string) => string = compile({
  wordwrap: false,
  // By default a long page is cut short without a word.
  limits: { maxInputLength: Infinity },
  formatters: { rowLines: formatTable },
  selectors: [
    ...[...unseen, '[hidden]'].map((selector) => ({ selector, format: 'skip' })),
    ...headings.map((selector) => ({ selector, options: { uppercase: false } })),
    ...['td', 'th', 'dt', 'dd', 'summary'].map((selector) => ({ selector, format: 'block' })),
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '- ' } },
    { selector: 'table', format: 'rowLines' },
  ],
});
