// ─── Service: a user's own voicemail greetings ───────────────────────────────

import { randomUUID } from 'expo-crypto';

import { greetingsOf, type Clip, type Greeting } from '#domain/model/audio';
import { useNetworkStore } from '../../stores/networkStore';
import { currentAccount } from '../../stores/sessionStore';
import { unreachable } from '../../utils/failure';
import { discardClip } from '../audio/clips';
import { putDocument, removeDocument } from '../data/documents';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

/** Offline, a write would neither succeed nor fail. */
function requireNetwork(): void {
  if (!useNetworkStore.getState().online) throw unreachable();
}

export function chooseGreeting(greetingId: string | null): Promise<void> {
  const input = { greetingId };
  return enqueue('operation', { name: 'chooseGreeting', input }, { lane: 'voicemail' });
}

/** A new greeting is the one that callers then hear. */
export async function addGreeting(named: Clip & Pick<Greeting, 'name'>): Promise<void> {
  requireNetwork();
  const { user, company } = currentAccount();
  const greeting: Greeting = { ...named, id: randomUUID(), ownerId: user.id, kind: 'voicemail' };
  await putDocument<Greeting>(greetingsOf(company.id), greeting);
  await chooseGreeting(greeting.id);
}

export async function deleteGreeting(greeting: Greeting, inUse: boolean): Promise<void> {
  requireNetwork();
  if (inUse) await perform('chooseGreeting', { greetingId: null });
  await removeDocument(greetingsOf(currentAccount().company.id), greeting.id);
  await discardClip(greeting);
}
