// ─── Voicemail: the greeting that a person's callers hear ────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { extensionScope, isInScope } from '#domain/mediaKeys';
import { greetingsOf } from '#domain/model/audio';
import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { extensionIdOf } from '../core/caller';
import { database, refTo, requireRow } from '../core/database';

export async function requireOwnGreeting(
  greetingId: string,
  caller: User,
  transaction: Transaction,
): Promise<void> {
  const { companyId } = caller;
  const greeting = await requireRow('greeting', greetingsOf(companyId), greetingId, transaction);
  const ownScope = extensionScope(companyId, extensionIdOf(caller));
  if (greeting.ownerId !== caller.id || !isInScope(greeting.mediaKey, ownScope)) {
    throw new Refusal('permission-denied', 'Choose a greeting that you made for this extension.');
  }
}

export async function chooseGreeting(greetingId: string | null, caller: User): Promise<void> {
  const { companyId } = caller;
  const extension = await requireRow('extension', extensionsOf(companyId), extensionIdOf(caller));

  await database.runTransaction(async (transaction) => {
    if (greetingId) await requireOwnGreeting(greetingId, caller, transaction);
    transaction.update(refTo(voicemailBoxesOf(companyId), extension.voicemailBoxId), {
      greetingId,
    });
  });
}
