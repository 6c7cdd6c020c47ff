import { systemClock } from '../adapters/clock';
import { readEnvironment, SettingsError } from '../config/environment';
import { CommandError } from './command';
import { runOperator } from './run';

try {
  const report = await runOperator(process.argv.slice(2), readEnvironment(), systemClock);
  process.stdout.write(`${report}\n`);
} catch (error) {
  if (!(error instanceof CommandError || error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
