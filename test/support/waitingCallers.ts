// ─── Test support: callers in a queue’s line, with no calls behind them ──────

import { randomUUID } from 'node:crypto';

import type { Queue } from '#domain/model/callHandling';
import { queueTicketsOf } from '#domain/model/queueState';
import { putRows } from './bulkRows';

export const putWaitingCallers = ({ id: queueId, companyId }: Queue, names: string[]) =>
  putRows(
    queueTicketsOf(companyId),
    names.map((callerName, place) => ({
      id: randomUUID(),
      companyId,
      callId: randomUUID(),
      queueId,
      waitingSince: Date.now() + place,
      callerNumber: `+4477009007${10 + place}`,
      callerName,
      ringEndsAt: null,
      lastAgentId: null,
    })),
  );
