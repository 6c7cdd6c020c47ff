import { raw, sql } from '@meanwhile/backend/src/db/database';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

export const leave = (person: TestPerson, handle = person.user.handle) =>
  person.call('deleteMe', { body: { handle } });

/** Each `table.column` of the whole database that holds this text, in any case. */
export async function columnsHolding({ ctx: { db } }: TestApp, text: string) {
  const columns = await db.rows<{ table: string; column: string }>(sql`
    SELECT table_name AS table, column_name AS column FROM information_schema.columns
    WHERE table_schema = 'public' ORDER BY 1, 2`);
  const searches = columns.map(
    ({ table, column }) => `
      SELECT '${table}.${column}' AS place
      WHERE EXISTS (SELECT FROM "${table}" WHERE "${column}"::text ILIKE (TABLE wanted))`,
  );
  const found = await db.rows<{ place: string }>(sql`
    WITH wanted AS (SELECT ${`%${text}%`}::text) ${raw(searches.join(' UNION ALL '))}`);
  return found.map(({ place }) => place);
}
