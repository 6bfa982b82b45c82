// ─── Service: a user's own voicemail greetings ───────────────────────────────

import { greetingsOf, type Clip, type Greeting } from '#domain/model/audio';
import { isConnected, useNetworkStore } from '../../stores/networkStore';
import { currentAccount } from '../../stores/sessionStore';
import { unreachable } from '../../utils/failure';
import { discardClip } from '../audio/clips';
import { addDocument, removeDocument } from '../data/documents';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

/** Offline, a write would neither succeed nor fail. */
function requireNetwork(): void {
  if (!isConnected(useNetworkStore.getState())) throw unreachable();
}

export function chooseGreeting(greetingId: string | null): Promise<void> {
  const input = { greetingId };
  return enqueue('operation', { name: 'chooseGreeting', input }, { lane: 'voicemail' });
}

type NamedClip = Clip & Pick<Greeting, 'name'>;

/** Gives its id. */
export async function storeGreeting(named: NamedClip): Promise<string> {
  requireNetwork();
  const { user, company } = currentAccount();
  const greeting = { ...named, ownerId: user.id, kind: 'voicemail' as const };
  return addDocument(greetingsOf(company.id), greeting);
}

/** A new greeting is the one that callers then hear. */
export async function addGreeting(named: NamedClip): Promise<void> {
  await chooseGreeting(await storeGreeting(named));
}

export async function deleteGreeting(greeting: Greeting, inUse: boolean): Promise<void> {
  requireNetwork();
  if (inUse) await perform('chooseGreeting', { greetingId: null });
  await removeDocument(greetingsOf(currentAccount().company.id), greeting.id);
  await discardClip(greeting);
}
