// ─── Dev stack: checks made before anything starts ───────────────────────────

import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK, PORTS } from '../addresses';
import { SetupProblem } from './context';

const ADVICE = {
  java: 'Java is missing: install a JDK (21 or later), which the Firestore emulator runs on.',
  firebase: 'The Firebase CLI is missing: install it with `npm install -g firebase-tools`.',
  asterisk: 'Asterisk is missing: install Asterisk 22 and put `asterisk` on PATH.',
  nginx: 'nginx is missing: install it and put `nginx` on PATH.',
  turnserver: 'coturn is missing: install it and put `turnserver` on PATH.',
  sipp: 'SIPp is missing: install it and put `sipp` on PATH.',
  weed: 'SeaweedFS is missing: install it and put `weed` on PATH.',
  bearerbox: 'Kannel is missing: install it and put `bearerbox` on PATH.',
  smsbox: 'Kannel is missing: install it and put `smsbox` on PATH.',
};

export function requireProgram(name: keyof typeof ADVICE): string {
  const path = which.sync(name, { nothrow: true });
  if (!path) throw new SetupProblem(ADVICE[name]);
  return path;
}

export async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, LOOPBACK);
    try {
      await once(probe, 'listening');
    } catch {
      throw new SetupProblem(
        `Port ${port} is taken: stop whatever listens on it (another \`npm run dev\`?) and try again.`,
      );
    }
    await once(probe.close(), 'close');
  }
}
