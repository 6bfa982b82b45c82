// ─── Switch: finding that it has died, and that it is back ───────────────────

import { setTimeout as delay } from 'node:timers/promises';

import type { Switch, SwitchAddresses } from '#domain/model/switch';
import { Refusal } from '#domain/refusal';
import { database } from '../core/database';
import { logFailure } from '../core/log';
import { ari } from './ari';
import { listSwitches } from './directory';
import { changeSwitch } from './stateChanges';

/** A switch that answers any of these pings before the probe's end is alive. */
const PINGS_AT_MS = [0, 1500, 3000];
const PROBE_MS = 4000;

/** Every app on a dead switch asks at once, so this instance probes once for all of them. */
const probes = new Map<string, Promise<boolean>>();

async function ping(controlUrl: string, atMs: number, signal: AbortSignal): Promise<true> {
  await delay(atMs, undefined, { signal });
  const timeoutMs = PROBE_MS - atMs;
  await ari(controlUrl, 'GET', ['asterisk', 'ping'], { timeoutMs }).catch((error: unknown) => {
    // A switch that refuses the secret still carries its calls.
    if (error instanceof Refusal) throw error;
  });
  return true;
}

async function answers({ controlUrl }: SwitchAddresses): Promise<boolean> {
  const probe = new AbortController();
  return Promise.any(PINGS_AT_MS.map((atMs) => ping(controlUrl, atMs, probe.signal)))
    .catch(() => false)
    .finally(() => probe.abort());
}

function anyAnswers(switches: Switch[]): Promise<boolean> {
  const tries = switches.map(async (each) => (await answers(each)) || Promise.reject(each.id));
  return Promise.any(tries).catch(() => false);
}

/** Null puts it back in service. Nothing is written for a switch that has been removed. */
export function setDownSince(switchId: string, downSince: number | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = (await listSwitches(transaction)).find(({ id }) => id === switchId);
    const isNews = state && Boolean(state.downSince) !== Boolean(downSince);
    if (isNews) changeSwitch(transaction, state, { downSince });
  });
}

async function probeForDeath(target: Switch, switches: Switch[]): Promise<boolean> {
  const askedAt = Date.now();
  const others = switches.filter(({ id }) => id !== target.id);
  if (others.length === 0 || (await answers(target))) return false;
  // When no switch answers, the fault is more likely in the server's own network.
  if (!(await anyAnswers(others))) return false;

  logFailure('A switch is down', { code: 'SWITCH_DOWN' }, { switchId: target.id });
  await setDownSince(target.id, askedAt);
  return true;
}

/** Probes it, and marks it as down if it is. A deployment's only switch is never found dead. */
export function isFoundDead(target: Switch, switches: Switch[]): Promise<boolean> {
  const probe =
    probes.get(target.id) ??
    probeForDeath(target, switches).finally(() => probes.delete(target.id));
  probes.set(target.id, probe);
  return probe;
}

/** For switches that something has failed to reach. Resolves once their states can be trusted. */
export async function probeSwitches(switchIds: string[]): Promise<void> {
  if (switchIds.length === 0) return;
  const switches = await listSwitches();
  const suspects = switches.filter(({ id, downSince }) => switchIds.includes(id) && !downSince);
  await Promise.all(suspects.map((suspect) => isFoundDead(suspect, switches)));
}
