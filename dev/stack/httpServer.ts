// ─── Dev stack: an HTTP server on loopback ───────────────────────────────────

import { once } from 'node:events';
import type { Server } from 'node:http';

import { LOOPBACK } from '../addresses';
import type { Stop } from './context';

export async function serve(server: Server, port: number): Promise<Stop> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
  };
}
