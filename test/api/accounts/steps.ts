import { sql } from '@meanwhile/backend/src/db/database';
import type { TestApp } from '../../support/testApp';

export async function askForCode(app: TestApp, address: string) {
  await app.call('requestCode', { body: { address } });
  return app.inbox.codeFor(app.inbox.items.at(-1).to);
}

export async function signInByCode(app: TestApp, address: string) {
  return app.call('signIn', { body: { address, code: await askForCode(app, address) } });
}

/** Every row of every table, as text. */
export async function dumpDatabase(app: TestApp) {
  const { dump } = await app.ctx.db.one<{ dump: string }>(
    sql`SELECT schema_to_xml('public', false, false, '')::text AS dump`,
  );
  return dump;
}
