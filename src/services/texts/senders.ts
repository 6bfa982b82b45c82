// ─── Texts: what a queued operation changes ──────────────────────────────────

import { textsOf, textThreadsOf, threadIdOf } from '#domain/model/text';
import { outgoingText, threadAfter, UNTRIED } from '#domain/texts/thread';
import { createRow, patchRow } from '../data/rowChanges';
import type { OperationChanges } from '../sendQueue/operationChanges';

export const textOperationChanges: OperationChanges = {
  sendText(input, { account: { company, user }, queuedAt }) {
    const sender = { id: user.id, name: user.displayName };
    const text = outgoingText({ ...input, sender }, queuedAt);
    const threads = textThreadsOf(company.id);
    return [
      createRow(textsOf(company.id), text),
      createRow(threads, threadAfter(text)),
      patchRow(threads, threadIdOf(text), { last: text, activeAt: queuedAt }),
    ];
  },

  retryText: ({ textId, attempt }, { account }) => [
    patchRow(textsOf(account.company.id), textId, UNTRIED, {
      onlyIf: [['attempt', '==', attempt]],
    }),
  ],

  markTextsRead: ({ readCount, ...ends }, { account }) => [
    patchRow(
      textThreadsOf(account.company.id),
      threadIdOf(ends),
      { readCount, isUnread: false },
      { onlyIf: [['receivedCount', '==', readCount]] },
    ),
  ],
};
