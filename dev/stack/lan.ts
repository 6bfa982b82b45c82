// ─── Dev stack: lets a phone on the local network reach loopback ─────────────

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK, PORTS } from '../addresses';
import type { StartPart } from './context';

const FOR_PHONES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'switchHttp',
  'media',
  'push',
  'sso',
] as const;

/** The first address can be a VPN's or a container bridge's, so the developer may name another. */
export function findLanAddress(wanted?: string): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const found = addresses.find((address) => !wanted || address === wanted);
  if (found) return found;

  console.error(
    addresses.length > 0
      ? `${wanted} is not this machine’s address: choose from ${addresses.join(', ')}.`
      : 'This machine is on no network: join the phone’s Wi-Fi, or leave out --lan.',
  );
  return process.exit(1);
}

export const openToLan: StartPart = async ({ lanAddress }) => {
  const relays = (lanAddress ? FOR_PHONES : []).map((name) =>
    createServer((phone) => {
      pipeline(phone, connect(PORTS[name], LOOPBACK), phone, () => phone.destroy());
    }).listen(PORTS[name], lanAddress),
  );
  await Promise.all(relays.map((relay) => once(relay, 'listening')));
  return async () => relays.forEach((relay) => relay.close());
};
