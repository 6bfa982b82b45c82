// ─── Fax: the numbers that a fax is sent from ────────────────────────────────

import { defaultCallerId } from '#domain/callerId';
import type { User } from '#domain/model/user';
import { directNumbers, sharedNumbers } from '#domain/queries/directory';
import { faxNumbersOf } from '#domain/queries/fax';
import { Refusal } from '#domain/refusal';
import { extensionIdOf } from '../core/caller';
import { findRows } from '../core/database';

export interface SenderNumbers {
  fax: string | undefined;
  phone: string | undefined;
  /** The caller ID: the user's own fax number if there is one, so that a reply reaches them. */
  shown: string;
}

const MOST_NUMBERS = 50;

export async function senderNumbersOf(user: User): Promise<SenderNumbers> {
  const { companyId } = user;
  const extensionId = extensionIdOf(user);
  const [[faxNumber], direct, shared] = await Promise.all([
    findRows(faxNumbersOf(companyId, extensionId), 1),
    findRows(directNumbers(companyId, extensionId), MOST_NUMBERS),
    findRows(sharedNumbers(companyId), MOST_NUMBERS),
  ]);

  const fax = faxNumber?.e164;
  const phone = defaultCallerId([...direct, ...shared], user.preferences.callerId)?.e164;
  const shown = fax ?? phone;
  if (!shown) {
    throw new Refusal('failed-precondition', 'Ask your admin for a business number to fax from.');
  }
  return { fax, phone, shown };
}
