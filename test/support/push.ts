// ─── Test support: a phone that receives pushes ──────────────────────────────

import { randomUUID } from 'node:crypto';

import type { RelayedPush } from '#dev/servers/push/start';
import { openJournal } from '#dev/stack/journal';
import { pushRegistrationsOf, type PushRegistration, type PushTokens } from '#domain/push';
import { registrationsOfUser } from '#domain/queries/push';
import { eventually } from './eventually';
import { STACK_FOLDER } from './folders';
import { findRows, refTo } from './server';

const journal = openJournal<RelayedPush>(STACK_FOLDER, 'push');

/** Registers a phone for this person, with no app open on it. */
export async function addPushDevice(person: { id: string }, tokens: Partial<PushTokens> = {}) {
  const registration: PushRegistration = {
    id: randomUUID(),
    userId: person.id,
    platform: 'android',
    token: randomUUID(),
    voipToken: null,
    refreshedAt: Date.now(),
    ...tokens,
  };
  await refTo(pushRegistrationsOf(person.id), registration.id).set(registration);

  const ownTokens = [registration.token, registration.voipToken];
  const received = () => journal.read().filter(({ token }) => ownTokens.includes(token));
  const alerts = () => received().flatMap(({ push }) => (push.kind === 'alert' ? push.alert : []));
  const wakeUps = () =>
    received().flatMap(({ push }) => (push.kind === 'wakeUp' ? push.wakeUp : []));

  return {
    registration,
    received,
    alerts,
    wakeUps,
    latestAlert: () => eventually(() => alerts().at(-1)),
    latestWakeUp: () => eventually(() => wakeUps().at(-1)),
  };
}

export async function registeredTokensOf(person: { id: string }) {
  return (await findRows(registrationsOfUser(person.id), 10)).map(({ token }) => token);
}

/** Waits until this person's open app can be pushed to, and gives its token. */
export const untilRegistered = (person: { id: string }) =>
  eventually(async () => (await registeredTokensOf(person))[0]);
