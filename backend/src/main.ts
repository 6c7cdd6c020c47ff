import { second } from './adapters/clock';
import { dependenciesFromEnvironment } from './config/dependencies';
import { readEnvironment, SettingsError } from './config/environment';
import { serveMetrics } from './server/metricsServer';
import { startServer } from './server/startServer';

const stopWithinMs = 20 * second;

function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function serveUntilStopped(): Promise<void> {
  const dependencies = dependenciesFromEnvironment(readEnvironment());
  const { log, metrics, settings } = dependencies;
  // Node would print the whole error, with any row or password that it carries.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'the server cannot go on');
    process.exit(1);
  });

  const server = await startServer(dependencies);
  const stopping = stopSignal();
  const metricsUrl = metrics && (await serveMetrics(metrics, server));
  log.info({ url: server.url, metricsUrl }, 'listening');

  log.info({ signal: await stopping }, 'stopping');
  setTimeout(
    () => {
      throw new Error('Requests were still open long after the signal to stop.');
    },
    (settings.drainMs ?? 0) + stopWithinMs,
  ).unref();
  await server.stop();
  log.info('stopped');
}

try {
  await serveUntilStopped();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
