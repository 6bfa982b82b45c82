// ─── Ringing back: opening or closing an entry after a call ──────────────────

import { callRecordsOf } from '#domain/model/callRecord';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { usersWithMobile } from '#domain/queries/calls';
import { conversationIn, missedAtOf, outsideNumberOf } from '#domain/ringBack/conversation';
import { withCall } from '#domain/ringBack/ledger';
import { findRow, findRows } from '../core/database';
import { recordContact } from '../history/lastContacts';
import { textMissedCaller } from '../texts/missedCaller';
import { reviseRingBack } from './revise';

/** Employees ring in from their own mobiles, which their colleagues are not to be shown. */
async function isCompanysOwn(companyId: string, e164: string): Promise<boolean> {
  const [number, employees] = await Promise.all([
    findRow(PHONE_NUMBERS, e164),
    findRows(usersWithMobile(companyId, e164), 1),
  ]);
  return number?.companyId === companyId || employees.length > 0;
}

/** It goes by the call's record as it is now, so it is safe to repeat, and in any order. */
export async function followCall(companyId: string, callId: string): Promise<void> {
  const record = await findRow(callRecordsOf(companyId), callId);
  const e164 = record && outsideNumberOf(record);
  if (!e164 || (missedAtOf(record) && (await isCompanysOwn(companyId, e164)))) return;

  const conversation = conversationIn(record);
  if (conversation) await recordContact(companyId, { ...conversation, number: e164 });

  const entry = await reviseRingBack(companyId, e164, async ({ ledger }, transaction) => {
    // Read again under the lock, or a slow try could undo what later news has said.
    const latest = await findRow(callRecordsOf(companyId), callId, transaction);
    return latest ? { ledger: withCall(ledger, latest), rewrittenCallId: callId } : {};
  });

  const { businessE164 } = record;
  if (entry?.isOpen && missedAtOf(record) && businessE164) {
    await textMissedCaller({ companyId, businessE164, outsideE164: e164 });
  }
}
