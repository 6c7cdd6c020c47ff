import { loopback, startService } from './service';

export async function startRedis() {
  const service = await startService('redis-server', ({ port }) => [
    '--bind',
    loopback,
    '--port',
    String(port),
    '--save',
    '',
  ]);
  return { ...service, url: `redis://${loopback}:${service.port}` };
}
