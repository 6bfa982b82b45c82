// ─── Texts: accepting one to be sent, or sent again ──────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { USAGE, usageAfter } from '#domain/destinationPolicy';
import type { Company } from '#domain/model/company';
import { textRecipientsOf, textsOf, type TextMessage } from '#domain/model/text';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { STOPPED_NOTICE } from '#domain/texts/consent';
import { mayRetry, outgoingText, UNTRIED, type NewText } from '#domain/texts/thread';
import { database, findRow, refTo, requireRow } from '../core/database';
import { addJob, type FirstTry } from '../jobs/addJob';
import { HAND_OVER_TEXT } from './handOver';
import { requireOwnLine } from './lines';
import { addText, replaceText } from './textWrites';

/** Refuses after STOP or against the destination policy. Otherwise the payer is charged one use. */
export async function queueAttempt(
  transaction: Transaction,
  company: Company,
  text: TextMessage,
  payerId: string,
): Promise<FirstTry> {
  const { id: textId, attempt, outsideNumber: e164 } = text;
  const recipient = await findRow(textRecipientsOf(company.id), e164, transaction);
  if (recipient?.consent?.isStopped) throw new Refusal('failed-precondition', STOPPED_NOTICE);

  const use = { payerId, e164, at: Date.now() };
  const usages = await usageAfter(company, use, (id) => findRow(USAGE, id, transaction));
  await (attempt === 1 ? addText : replaceText)(transaction, company.id, text);
  for (const [id, usage] of usages) transaction.set(refTo(USAGE, id), usage);
  return addJob(transaction, HAND_OVER_TEXT, { companyId: company.id, textId, attempt });
}

export async function sendText(input: Omit<NewText, 'sender'>, user: User): Promise<void> {
  const company = await requireOwnLine(user, input.businessE164);
  const sender = { id: user.id, name: user.displayName };

  const firstTry = await database.runTransaction(async (transaction) => {
    if (await findRow(textsOf(company.id), input.id, transaction)) return undefined;
    const text = outgoingText({ ...input, sender }, Date.now());
    return queueAttempt(transaction, company, text, user.id);
  });
  await firstTry?.();
}

export async function retryText(textId: string, failedAttempt: number, user: User): Promise<void> {
  const texts = textsOf(user.companyId);
  const { businessE164 } = await requireRow('text', texts, textId);
  const company = await requireOwnLine(user, businessE164);

  const firstTry = await database.runTransaction(async (transaction) => {
    const text = await requireRow('text', texts, textId, transaction);
    if (text.attempt !== failedAttempt || !mayRetry(text)) return undefined;
    const again = { ...text, ...UNTRIED, attempt: failedAttempt + 1 };
    return queueAttempt(transaction, company, again, user.id);
  });
  await firstTry?.();
}
