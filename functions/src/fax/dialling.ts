// ─── Fax: from the queue on to the line, once ────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { serviceCallId } from '#domain/callFlow/engine/services';
import { capInForce } from '#domain/destinationPolicy';
import { faxPagesKey } from '#domain/fax/keys';
import { isUnderWay } from '#domain/fax/outcome';
import { COMPANIES } from '#domain/model/company';
import { FAX_CALLS, faxesOf, type Fax, type FaxCall } from '#domain/model/fax';
import { faxesOnTheLine } from '#domain/queries/fax';
import { database, findRow, findRows, refTo, requireRow } from '../core/database';
import { logFailure } from '../core/log';
import { getObject } from '../media/objectStore';
import { switchControl } from '../switch/switchControl';

const RING_SECONDS = 50;

export function queueAttempt(transaction: Transaction, fax: Fax, ownE164: string): void {
  const { id, companyId, extensionId } = fax;
  const attemptId = randomUUID();
  transaction.set(refTo(faxesOf(companyId), id), {
    ...fax,
    status: 'queued',
    error: null,
    attemptId,
  });
  transaction.create(refTo(FAX_CALLS, attemptId), {
    id: attemptId,
    fax: { id, companyId, extensionId },
    direction: 'out',
    legId: serviceCallId('fax', attemptId),
    remoteE164: fax.remoteE164,
    ownE164,
    state: 'waiting',
    since: Date.now(),
    mostPages: fax.pages,
  });
}

function move(transaction: Transaction, { id, fax }: FaxCall, change: Partial<FaxCall>): void {
  const status = change.state === 'waiting' ? 'queued' : 'sending';
  transaction.update(refTo(FAX_CALLS, id), change);
  transaction.update(refTo(faxesOf(fax.companyId), fax.id), { status });
}

/** The switch fetches the pages only after the answer, too late to spare the recipient the call. */
async function areServicesUp({ fax }: FaxCall): Promise<boolean> {
  const checks = [getObject(faxPagesKey(fax, 'tiff')), switchControl.liveLegIds()];
  return (await Promise.allSettled(checks)).every(({ status }) => status === 'fulfilled');
}

/** False when another run has it, or when the user has as many faxes on the line as they may. */
async function claim(call: FaxCall): Promise<boolean> {
  const { companyId, extensionId } = call.fax;
  const company = await requireRow('company', COMPANIES, companyId);
  const most = capInForce(company, 'maxSimultaneousCalls');

  return database.runTransaction(async (transaction) => {
    if ((await findRow(FAX_CALLS, call.id, transaction))?.state !== 'waiting') return false;
    const onTheLine = await findRows(faxesOnTheLine(companyId, extensionId), most, transaction);
    if (onTheLine.length >= most) return false;

    move(transaction, call, { state: 'dialling' });
    return true;
  });
}

/** Does nothing once the call has been answered. */
export function returnToQueue(call: FaxCall): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const latest = await findRow(FAX_CALLS, call.id, transaction);
    if (latest?.state === 'dialling') move(transaction, call, { state: 'waiting' });
  });
}

/**
 * A try may be dialled more than once, but only the first call to be answered gets the pages.
 * `answeredAt` tells that call's repeated question from another call's.
 */
export function releasePages(call: FaxCall, answeredAt: number): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const { state, since } = await requireRow('fax', FAX_CALLS, call.id, transaction);
    if (state === 'live') return since === answeredAt;
    if (state !== 'dialling' && state !== 'waiting') return false;

    move(transaction, call, { state: 'live', since: answeredAt });
    return true;
  });
}

/**
 * For a store that went down while the call rang. False if it is up: the fault is then the
 * switch's own, and more tries would only pester the recipient.
 */
export async function requeueIfStoreIsDown(call: FaxCall): Promise<boolean> {
  if (await areServicesUp(call)) return false;

  return database.runTransaction(async (transaction) => {
    const fax = await findRow(faxesOf(call.fax.companyId), call.fax.id, transaction);
    if (fax?.attemptId !== call.id || !isUnderWay(fax)) return false;

    transaction.update(refTo(FAX_CALLS, call.id), { state: 'closed' });
    queueAttempt(transaction, fax, call.ownE164);
    return true;
  });
}

export async function ringRecipient(call: FaxCall): Promise<void> {
  try {
    await switchControl.originate({
      callId: call.legId,
      legId: call.legId,
      commandId: 'send',
      number: call.remoteE164,
      callerNumber: call.ownE164,
      seconds: RING_SECONDS,
    });
  } catch (error) {
    logFailure('Dialling a fax failed', error, { faxId: call.fax.id });
    await returnToQueue(call);
  }
}

/** Safe to repeat. A fax that cannot go yet stays queued, and the reconciler tries again. */
export async function dialFax(call: FaxCall): Promise<void> {
  if ((await areServicesUp(call)) && (await claim(call))) await ringRecipient(call);
}
