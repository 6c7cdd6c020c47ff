import { readEnvironment, SettingsError } from '../config/environment';
import { CommandError } from './command';
import { runOperator } from './run';

try {
  process.stdout.write(`${await runOperator(process.argv.slice(2), readEnvironment())}\n`);
} catch (error) {
  if (!(error instanceof CommandError || error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
