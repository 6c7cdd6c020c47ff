import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chmod, writeFile } from 'node:fs/promises';
import { freePort, loopback, startService } from './service';

const shipped = new URL('../../../infrastructure/nginx/nginx.conf', import.meta.url);
const temporaryKinds = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

function makeCertificate(folder: string): void {
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:${loopback}`;
  const files = ['-keyout', 'privkey.pem', '-out', 'fullchain.pem'];
  execFileSync('openssl', [...request.split(' '), ...files], { cwd: folder, stdio: 'pipe' });
}

/** nginx with the shipped settings, but for their addresses and paths. It also listens without TLS. */
export async function startNginx([first, second]: number[]) {
  const tlsPort = await freePort();
  const service = await startService('nginx', async ({ port, folder }) => {
    const local = {
      'server-1:4000': `${loopback}:${first}`,
      'server-2:4000': `${loopback}:${second}`,
      'listen 443': `listen ${loopback}:${port}; listen ${loopback}:${tlsPort}`,
      '/etc/certificates': folder,
      '/dev/stdout': 'access.log',
      stderr: 'error.log',
      'http {': `http { ${temporaryKinds.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}`,
    };
    let settings = readFileSync(shipped, 'utf8');
    for (const [theirs, ours] of Object.entries(local)) {
      if (!settings.includes(theirs)) throw new Error(`nginx.conf no longer holds "${theirs}".`);
      settings = settings.replaceAll(theirs, ours);
    }
    makeCertificate(folder);
    // Started by root, its workers run as another user.
    await chmod(folder, 0o755);
    await writeFile(`${folder}/nginx.conf`, settings);
    return ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr', '-g', 'daemon off; pid nginx.pid;'];
  });

  const read = (file: string) => readFileSync(`${service.folder}/${file}`, 'utf8');
  return {
    ...service,
    url: `http://${loopback}:${service.port}`,
    tlsUrl: `https://${loopback}:${tlsPort}`,
    certificate: read('fullchain.pem'),
    logs: () => read('access.log') + read('error.log'),
  };
}
