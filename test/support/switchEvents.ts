// ─── Test support: posting events to the server as the switch does ───────────

import { randomUUID } from 'node:crypto';

import { functionUrl } from '#dev/addresses';
import { SECRET_HEADER } from '#domain/switchContract/events';
import type { DialIntent } from '#domain/switchContract/sipHeaders';
import type { SwitchReply } from '#domain/switchContract/steps';
import { performAs } from './api';
import type { Employee } from './company';
import { settings } from './server';

type Fields = Record<string, string | number>;

/** Ahead of the server's, so that a reconciler run by another test leaves these calls alone. */
export const switchClock = () => Date.now() + 5 * 60_000;

export function postEvent(fields: Fields, secret = settings().SWITCH_SECRET) {
  const entries = Object.entries({ at: switchClock(), ...fields });
  return fetch(functionUrl('switchEvents'), {
    method: 'POST',
    headers: { connection: 'close', ...(secret && { [SECRET_HEADER]: secret }) },
    body: new URLSearchParams(entries.map(([name, value]) => [name, String(value)])),
  });
}

/** Gives the reply once its follow-up, if it asks for one, is over too. */
export async function sendEvent(fields: Fields): Promise<SwitchReply> {
  const response = await postEvent(fields);
  if (!response.ok) throw new Error(`The event was refused with status ${response.status}`);
  const { followUp, ...reply } = await response.json();
  if (followUp) await sendEvent({ followUp });
  return reply;
}

export function newLegIds() {
  const id = randomUUID();
  return { callId: id, legId: id };
}

/** Starts a leg that no switch has. Its later events are its own unless they name a `legId`. */
export async function startLeg(start: Fields) {
  const ids = newLegIds();
  const send = (fields: Fields) => sendEvent({ ...ids, ...fields });
  const step = await send({ type: 'start', seq: 1, ...start });
  return { ...ids, step, send, end: () => send({ type: 'ended' }) };
}

export const appAccountOf = async (employee: Employee, deviceId = 'phone') =>
  (await performAs(employee, 'openLine', { deviceId })).account;

export const dialFrom = (account: string, to: string, intent: DialIntent = {}) =>
  startLeg({ account, to, intent: String(new URLSearchParams(intent)) });
