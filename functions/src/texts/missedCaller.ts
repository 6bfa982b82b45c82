// ─── Texts: a line’s automatic text to a caller whom it missed ───────────────

import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { parsePhoneNumberFromString, type NumberType } from 'libphonenumber-js/max';

import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { textRecipientsOf } from '#domain/model/text';
import { Refusal } from '#domain/refusal';
import { outgoingText } from '#domain/texts/thread';
import { database, findRow, refTo, requireRow } from '../core/database';
import { lineOf } from './lines';
import { queueAttempt } from './sending';

interface MissedCall {
  companyId: string;
  businessE164: string;
  outsideE164: string;
}

/** A range that the metadata does not list yet has no type, and new ranges are mostly mobiles. */
const MOBILE_TYPES: NumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE', undefined];

/** Safe to repeat: a caller gets one in 24 hours, whichever of the company's numbers they rang. */
export async function textMissedCaller({
  companyId,
  businessE164,
  outsideE164,
}: MissedCall): Promise<void> {
  if (!MOBILE_TYPES.includes(parsePhoneNumberFromString(outsideE164)?.getType())) return;
  const number = await findRow(PHONE_NUMBERS, businessE164);
  const body = number?.missedCallText;
  if (!body) return;
  const company = await requireRow('company', COMPANIES, companyId);
  if (!(await lineOf(company, number))) return;

  const recipients = textRecipientsOf(companyId);
  const ends = { businessE164, outsideNumber: outsideE164 };
  const text = outgoingText({ ...ends, id: randomUUID(), body, sender: null }, Date.now());
  try {
    const firstTry = await database.runTransaction(async (transaction) => {
      const { autoTextedAt = 0 } = (await findRow(recipients, outsideE164, transaction)) ?? {};
      if (text.at - autoTextedAt < millisecondsInDay) return undefined;

      const queued = await queueAttempt(transaction, company, text, businessE164);
      transaction.set(refTo(recipients, outsideE164), { autoTextedAt: text.at }, { merge: true });
      return queued;
    });
    await firstTry?.();
  } catch (error) {
    // A caller who has sent STOP, or whom the policy bars, simply gets no text.
    if (!(error instanceof Refusal)) throw error;
  }
}
