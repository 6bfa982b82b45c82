// ─── Texts: giving one attempt to the gateway, at most once ──────────────────

import { millisecondsInHour } from 'date-fns/constants';

import { textRecipientsOf, textsOf, type TextMessage } from '#domain/model/text';
import { STOPPED_NOTICE } from '#domain/texts/consent';
import { database, findRow, refTo } from '../core/database';
import { describeFailure, ServiceFailure } from '../core/failures';
import { logFailure } from '../core/log';
import type { JobKind } from '../jobs/jobKind';
import { submitSms } from '../sms/sendSms';
import { reportRequest } from './reports';
import { noteOutcome, type Outcome, type TextAttempt } from './textWrites';

type Handover = TextMessage['handover'];

/** After these the gateway certainly does not have the text, so another try cannot double it. */
const NOT_TAKEN: unknown[] = [
  503,
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
];

const UNCONFIRMED: Outcome = { status: 'unconfirmed', failure: 'It may have reached them.' };
const REFUSED: Outcome = { status: 'failed', failure: 'The text service refused it.' };
const UNREACHABLE: Outcome = { status: 'failed', failure: 'The text service couldn’t be reached.' };
const STOPPED: Outcome = { status: 'failed', failure: STOPPED_NOTICE };

/** Gives the text as it was before, unless this attempt is over. */
function moveHandover(
  { companyId, textId, attempt }: TextAttempt,
  from: Handover,
  to: Handover,
): Promise<TextMessage | undefined> {
  return database.runTransaction(async (transaction) => {
    const text = await findRow(textsOf(companyId), textId, transaction);
    if (text?.attempt !== attempt || text.handover === 'done') return undefined;
    if (text.handover === from) {
      transaction.update(refTo(textsOf(companyId), textId), { handover: to });
    }
    return text;
  });
}

/** Throws only where it is safe to try again. */
async function submit(text: TextMessage, ids: TextAttempt): Promise<Outcome> {
  const extras = { from: text.businessE164, ...reportRequest(ids) };
  try {
    return { status: await submitSms(text.outsideNumber, text.body, extras) };
  } catch (error) {
    const failure = new ServiceFailure('sms', error);
    const { code } = describeFailure(error);
    if (NOT_TAKEN.includes(code)) {
      await moveHandover(ids, 'begun', 'waiting');
      throw failure;
    }
    logFailure('A text was not accepted', failure, { textId: text.id });
    return typeof code === 'number' && code < 500 ? REFUSED : UNCONFIRMED;
  }
}

/** A handover that has begun already was cut short, and nobody knows how far it got. */
async function handOverOnce(
  ids: TextAttempt,
  outcomeOf: (text: TextMessage) => Promise<Outcome>,
): Promise<void> {
  const text = await moveHandover(ids, 'waiting', 'begun');
  if (!text) return;
  const outcome = text.handover === 'begun' ? UNCONFIRMED : await outcomeOf(text);
  if (outcome.status === 'queued') await moveHandover(ids, 'begun', 'done');
  else await noteOutcome(ids, outcome);
}

export const HAND_OVER_TEXT: JobKind<TextAttempt> = {
  name: 'handOverText',
  giveUpAfterMs: millisecondsInHour,
  run: (ids) =>
    handOverOnce(ids, async (text) => {
      const recipient = await findRow(textRecipientsOf(ids.companyId), text.outsideNumber);
      return recipient?.consent?.isStopped ? STOPPED : submit(text, ids);
    }),
  giveUp: (ids) => handOverOnce(ids, async () => UNREACHABLE),
};
