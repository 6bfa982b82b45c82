// ─── Voicemail: forwarding a message to a colleague ──────────────────────────

import { createHash } from 'node:crypto';

import type { InputOf } from '#domain/api/catalogue';
import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import { requireRow } from '../core/database';
import { requireReadable } from '../media/access';
import { getObject } from '../media/objectStore';
import { requireOwnVoicemail } from './boxes';
import { storeVoicemail } from './storeVoicemail';

/** The copy has audio of its own, in the other box's scope, so it outlives the original. */
export async function forwardVoicemail(
  { requestId, voicemailId, extensionId }: InputOf<'forwardVoicemail'>,
  caller: User,
): Promise<void> {
  const { companyId } = caller;
  const original = await requireOwnVoicemail(caller, voicemailId);
  const recipient = await requireRow('extension', extensionsOf(companyId), extensionId);
  await requireReadable(caller, original.mediaKey);

  await storeVoicemail({
    // Hashed, so that a caller cannot choose the id of someone else's message.
    id: createHash('sha256').update(`${caller.id}/${requestId}`).digest('hex'),
    companyId,
    boxId: recipient.voicemailBoxId,
    fromE164: original.fromE164,
    fromName: original.fromName,
    receivedAt: Date.now(),
    forwarded: {
      by: caller.displayName,
      leftAt: original.forwarded?.leftAt ?? original.receivedAt,
    },
    ...(original.transcript && { transcript: original.transcript }),
    wav: await getObject(original.mediaKey),
  });
}
