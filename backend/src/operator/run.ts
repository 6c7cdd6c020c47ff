import type { Clock } from '../adapters/clock';
import { readSettings, type Environment } from '../config/environment';
import { createLogger } from '../config/logger';
import { serverSettings } from '../config/server';
import { openDatabase } from '../db/database';
import { CommandError, type Command } from './command';
import { deletionCommands } from './deletion';
import { moderatorCommands } from './moderators';
import { payoutCommands } from './payouts';

const commands: Command[] = [...deletionCommands, ...moderatorCommands, ...payoutCommands];

const help = [
  'Usage: npm run operator -- COMMAND',
  ...commands.map(({ name, takes = '', summary }) => `  ${name} ${takes}`.padEnd(34) + summary),
].join('\n');

/** Works on the database alone, so it needs no running server and no other setting. */
export async function runOperator(
  words: string[],
  env: Environment,
  clock: Clock,
): Promise<string> {
  const [subject, verb, ...values] = words;
  const command = commands.find(({ name }) => name === `${subject} ${verb}`);
  if (!command) throw new CommandError(help);

  const { DATABASE_URL } = readSettings(serverSettings.pick({ DATABASE_URL: true }), env);
  const db = openDatabase(DATABASE_URL, 1, createLogger('error'));
  try {
    return await command.run({ db, clock }, values);
  } finally {
    await db.pool.end();
  }
}
