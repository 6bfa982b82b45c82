// ─── Seed: texts on a direct line and on the Sales number ────────────────────

import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import {
  textRecipientsOf,
  textsOf,
  textThreadsOf,
  type TextMessage,
  type TextThread,
  type ThreadEnds,
} from '#domain/model/text';
import type { User } from '#domain/model/user';
import { incomingText, outgoingText, threadAfter } from '#domain/texts/thread';
import { refTo } from '#functions/src/core/database';
import { refreshTextLines } from '#functions/src/texts/lines';
import { COMPANY_NUMBERS } from '../../testNumbers';
import type { Sample } from '../company';

type Line = [minutesAgo: number, author: User | 'customer' | 'automatic', body: string];

const MISSED_CALL_TEXT =
  'Sorry we missed your call to Harbour Lane Interiors. We will ring you back, or you can text us here.';
const OPTED_OUT = '+447700900874';

function textOf(ends: ThreadEnds, [minutesAgo, author, body]: Line): TextMessage {
  const at = Date.now() - minutesAgo * millisecondsInMinute;
  const text = { ...ends, id: randomUUID(), body };
  if (author === 'customer') return incomingText(text, at);
  const sender = author === 'automatic' ? null : { id: author.id, name: author.displayName };
  return { ...outgoingText({ ...text, sender }, at), status: 'delivered', handover: 'done' };
}

/** What the company has answered counts as read. */
export async function putThread(companyId: string, ends: ThreadEnds, lines: Line[]): Promise<void> {
  let thread: TextThread | undefined;
  for (const text of lines.map((line) => textOf(ends, line))) {
    await refTo(textsOf(companyId), text.id).set(text);
    thread = threadAfter(text, thread);
    if (text.sender) thread = { ...thread, readCount: thread.receivedCount, isUnread: false };
  }
  if (thread) await refTo(textThreadsOf(companyId), thread.id).set(thread);
}

export async function seed({ company: { id }, people: { amara, tom } }: Sample): Promise<void> {
  const sales = COMPANY_NUMBERS.sales.e164;
  await refTo(COMPANIES, id).update({ texting: true });
  await refTo(PHONE_NUMBERS, sales).update({ missedCallText: MISSED_CALL_TEXT });
  await refreshTextLines(id);

  await putThread(id, { businessE164: amara.directNumber, outsideNumber: '+447700900318' }, [
    [1560, amara.user, 'Hello Eleanor, the linen samples are in. Shall I bring them on Thursday?'],
    [1535, 'customer', 'Yes please. Any time before noon.'],
    [1530, amara.user, 'Lovely, see you at 10.'],
    [24, 'customer', 'Could you bring the sage green as well? 🌿'],
  ]);
  await putThread(id, { businessE164: sales, outsideNumber: '+447700900461' }, [
    [190, 'automatic', MISSED_CALL_TEXT],
    [184, 'customer', 'Just chasing the kitchen quote. No rush.'],
    [150, tom.user, 'Sorry for the wait, Daniel. It will be with you by five today.'],
  ]);
  await putThread(id, { businessE164: sales, outsideNumber: OPTED_OUT }, [
    [4400, 'automatic', MISSED_CALL_TEXT],
    [4390, 'customer', 'STOP'],
  ]);
  const consent = { isStopped: true, at: Date.now() - millisecondsInMinute };
  await refTo(textRecipientsOf(id), OPTED_OUT).set({ id: OPTED_OUT, consent });
}
