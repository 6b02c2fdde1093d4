import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { eventually, launch, ROOT } from './program.js';

/** The manual's site, with only its ports and certificate changed. */
async function siteOfTheManual(folder, port, serverPorts) {
  const manual = await readFile(`${ROOT}docs/deployment.md`, 'utf8');
  let [, site] = /```nginx\n(.*?)```/s.exec(manual);
  const changes = {
    'listen 443 ': `listen 127.0.0.1:${port} `,
    'server 127.0.0.1:3000': `server 127.0.0.1:${serverPorts[0]}`,
    '# server 127.0.0.1:3001': `server 127.0.0.1:${serverPorts[1]}`,
    '/etc/letsencrypt/live/office.example': folder,
    '/var/log/nginx': folder,
  };
  for (const [from, to] of Object.entries(changes)) {
    assert.ok(site.includes(from), `The manual no longer says ${from}`);
    site = site.replaceAll(from, to);
  }
  return site;
}

function makeCertificate(folder) {
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=owm-test
    -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', request.split(/\s+/), { cwd: folder, stdio: 'pipe' });
}

const isListening = (port) =>
  new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => resolve(socket.end()));
    socket.on('error', () => resolve(false));
  });

/** nginx in front of two servers, with a self-signed certificate. */
export async function startNginx(folder, port, serverPorts) {
  makeCertificate(folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  await writeFile(
    `${folder}/nginx.conf`,
    `${process.getuid() === 0 ? 'user root;' : ''} daemon off; pid nginx.pid; events {}
    http {
      ${temporary.map((name) => `${name}_temp_path ${name};`).join(' ')}
      ${await siteOfTheManual(folder, port, serverPorts)}
    }`,
  );
  const nginx = launch('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  await eventually(
    () => (assert.doesNotMatch(nginx.output, /emerg/), isListening(port)),
    'nginx listened',
  );
  return nginx;
}
