// ─── Test support: coturn, sharing the server's TURN secret ──────────────────

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { LOOPBACK } from '#dev/addresses';
import { findLanAddress } from '#dev/stack/lan';
import { iceServersFor } from '#functions/src/calls/iceServers';
import { STACK_FOLDER } from './folders';
import { settings } from './server';

const PORT = 3478;

/** What the server hands to an app when its settings name this relay. */
export const relayIceServers = () =>
  iceServersFor('app', Date.now(), {
    ...settings(),
    STUN_URLS: [`stun:${LOOPBACK}:${PORT}`],
    TURN_URLS: [`turn:${LOOPBACK}:${PORT}`],
  }).iceServers;

/** Gives the function that stops it. */
export async function startRelay() {
  const options = [
    '-n',
    `--listening-ip=${LOOPBACK}`,
    `--listening-port=${PORT}`,
    // Asterisk offers this address, and would answer a relay on loopback from another.
    `--relay-ip=${findLanAddress()}`,
    `--static-auth-secret=${settings().TURN_SECRET}`,
    `--db=${join(STACK_FOLDER, 'turn.db')}`,
    `--pidfile=${join(STACK_FOLDER, 'turn.pid')}`,
    ...['--realm=dialfinch', '--use-auth-secret', '--allow-loopback-peers'],
    ...['--no-cli', '--no-tls', '--no-dtls', '--log-file=stdout'],
  ];
  const relay = spawn('turnserver', options, { stdio: 'ignore' });
  const exited = once(relay, 'exit');
  await expect(async () => {
    const probe = connect(PORT, LOOPBACK);
    await once(probe, 'connect');
    probe.destroy();
  }).toPass();

  return async () => {
    relay.kill('SIGKILL');
    await exited;
  };
}
