// ─── Texts: storing a text together with its thread ──────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import {
  textsOf,
  textThreadsOf,
  threadIdOf,
  type TextMessage,
  type TextStatus,
} from '#domain/model/text';
import { isProgress, threadAfter } from '#domain/texts/thread';
import { redoOnConflict } from '../core/conflicts';
import { database, findRow, refTo } from '../core/database';

export interface TextAttempt {
  companyId: string;
  textId: string;
  attempt: number;
}

export interface Outcome {
  status: TextStatus;
  failure?: string;
}

/** It reads before it writes, so it must make the transaction's first write. */
export async function addText(
  transaction: Transaction,
  companyId: string,
  text: TextMessage,
): Promise<void> {
  const threads = textThreadsOf(companyId);
  const thread = threadAfter(text, await findRow(threads, threadIdOf(text), transaction));
  transaction.create(refTo(textsOf(companyId), text.id), text);
  transaction.set(refTo(threads, thread.id), thread);
}

/** It reads before it writes, so it must make the transaction's first write. */
export async function replaceText(
  transaction: Transaction,
  companyId: string,
  text: TextMessage,
): Promise<void> {
  const threads = textThreadsOf(companyId);
  const thread = await findRow(threads, threadIdOf(text), transaction);
  transaction.set(refTo(textsOf(companyId), text.id), text);
  if (thread?.last.id === text.id) transaction.update(refTo(threads, thread.id), { last: text });
}

/** The gateway's reply and its first report come together, and with locks would block each other. */
export function noteOutcome(
  { companyId, textId, attempt }: TextAttempt,
  { status, failure }: Outcome,
): Promise<void> {
  return redoOnConflict(async () => {
    const stored = await refTo(textsOf(companyId), textId).get();
    const text = stored.data();
    if (!text || !isProgress(text, status, attempt)) return;
    const thread = await refTo(textThreadsOf(companyId), threadIdOf(text)).get();

    const changes = { status, failure: failure ?? null, handover: 'done' } as const;
    const batch = database
      .batch()
      .update(stored.ref, changes, { lastUpdateTime: stored.updateTime });
    if (thread.data()?.last.id === textId) {
      const last = { ...text, ...changes };
      batch.update(thread.ref, { last }, { lastUpdateTime: thread.updateTime });
    }
    await batch.commit();
  });
}
