// ─── Texts: storing one that has arrived, and alerting its line ──────────────

import { COMPANIES, type Company } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '#domain/model/phoneNumber';
import { textRecipientsOf, textsOf, type TextMessage } from '#domain/model/text';
import { displayNumber } from '#domain/phoneDisplay';
import type { Audience } from '#domain/push';
import { internationalAddress, senderAddress } from '#domain/texts/addresses';
import { consentIn } from '#domain/texts/consent';
import { incomingText, takesReplies } from '#domain/texts/thread';
import { database, findRow, refTo, requireRow, rowsWithIds } from '../core/database';
import { logFailure } from '../core/log';
import { customerNameOf } from '../customers/names';
import { addJob } from '../jobs/addJob';
import { ALERT } from '../push/alertJob';
import { lineOf } from './lines';
import { addText } from './textWrites';

export interface Arrival {
  /** The gateway's, which stays the same when it tries again. */
  id: string;
  from: string;
  to: string;
  body: string;
  sentAt: number;
}

const ALERT_LENGTH = 200;

async function audienceFor(
  company: Company,
  number: PhoneNumber,
  text: TextMessage,
): Promise<Audience> {
  const { outsideNumber, businessE164, body } = text;
  const line = await lineOf(company, number);
  const [extensions, name] = await Promise.all([
    rowsWithIds(extensionsOf(company.id), line?.memberExtensionIds ?? []),
    customerNameOf(company.id, outsideNumber),
  ]);
  const shown = takesReplies(outsideNumber)
    ? displayNumber(outsideNumber, company.country)
    : outsideNumber;
  return {
    userIds: extensions.flatMap(({ userId }) => userId ?? []),
    kind: 'text',
    alert: {
      title: `Text from ${name ?? shown}`,
      body: [...body].slice(0, ALERT_LENGTH).join(''),
      target: { opens: 'texts', number: outsideNumber, from: businessE164 },
    },
  };
}

/** A text is kept even while nobody can read it, as when its number leads nowhere yet. */
export async function receiveText({ id, from, to, body, sentAt }: Arrival): Promise<void> {
  const businessE164 = internationalAddress(to);
  const number = businessE164 && (await findRow(PHONE_NUMBERS, businessE164));
  if (!number || !number.companyId) {
    return logFailure('A text came for no company’s number', { code: 'UNKNOWN_NUMBER' }, { id });
  }
  const company = await requireRow('company', COMPANIES, number.companyId);
  const outsideNumber = senderAddress(from, company.country);
  const text = incomingText({ id, businessE164, outsideNumber, body }, Date.now());
  const audience = await audienceFor(company, number, text);
  const recipients = textRecipientsOf(company.id);
  const wish = consentIn(body);

  const firstTry = await database.runTransaction(async (transaction) => {
    if (await findRow(textsOf(company.id), id, transaction)) return undefined;
    const recipient = await findRow(recipients, outsideNumber, transaction);
    await addText(transaction, company.id, text);

    // A START that was held up must not undo the STOP that followed it.
    if (wish && sentAt >= (recipient?.consent?.at ?? 0)) {
      const consent = { isStopped: wish === 'stop', at: sentAt };
      transaction.set(refTo(recipients, outsideNumber), { consent }, { merge: true });
    }
    return addJob(transaction, ALERT, { audiences: [audience] });
  });
  await firstTry?.();
}
