// ─── Call flow: each extension's part in a call ──────────────────────────────

import type { Extension } from '../../model/extension';
import { newParticipant, type ParticipantDetails } from '../state/blanks';
import type { Call, Leg, Participant, Party } from '../state/call';
import { findParticipant, legsOf } from '../state/selectors';
import type { Flow } from './flow';

export function partyOf({ number, name }: Extension): Party {
  return { number, name };
}

/** An extension is one participant however often the call returns to it. */
export function ensureParticipant(
  { call, at }: Flow,
  extension: Pick<Extension, 'id' | 'userId'>,
  details: ParticipantDetails,
): Participant {
  const existing = findParticipant(call, extension.id);
  if (existing) return existing;

  const holder = { extensionId: extension.id, userId: extension.userId };
  const participant = newParticipant(at, { ...holder, ...details });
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
  // A colleague may have rung first, about the caller whom they are now transferring.
  if (legsOf(flow.call, extension.id).length === 0) participant.remote = leg.party;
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
