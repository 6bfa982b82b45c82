// ─── Call flow: a call that sends a fax ──────────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import { capInForce, USAGE } from '../../../destinationPolicy';
import { faxPagesKey } from '../../../fax/keys';
import { longestTransmissionMs } from '../../../fax/limits';
import { failedBecause, outcomeOf, PAGES_NOT_FETCHED } from '../../../fax/outcome';
import type { FaxAttempt } from '../../../fax/transmission';
import type { RingFailure } from '../../../model/callEvent';
import { extensionsOf } from '../../../model/extension';
import { faxesOf, type Fax } from '../../../model/fax';
import { originate } from '../../flow/commands';
import { named, recordEvent } from '../../flow/events';
import { companyOf, findOwn, type Behaviour, type Flow } from '../../flow/flow';
import { addLeg, CAUSES, hangUp } from '../../flow/legs';
import { outsider } from '../../ringing/outside';

const RING_SECONDS = 50;
const LONGEST_DIALLING_MS = millisecondsInMinute;

const LOST = failedBecause('The call was lost, so there is no telling whether the pages arrived.');

/** Undefined once the fax has been cancelled, or has passed to another try. */
async function faxWhile(
  flow: Flow,
  status: Fax['status'],
  attempt: FaxAttempt,
): Promise<Fax | undefined> {
  const fax = await findOwn(flow, faxesOf, attempt.fax.id);
  return fax?.attemptId === attempt.id && fax.status === status ? fax : undefined;
}

/** Written with the call, so that a cancellation comes wholly before this change or after it. */
function markSending({ writes }: Flow, { companyId, id }: Fax): void {
  writes.push({ collection: faxesOf(companyId), id, row: { status: 'sending' } });
}

/** An extension's faxes are capped as its calls are, but counted apart from them. */
async function takeFaxLine(flow: Flow, extensionId: string): Promise<boolean> {
  const { call, setup, usage } = flow;
  const payerId = `fax-${extensionId}`;
  const [company, used] = await Promise.all([companyOf(flow), setup.find(USAGE, payerId)]);
  const openCallIds = [...(used?.openCallIds ?? []), call.id];
  if (openCallIds.length > capInForce(company, 'maxSimultaneousCalls')) return false;

  usage.set(payerId, { date: '', uses: 0, openCallIds });
  call.payerIds.push(payerId);
  return true;
}

/** Begins the attempt's call. It has to wait while the sender's other faxes fill their lines. */
export async function dialFax(flow: Flow, attempt: FaxAttempt): Promise<{ mustWait: boolean }> {
  const { call } = flow;
  call.companyId = attempt.fax.companyId;
  const [fax, sender] = await Promise.all([
    faxWhile(flow, 'queued', attempt),
    findOwn(flow, extensionsOf, attempt.fax.extensionId),
  ]);
  if (!fax || !sender) return { mustWait: false };
  if (!(await takeFaxLine(flow, sender.id))) return { mustWait: true };

  const to = { number: fax.remoteE164, name: null };
  const activity = { kind: 'sendingFax', attempt, pages: fax.pages } as const;
  const leg = addLeg(flow, { id: call.id, role: 'callee', ...outsider(to), activity });
  call.calledNumber = attempt.ownE164;
  call.lastSeenAt = flow.at;
  recordEvent(flow, { type: 'placed', by: named(sender), to });
  recordEvent(flow, { type: 'serviceReached', route: 'fax' });

  markSending(flow, fax);
  // Its real step is decided on the answer, since the fax may be cancelled while it rings.
  originate(flow, [leg, { do: 'wait', seconds: 0 }], {
    number: to.number,
    callerNumber: attempt.ownE164,
    seconds: RING_SECONDS,
  });
  return { mustWait: false };
}

function ringFailureOf(cause: number): RingFailure {
  if (cause === CAUSES.busy) return 'busy';
  return cause === CAUSES.unknownNumber || cause > CAUSES.refused ? 'unreachable' : 'noAnswer';
}

export const sendingFax: Behaviour<'sendingFax'> = {
  finished: () => hangUp(),

  async commanded(flow, leg, { attempt }) {
    const fax = await faxWhile(flow, 'sending', attempt);
    if (!fax) return hangUp();

    leg.connectedAt = flow.at;
    markSending(flow, fax);
    const url = await flow.setup.urlOf(faxPagesKey(fax, 'tiff'), fax.companyId);
    return { do: 'sendFax', url, stationId: attempt.ownE164 };
  },

  takeResult(flow, leg, { attempt, pages }, ending) {
    if (leg.connectedAt === null) {
      recordEvent(flow, { type: 'ringFailed', reason: ringFailureOf(ending.cause) });
    }
    if (ending.faxPages > 0) recordEvent(flow, { type: 'faxed', pages: ending.faxPages });
    const mayBeOutage = ending.faxError === PAGES_NOT_FETCHED;
    flow.effects.push({
      kind: 'finishFax',
      attempt,
      outcome: outcomeOf(ending, pages),
      mayBeOutage,
    });
  },

  lost(flow, leg, { attempt }) {
    if (leg.connectedAt !== null) {
      flow.effects.push({ kind: 'finishFax', attempt, outcome: LOST, isGuess: true });
      return;
    }
    // This call can no longer get the pages, so another may be made and its result is of no use.
    leg.activity = { kind: 'leaving' };
    recordEvent(flow, { type: 'ringFailed', reason: 'unreachable' });
    flow.effects.push({ kind: 'requeueFax', attempt });
  },

  deadline: ({ startedAt, connectedAt }, { pages }) =>
    connectedAt === null
      ? startedAt + LONGEST_DIALLING_MS
      : connectedAt + longestTransmissionMs(pages),
};
