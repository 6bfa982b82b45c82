// ─── Test support: a service that is down for this process only ──────────────

import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { LOOPBACK } from '#dev/addresses';
import { settings } from './server';

type Service =
  'MEDIA_BUCKET_URL' | 'PUSH_GATEWAY_URL' | 'SMS_GATEWAY_URL' | 'SMTP_URL' | 'SWITCH_CONTROL_URL';

/** Server code that `work` calls directly meets a socket that hangs up; the emulator does not. */
export async function duringOutage<Value>(service: Service, work: () => Promise<Value>) {
  const broken = createServer((socket) => socket.resetAndDestroy()).listen(0, LOOPBACK);
  await once(broken, 'listening');

  const usual = settings()[service];
  const { port } = broken.address() as AddressInfo;
  settings()[service] = usual.replace(/:\d+/, `:${port}`);
  try {
    return await work();
  } finally {
    settings()[service] = usual;
    broken.close();
  }
}
