import { second } from './adapters/clock';
import { dependenciesFromEnvironment } from './config/dependencies';
import { readEnvironment, SettingsError } from './config/environment';
import { startServer } from './server/startServer';

const stopWithinMs = 20 * second;

function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function serveUntilStopped(): Promise<void> {
  const dependencies = dependenciesFromEnvironment(readEnvironment());
  const { log } = dependencies;
  // Node would print the whole error, with any row or password that it carries.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'the server cannot go on');
    process.exit(1);
  });

  const server = await startServer(dependencies);
  const stopping = stopSignal();
  log.info({ url: server.url }, 'listening');

  log.info({ signal: await stopping }, 'stopping');
  setTimeout(() => {
    throw new Error('Requests were still open long after the signal to stop.');
  }, stopWithinMs).unref();
  await server.stop();
}

try {
  await serveUntilStopped();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
