// ─── Switch: finding that it is down, dead or back ───────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { SWITCHES, type Switch, type SwitchAddresses } from '#domain/model/switch';
import { Refusal } from '#domain/refusal';
import { database, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { ari } from './ari';
import { listSwitches } from './directory';
import { contactOf } from './link';
import { answersOptions } from './sipPeers';
import { changeSwitch } from './stateChanges';

/** A switch that answers any of these pings before the probe's end is alive. */
const PINGS_AT_MS = [0, 1500, 3000];
const PROBE_MS = 4000;
/** How long other switches try to reach one that is down, before its calls are given up. */
const SIP_PROBE_MS = 6000;
const MAX_SIP_PROBERS = 3;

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

function anyIsTrue(tries: Promise<boolean>[]): Promise<boolean> {
  const successes = tries.map(async (each) => (await each) || Promise.reject());
  return Promise.any(successes).catch(() => false);
}

/** Null puts it back in service. Nothing is written for a switch that has been removed. */
export function setDownSince(switchId: string, downSince: number | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = (await listSwitches(transaction)).find(({ id }) => id === switchId);
    const isNews = state && Boolean(state.downSince) !== Boolean(downSince);
    if (isNews) changeSwitch(transaction, state, { downSince });
  });
}

async function probeControlPort(target: Switch, switches: Switch[]): Promise<boolean> {
  const askedAt = Date.now();
  const others = switches.filter(({ id }) => id !== target.id);
  if (others.length === 0 || (await answers(target))) return false;
  // When no switch answers, the fault is more likely in the server's own network.
  if (!(await anyIsTrue(others.map(answers)))) return false;

  logFailure('A switch is down', { code: 'SWITCH_DOWN' }, { switchId: target.id });
  await setDownSince(target.id, askedAt);
  return true;
}

/** Probes it, and marks it as down if it is. A deployment's only switch is never marked. */
export function isFoundDown(target: Switch, switches: Switch[]): Promise<boolean> {
  const probe =
    probes.get(target.id) ??
    probeControlPort(target, switches).finally(() => probes.delete(target.id));
  probes.set(target.id, probe);
  return probe;
}

/** For switches that something has failed to reach. Resolves once their states can be trusted. */
export async function probeSwitches(switchIds: string[]): Promise<void> {
  if (switchIds.length === 0) return;
  const switches = await listSwitches();
  const suspects = switches.filter(({ id, downSince }) => switchIds.includes(id) && !downSince);
  await Promise.all(suspects.map((suspect) => isFoundDown(suspect, switches)));
}

function setLastHeardAt(switchId: string, lastHeardAt: number | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { exists, ref } = await transaction.get(refTo(SWITCHES, switchId));
    if (exists) transaction.update(ref, { lastHeardAt });
  });
}

/**
 * For a switch that is down. Calls in progress need no control port, so it is dead only if that
 * stays silent, and other switches try it by SIP and get no answer either.
 */
export async function isFoundDead(target: Switch, switches: Switch[]): Promise<boolean> {
  const sipProbes = switches
    .filter(({ id, downSince }) => id !== target.id && !downSince)
    .slice(0, MAX_SIP_PROBERS)
    .map(({ controlUrl }) => answersOptions(controlUrl, contactOf(target), {}, SIP_PROBE_MS));
  const lastPings = delay(SIP_PROBE_MS - PROBE_MS).then(() => answers(target));

  const isHeard = await anyIsTrue([...sipProbes, lastPings]);
  await setLastHeardAt(target.id, isHeard ? Date.now() : null);
  const outcomes = await Promise.allSettled(sipProbes);
  return !isHeard && outcomes.some(({ status }) => status === 'fulfilled');
}
