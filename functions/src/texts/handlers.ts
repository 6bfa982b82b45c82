// ─── Texts: operations ───────────────────────────────────────────────────────

import type { textsOperations } from '#domain/api/texts';
import { textThreadsOf, threadIdOf } from '#domain/model/text';
import { database, findRow, refTo } from '../core/database';
import type { Handlers } from '../core/handlers';
import { requireOwnLine } from './lines';
import { retryText, sendText } from './sending';

export const textsHandlers: Handlers<typeof textsOperations> = {
  sendText,
  retryText: ({ textId, attempt }, user) => retryText(textId, attempt, user),

  async markTextsRead({ readCount: seen, ...ends }, user) {
    await requireOwnLine(user, ends.businessE164);
    const threads = textThreadsOf(user.companyId);
    await database.runTransaction(async (transaction) => {
      const thread = await findRow(threads, threadIdOf(ends), transaction);
      if (!thread || seen <= thread.readCount) return;
      const readCount = Math.min(seen, thread.receivedCount);
      const isUnread = readCount < thread.receivedCount;
      transaction.update(refTo(threads, thread.id), { readCount, isUnread });
    });
  },
};
