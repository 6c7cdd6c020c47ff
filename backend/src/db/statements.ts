import type pg from 'pg';
import type { Sql } from 'sql-template-tag';

interface Statement {
  name: string;
  columns?: string[];
}

// Values are never part of a statement's text, so this holds one entry for each query in the code.
const statements = new Map<string, Statement>();

function statementFor(text: string): Statement {
  let statement = statements.get(text);
  if (!statement) statements.set(text, (statement = { name: `s${statements.size}` }));
  return statement;
}

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Runs a query as a prepared statement. */
export async function queryRows<Row>(
  client: pg.Pool | pg.PoolClient,
  { text, values }: Sql,
): Promise<Row[]> {
  const statement = statementFor(text);
  const result = await client.query({ name: statement.name, text, values, rowMode: 'array' });
  const columns = (statement.columns ??= result.fields.map((field) => camelCase(field.name)));
  return result.rows.map((cells) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = cells[index]));
    return row as Row;
  });
}
