// ─── Test support: a phone that receives pushes ──────────────────────────────

import { randomUUID } from 'node:crypto';

import type { RelayedPush } from '../../dev/servers/push/start';
import { openJournal } from '../../dev/stack/journal';
import { pushRegistrationsOf, type PushRegistration, type PushTokens } from '../../domain/push';
import { eventually } from './eventually';
import { STACK_FOLDER } from './folders';
import { refTo } from './server';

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
