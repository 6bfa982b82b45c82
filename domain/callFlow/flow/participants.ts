// ─── Call flow: each extension's part in a call ──────────────────────────────

import type { Extension } from '../../model/extension';
import type { Call, Leg, Participant, Party } from '../state/call';
import { findParticipant } from '../state/selectors';
import type { Flow } from './flow';

export function partyOf({ number, name }: Extension): Party {
  return { number, name };
}

/** An extension has one participant however often the call returns to it, and so one log row. */
export function ensureParticipant(
  { call, at }: Flow,
  extension: Extension,
  details: Pick<Participant, 'direction' | 'remote'> & Partial<Participant>,
): Participant {
  const existing = findParticipant(call, extension.id);
  if (existing) return existing;

  const participant: Participant = {
    extensionId: extension.id,
    userId: extension.userId,
    dialId: null,
    callerIdUsed: null,
    startedAt: at,
    others: [],
    notice: null,
    rungDevice: null,
    held: false,
    successor: null,
    pullableUntil: 0,
    viaQueue: false,
    missed: false,
    alertIfMissed: true,
    ...details,
  };
  call.participants.push(participant);
  return participant;
}

/** Notes that the leg is trying to reach the extension. */
export function markRung(
  flow: Flow,
  leg: Leg,
  extension: Extension,
  viaQueue = false,
): Participant {
  const participant = ensureParticipant(flow, extension, {
    direction: 'in',
    remote: leg.party,
    callerIdUsed: flow.call.calledNumber,
    viaQueue,
  });
  participant.viaQueue &&= viaQueue;
  if (!leg.rungIds.includes(extension.id)) leg.rungIds.push(extension.id);
  return participant;
}

export function markMissed(call: Call, extensionIds: string[], missed: boolean): void {
  for (const participant of call.participants) {
    if (extensionIds.includes(participant.extensionId)) participant.missed = missed;
  }
}

/** The leg has stopped looking for a person, without finding one. */
export function missRung({ call }: Flow, leg: Leg): void {
  markMissed(call, leg.rungIds, true);
  leg.rungIds = [];
}

/** The leg turns out to have wanted nobody, so those whom it rang keep no record of it. */
export function forgetRung({ call }: Flow, leg: Leg): void {
  const tookPart = (id: string): boolean => call.legs.some(({ extensionId }) => extensionId === id);
  call.participants = call.participants.filter(
    ({ extensionId }) => !leg.rungIds.includes(extensionId) || tookPart(extensionId),
  );
  leg.rungIds = [];
}
