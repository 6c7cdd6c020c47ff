import { loopback, startService } from './service';

export async function startRedis(samePort?: number) {
  const service = await startService(
    'redis-server',
    ({ port }) => ['--bind', loopback, '--port', String(port), '--save', ''],
    { port: samePort },
  );
  return { ...service, url: `redis://${loopback}:${service.port}` };
}
