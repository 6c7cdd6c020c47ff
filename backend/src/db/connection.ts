import { userInfo } from 'node:os';
import pg from 'pg';

// pg looks only at $USER, which service managers and containers leave unset; psql asks the system.
pg.defaults.user ??= userInfo().username;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

export function connectionOptions(url: string): pg.ClientConfig {
  // Compiling a plan takes longer than any of our statements runs.
  return { connectionString: url, types, connectionTimeoutMillis: 10_000, options: '-c jit=off' };
}
