// ─── Check: the switch's control port, modules, clock and way to Functions ───

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SECRET_HEADER } from '#domain/switchContract/events';
import { ami } from '../../src/switch/ami';
import { ari } from '../../src/switch/ari';
import { insist, knock, type SwitchCheck } from './probe';

const MODULES_FILE = join(__dirname, '../../../switch/modules.conf');
const MOST_DRIFT_MS = 2000;

async function askAsterisk<Reply>(controlUrl: string, topic: string): Promise<Reply> {
  return JSON.parse(String(await ari(controlUrl, 'GET', ['asterisk', topic])));
}

/** Debian's Opus module has a name of its own. */
function commonName(module: string): string {
  return module.replace('_open_source', '');
}

export const controlCheck: SwitchCheck = {
  service: 'Switch control',
  advice: 'Check SWITCH_CONTROL_URL and SWITCH_SECRET, and that /ari and /rawman are let through.',
  async run({ controlUrl }) {
    await knock(controlUrl);
    await askAsterisk(controlUrl, 'ping');
    await ami(controlUrl, 'Ping');
    return '/ari and /rawman accept the secret.';
  },
};

export const modulesCheck: SwitchCheck = {
  service: 'Switch modules',
  advice: 'Use the modules.conf from switch/.',
  async run({ controlUrl }) {
    const needed = (await readFile(MODULES_FILE, 'utf8')).match(/(?<=^(pre)?load = )\S+/gm) ?? [];
    const running = (await askAsterisk<{ name: string; status: string }[]>(controlUrl, 'modules'))
      .filter(({ status }) => status === 'Running')
      .map(({ name }) => commonName(name));
    const missing = needed.filter((name) => !running.includes(commonName(name)));
    insist(missing.length === 0, `Install and load ${missing.join(', ')}.`);
    return `All ${needed.length} are running.`;
  },
};

export const clockCheck: SwitchCheck = {
  service: 'Switch clock',
  advice: 'Check that it runs Asterisk 22.',
  async run({ controlUrl }) {
    const askedAt = Date.now();
    const time = Date.parse(
      (await askAsterisk<{ timestamp: string }>(controlUrl, 'ping')).timestamp,
    );
    const driftMs = Math.max(askedAt - time, time - Date.now());
    const drift = `It is ${Math.round(driftMs / 1000)} s from this machine’s.`;
    insist(driftMs <= MOST_DRIFT_MS, `${drift} Run NTP on both.`);
    return 'It agrees with this machine’s.';
  },
};

export const eventsCheck: SwitchCheck = {
  service: 'Functions',
  advice: 'Check that EVENTS_URL in local/server.conf leads to switchEvents.',
  async run({ controlUrl }) {
    const { value: eventsUrl = '' } = await ami(controlUrl, 'Getvar', { Variable: 'EVENTS_URL' });
    const { value: secret = '' } = await ami(controlUrl, 'Getvar', { Variable: 'SECRET' });
    // A GET is never an event: once its secret is accepted, it is refused with 405.
    const { status } = await knock(eventsUrl, { headers: { [SECRET_HEADER]: secret } });
    insist(status !== 401, 'Set SECRET in local/server.conf to the deployed SWITCH_SECRET.');
    insist(status === 405, `${eventsCheck.advice} (${status})`);
    return 'switchEvents answers at the address that the switch has, and accepts its secret.';
  },
};
