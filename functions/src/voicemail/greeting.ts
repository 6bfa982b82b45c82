// ─── Voicemail: the greeting that a person's callers hear ────────────────────

import { extensionScope, isInScope } from '#domain/mediaKeys';
import { greetingsOf } from '#domain/model/audio';
import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { extensionIdOf } from '../core/caller';
import { database, refTo, requireRow } from '../core/database';

export async function chooseGreeting(greetingId: string | null, caller: User): Promise<void> {
  const { companyId } = caller;
  const extension = await requireRow('extension', extensionsOf(companyId), extensionIdOf(caller));
  const ownScope = extensionScope(companyId, extension.id);

  await database.runTransaction(async (transaction) => {
    if (greetingId) {
      const greeting = await requireRow(
        'greeting',
        greetingsOf(companyId),
        greetingId,
        transaction,
      );
      if (greeting.ownerId !== caller.id || !isInScope(greeting.mediaKey, ownScope)) {
        throw new Refusal(
          'permission-denied',
          'Choose a greeting that you made for this extension.',
        );
      }
    }
    transaction.update(refTo(voicemailBoxesOf(companyId), extension.voicemailBoxId), {
      greetingId,
    });
  });
}
