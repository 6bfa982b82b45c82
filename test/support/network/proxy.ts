// ─── Test network: nginx as it ships, in front of Asterisk ───────────────────

import { LOOPBACK, PORTS } from '#dev/addresses';
import { edgeFolder, startEdgeServer } from './edge';

export const SECURE_SOCKET_URL = `wss://${LOOPBACK}:${PORTS.switchTls}/ws`;

/** It also listens without TLS, at the stand-in's port, for clients that check certificates. */
export function startProxy() {
  const folder = edgeFolder('nginx');
  const listen = (port: number) => `listen ${LOOPBACK}:${port}`;
  return startEdgeServer({
    program: 'nginx',
    replacements: {
      '127.0.0.1:8088': `${LOOPBACK}:${PORTS.asteriskHttp}`,
      'listen 8443': `${listen(PORTS.switchHttp)}; ${listen(PORTS.switchTls)}`,
      '/run/nginx.pid': `${folder}/nginx.pid`,
      '/etc/asterisk/keys': folder,
      '/var/log/nginx': folder,
    },
    args: ['-e', 'stderr', '-g', 'daemon off; master_process off;'],
    listensAt: { host: LOOPBACK, port: PORTS.switchHttp },
  });
}
