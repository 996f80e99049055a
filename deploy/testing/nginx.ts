import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findNginx } from '../../scripts/lib/nginx.js';

export async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function makeCertificate(folder: string) {
  mkdirSync(folder);
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'pipe' });
  return readFileSync(path.join(folder, 'fullchain.pem'), 'utf8');
}

type Ports = Record<80 | 443 | 3000 | 3001, number>;

/** Runs deploy/nginx.conf as it is, but on these ports of loopback and with its files in a folder of its own. */
export function startNginx(ports: Ports) {
  const folder = mkdtempSync(path.join(tmpdir(), 'burger-nginx-'));
  // Started by root, nginx's workers run as nobody.
  chmodSync(folder, 0o755);
  const certificate = makeCertificate(path.join(folder, 'tls'));

  const tempFolders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const configuration = readFileSync(new URL('../nginx.conf', import.meta.url), 'utf8')
    .replace(/listen \[::\].*/g, '')
    .replace(
      /(listen|server) (?:127\.0\.0\.1:)?(\d+)/g,
      (_, word, port) => `${word} 127.0.0.1:${ports[port]}`,
    )
    .replace('/var/www/acme', 'acme')
    .replace('http {', `http { ${tempFolders.join(' ')}`);
  writeFileSync(path.join(folder, 'nginx.conf'), configuration);

  const flags = ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr', '-g', 'daemon off; pid nginx.pid;'];
  const nginx = spawn(findNginx()!, flags);
  let output = '';
  nginx.stderr.on('data', (text) => (output += text));
  const ended = once(nginx, 'close');

  async function stop() {
    nginx.kill();
    await ended;
    rmSync(folder, { recursive: true });
  }
  return { url: `https://127.0.0.1:${ports[443]}`, folder, certificate, output: () => output, stop };
}
