import pg from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';
import { connectionOptions } from './connection';
import { queryRows } from './statements';

export { default as sql, empty, join, raw, type Sql } from 'sql-template-tag';

/** Columns arrive in camel case, instants as ISO text and dates as `YYYY-MM-DD`. */
export interface Queries {
  rows<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(query: Sql): Promise<Row>;
  run(query: Sql): Promise<void>;
}

/** Statements run in the order of the calls, so `Promise.all` over several costs one round trip. */
export interface Transaction extends Queries {
  /** Sends a statement and waits for nothing, so it shares a round trip with what follows, even the commit. */
  enqueue(query: Sql): void;
  afterCommit(effect: () => void): void;
}

export interface Database extends Queries {
  /** `work` runs again if PostgreSQL picks it to break a deadlock. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  pool: pg.Pool;
}

const deadlockDetected = '40P01';
const connectionEnded = /^(08|57P)/;
const deadlockRetries = 2;

function queriesOn(client: pg.Pool | pg.PoolClient): Queries {
  return {
    rows: (query) => queryRows(client, query),
    first: async <Row>(query: Sql) => (await queryRows<Row>(client, query))[0],
    async one<Row>(query: Sql) {
      const [row] = await queryRows<Row>(client, query);
      if (!row) throw new Error(`Expected a row from: ${query.text}`);
      return row;
    },
    run: async (query) => void (await queryRows(client, query)),
  };
}

async function transact<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const effects: (() => void)[] = [];
  const enqueued: Promise<unknown>[] = [];
  let firstFailure: unknown;
  const tx: Transaction = {
    enqueue: (query) =>
      enqueued.push(queryRows(client, query).catch((error: unknown) => (firstFailure ??= error))),
    afterCommit: (effect) => effects.push(effect),
    ...queriesOn(client),
  };
  let result: Result;
  try {
    [, result] = await Promise.all([client.query('BEGIN'), work(tx)]);
    // After a failed statement, PostgreSQL answers COMMIT by rolling back, and reports no error.
    await Promise.all([...enqueued, client.query('COMMIT')]);
    if (firstFailure) throw firstFailure;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      (brokenConnection: Error) => client.release(brokenConnection),
    );
    throw firstFailure ?? error;
  }
  client.release();
  for (const effect of effects) effect();
  return result;
}

export function openDatabase(url: string, poolSize: number, log: Logger): Database {
  const pool = new pg.Pool({ ...connectionOptions(url), max: poolSize, pipeline: true });
  // Without listeners, a dropped connection would end the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => log.debug('idle database connection discarded'));

  return {
    ...queriesOn(pool),
    pool,
    async transaction(work) {
      for (let attempt = 0; ; attempt++) {
        try {
          return await transact(pool, work);
        } catch (error) {
          const isDeadlock = error instanceof pg.DatabaseError && error.code === deadlockDetected;
          if (!isDeadlock || attempt === deadlockRetries) throw error;
          log.warn('deadlock: trying the transaction again');
        }
      }
    },
  };
}

/** After such an error of a statement, there is no telling whether it took effect. */
export function isConnectionLost(error: Error): boolean {
  return !(error instanceof pg.DatabaseError) || connectionEnded.test(error.code ?? '');
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
