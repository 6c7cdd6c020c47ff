type Row = string[];

const figure = /^\P{L}*\d\P{L}*$/u;
const timeOfDay = /^\d[\d:.]* ?[ap]m\b/i;
const yearOrDate = /^(19|20)\d\d(-\d\d){0,2}$/;
const unit = /^([\p{Sc}%]|[([].{1,12}[)\]])$/u;
const longestFigure = 40;

function isValue(cell: string): boolean {
  if (cell.length > longestFigure || yearOrDate.test(cell)) return false;
  return figure.test(cell) || timeOfDay.test(cell);
}

const filledIn = (row: Row = []): string[] => row.filter(Boolean);
const widthOf = (row: Row): number => row.findLastIndex(Boolean) + 1;
const holdsValues = (row: Row = []): boolean => row.some(isValue);
const plainLine = (row: Row): string => filledIn(row).join(' | ');

/** The width that most rows of several cells have, and how many have it. A tie goes to the wider. */
export function usualWidth(widths: number[]): { width: number; rows: number } {
  const counts = new Map<number, number>();
  for (const width of widths) if (width > 1) counts.set(width, (counts.get(width) ?? 0) + 1);
  const [width, rows] = [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0] ?? [0, 0];
  return { width, rows };
}

function namedLine(row: Row, header: Row): string {
  if (widthOf(row) === 1) return plainLine(row);
  const named = row.map((cell, column) => {
    const name = header[column]?.replace(/:$/, '');
    return cell && name ? `${name}: ${cell}` : cell;
  });
  return plainLine(named);
}

/** The first row of full width, unless that is already data: then the names are just above it. */
function findHeader(rows: Row[]): number | undefined {
  const { width } = usualWidth(rows.map(widthOf));
  const first = rows.findIndex((row) => filledIn(row).length > 1 && widthOf(row) >= width);
  return [first, first - 1].find((index) => {
    const row = rows[index] ?? [];
    return widthOf(row) > 1 && !holdsValues(row) && !yearOrDate.test(row[0] ?? '');
  });
}

/** Such a row holds only signs, such as € or (cm), that belong to the figures below it. */
function isUnitsRow(row: Row): boolean {
  return !row[0] && filledIn(row).every((cell) => unit.test(cell));
}

function namedLines(body: Row[], header: Row): string[] {
  const [units = [], ...rest] = body;
  if (!rest.length || !isUnitsRow(units)) return body.map((row) => namedLine(row, header));
  const names = header.map((name, column) => `${name} ${units[column] ?? ''}`.trim());
  return rest.map((row) => namedLine(row, names));
}

function linesOf(table: Row[]): string[] {
  const rows = table.filter(widthOf);
  const at = findHeader(rows) ?? rows.length;
  const header = rows[at] ?? [];
  const names = plainLine(header);
  const body = rows.slice(at + 1).filter((row) => plainLine(row) !== names);
  if (!body.length) return rows.map(plainLine);
  return [...rows.slice(0, at).map(plainLine), ...namedLines(body, header)];
}

/** A sheet's next table shows itself by a gap, a title, a row of names and a row of values. */
function startsTable(rows: Row[], at: number): boolean {
  const names = rows[at + 1];
  return (
    filledIn(rows[at]).length === 1 &&
    !filledIn(rows[at - 1]).length &&
    filledIn(names).length > 1 &&
    !holdsValues(names) &&
    holdsValues(rows[at + 2])
  );
}

/** One line for each row, with its column names, so that a row makes sense on its own. */
export function tableLines(cells: Row[]): string[] {
  const rows = cells.map((row) => row.map((cell) => cell.replace(/\s+/g, ' ').trim()));
  const starts = [...rows.keys()].filter((at) => at === 0 || startsTable(rows, at));
  return starts.flatMap((start, index) => linesOf(rows.slice(start, starts[index + 1])));
}
