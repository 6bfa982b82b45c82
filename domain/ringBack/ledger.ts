// ─── Ringing back: one number’s calls, whatever order their news comes in ────

import type { CallRecord, Returned } from '../model/callRecord';
import type { Closing, Miss, RingBackLedger } from '../model/ringBack';
import { conversationIn, type RealConversation } from './conversation';
import { missIn } from './miss';

/** A number that rings all day must not grow its ledger without limit. */
const MOST_KEPT = 100;

export const EMPTY_LEDGER: RingBackLedger = {
  misses: [],
  conversations: [],
  machineCallIds: [],
  dismissals: [],
};

export function isConversation(closing: Closing): closing is RealConversation {
  return 'callId' in closing;
}

function replacing<Fact extends Miss | RealConversation>(
  facts: Fact[],
  callId: string,
  fact: Fact | undefined,
): Fact[] {
  return [...facts.filter((each) => each.callId !== callId), ...(fact ? [fact] : [])].sort(
    (a, b) => a.at - b.at || a.callId.localeCompare(b.callId),
  );
}

/** Everything is cut at one instant, so no miss outlives what closed it. */
function trimmed({
  misses,
  conversations,
  machineCallIds,
  dismissals,
}: RingBackLedger): RingBackLedger {
  const since = Math.max(misses.at(-MOST_KEPT)?.at ?? 0, conversations.at(-MOST_KEPT)?.at ?? 0);
  return {
    misses: misses.filter(({ at }) => at >= since),
    conversations: conversations.filter(({ at }) => at >= since),
    machineCallIds: machineCallIds.slice(-MOST_KEPT),
    dismissals: dismissals.filter(({ through }) => through >= since),
  };
}

/** A record replaces whatever its call said before, so a repeat changes nothing. */
export function withCall(ledger: RingBackLedger, record: CallRecord): RingBackLedger {
  return trimmed({
    ...ledger,
    misses: replacing(ledger.misses, record.id, missIn(record)),
    conversations: replacing(ledger.conversations, record.id, conversationIn(record)),
  });
}

/** The first conversation or dismissal that came after the miss. */
export function closingOf(ledger: RingBackLedger, miss: Miss): Closing | undefined {
  const closings: Closing[] = [
    ...ledger.conversations.filter(
      ({ at, callId }) =>
        at >= miss.at && callId !== miss.callId && !ledger.machineCallIds.includes(callId),
    ),
    ...ledger.dismissals.filter(({ through }) => through >= miss.at),
  ];
  return closings.sort((a, b) => a.at - b.at)[0];
}

export function returnOf(ledger: RingBackLedger, callId: string): Returned | null {
  const miss = ledger.misses.find((each) => each.callId === callId);
  const closing = miss && closingOf(ledger, miss);
  return closing && isConversation(closing) ? { by: closing.by, at: closing.at } : null;
}

export function withoutClosing(ledger: RingBackLedger, closing: Closing): RingBackLedger {
  return isConversation(closing)
    ? { ...ledger, machineCallIds: [...ledger.machineCallIds, closing.callId] }
    : { ...ledger, dismissals: ledger.dismissals.filter(({ at }) => at !== closing.at) };
}

/** The latest miss and those that share its fate. With no `closing`, the caller still waits. */
export function standingOf(ledger: RingBackLedger): { misses: Miss[]; closing?: Closing } {
  const latest = ledger.misses.at(-1);
  const closing = latest && closingOf(ledger, latest);
  return { closing, misses: ledger.misses.filter((miss) => closingOf(ledger, miss) === closing) };
}
