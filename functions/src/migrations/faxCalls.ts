// ─── Migration: the first release’s fax calls become ordinary calls ──────────

import { recordEvent } from '#domain/callFlow/flow/events';
import type { Flow } from '#domain/callFlow/flow/flow';
import { addLeg } from '#domain/callFlow/flow/legs';
import { outsider } from '#domain/callFlow/ringing/outside';
import type { Collection } from '#domain/collection';
import { callIdOfAttempt, type FaxAttempt } from '#domain/fax/transmission';
import { faxesOf, type FaxIdentity } from '#domain/model/fax';
import { changeCall } from '../calls/changeCall';
import { findRow, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { requeueAttempt } from '../fax/dialling';

interface FaxCall {
  id: string;
  fax: FaxIdentity;
  direction: 'in' | 'out';
  legId: string;
  remoteE164: string;
  ownE164: string;
  state: 'waiting' | 'dialling' | 'live' | 'missing' | 'closed';
  since: number;
  mostPages: number;
}

const FAX_CALLS: Collection<FaxCall> = { path: 'faxCalls' };

function attemptOf({ id, fax, ownE164, since }: FaxCall): FaxAttempt {
  return { id, fax, ownE164, queuedAt: since };
}

function adopt(flow: Flow, row: FaxCall): void {
  const { call } = flow;
  const { fax, since } = row;
  if (call.legs.length > 0) return;

  call.companyId = fax.companyId;
  call.calledNumber = row.ownE164;
  recordEvent(flow, { type: 'serviceReached', route: 'fax', at: since });
  addLeg(flow, {
    id: row.legId,
    role: 'caller',
    ...outsider({ number: row.remoteE164, name: null }),
    startedAt: since,
    connectedAt: since,
    activity:
      row.direction === 'in'
        ? { kind: 'receivingFax', extensionId: fax.extensionId }
        : { kind: 'sendingFax', attempt: attemptOf(row), pages: row.mostPages },
  });
}

/** The switch may hold the pages of an incoming call that was closed without them. */
async function mayYetReport({ direction, state, fax }: FaxCall): Promise<boolean> {
  if (direction === 'out') return state !== 'closed';
  return !(await findRow(faxesOf(fax.companyId), fax.id));
}

async function carryOver(row: FaxCall): Promise<void> {
  if (row.state === 'waiting' || row.state === 'dialling') {
    await requeueAttempt(attemptOf(row));
  } else if (await mayYetReport(row)) {
    await changeCall(callIdOfAttempt(row.id), (flow) => adopt(flow, row));
  }
}

export async function carryOverFaxCalls(): Promise<void> {
  for await (const page of pagesOf({ from: FAX_CALLS })) {
    await Promise.all(
      page.map(async (document) => {
        await carryOver(rowOf<FaxCall>(document));
        await document.ref.delete();
      }),
    );
  }
}
