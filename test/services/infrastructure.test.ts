import { spawnSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { allSettings } from '@meanwhile/backend/src/config/dependencies';
import { readSettings } from '@meanwhile/backend/src/config/environment';
import { Refusal, timings } from '@meanwhile/contract';
import { parse as parseEnv } from 'dotenv';
import { expect, onTestFinished, test } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { startNginx } from './support/nginx';
import { freePort, loopback, startService } from './support/service';

const folder = path.resolve(import.meta.dirname, '../../infrastructure');
const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');

test('the compose file and a filled-in .env give a server all that it requires', () => {
  const filledIn = {
    SECRET: 'a'.repeat(64),
    POSTGRES_PASSWORD: 'b'.repeat(64),
    TURN_SECRET: 'c'.repeat(64),
    DOMAIN: 'api.example.com',
    PUBLIC_IP: '192.0.2.1',
    MODEL_URL: 'http://models.example.com/v1',
    MODEL_NAME: 'small',
    SMTP_URL: 'smtp://mail.example.com',
    MAIL_FROM: 'hello@example.com',
  };
  const env = parseEnv(read('.env.example'));
  for (const name of Object.keys(env)) env[name] ||= filledIn[name];
  const compose = read('compose.yaml').replace(/\$\{(\w+):\?\}/g, (_, name) => {
    expect(env).toHaveProperty(name);
    return env[name];
  });
  const { services } = parseYaml(compose, { merge: true });
  const { environment } = services['server-1'];

  const settings = readSettings(allSettings, { ...env, ...environment });
  expect(Object.keys(settings)).toEqual(expect.arrayContaining(Object.keys(environment)));
  expect(services.coturn.environment.TURN_SECRET).toBe(filledIn.TURN_SECRET);
  expect(services.coturn.command.join()).not.toContain(filledIn.TURN_SECRET);
});

test('nginx waits longer than Agent Chat may take', () => {
  const [, seconds] = /proxy_read_timeout (\d+)s;/.exec(read('nginx/nginx.conf'));
  expect(Number(seconds) * 1000).toBeGreaterThan(timings.agentAnswerMs);
});

test('nginx refuses an oversized body in the same JSON as a server', async () => {
  const nginx = await startNginx([await freePort(), await freePort()]);
  onTestFinished(nginx.stop);
  const headers = { 'content-length': 2_000_000 };
  const sending = request(`${nginx.url}/posts`, { method: 'POST', headers });
  sending.write('{');
  const [response] = await once(sending, 'response');
  const body = await json(response).finally(() => sending.destroy());

  expect(response.statusCode).toBe(413);
  expect(body).toEqual({ error: new Refusal('request_too_large').toJSON() });
});

test('coturn takes only credentials made from its secret, and relays to no local peer', async () => {
  const coturn = await startService('turnserver', (place) => [
    ...['-c', path.join(folder, 'coturn/turnserver.conf')],
    ...['--realm=meanwhile.test', '--static-auth-secret=right', '--no-tls'],
    ...[`--listening-ip=${loopback}`, `--relay-ip=${loopback}`, `--listening-port=${place.port}`],
    ...[`--pidfile=${place.folder}/pid`, `--userdb=${place.folder}/users`],
  ]);
  onTestFinished(coturn.stop);
  const peer = createSocket('udp4').bind(0, loopback);
  onTestFinished(() => void peer.close());
  await once(peer, 'listening');

  function relayWith(secret: string): string {
    const options = `-W ${secret} -p ${coturn.port} -c -e ${loopback} -r ${peer.address().port}`;
    const run = spawnSync('turnutils_uclient', [...options.split(' '), loopback], {
      timeout: 20_000,
    });
    return run.output.join('');
  }
  expect(relayWith('wrong')).toContain('Cannot complete Allocation');
  expect(relayWith('right')).toContain('error 403');
});
