import { randomUUID } from 'node:crypto';
import { loopback, startService } from './service';

/** A relay that takes short-lived credentials made from `secret`. */
export async function startCoturn(secret: string = randomUUID()) {
  const service = await startService('turnserver', ({ port, folder }) => [
    '-n',
    `--listening-ip=${loopback}`,
    `--relay-ip=${loopback}`,
    `--listening-port=${port}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=meanwhile.test',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--pidfile=${folder}/pid`,
    `--userdb=${folder}/users`,
  ]);
  return { ...service, secret, url: `turn:${loopback}:${service.port}` };
}
