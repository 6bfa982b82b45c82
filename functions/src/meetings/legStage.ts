// ─── Meetings: how far a leg has got, carried in its call id ─────────────────

import { readServiceCallId, serviceCallId } from '#domain/callFlow/engine/services';
import type { MeetingPlace } from '#domain/model/meeting';

/** Being asked for the access code. */
export interface Asking {
  stage: 'asking';
  companyId: string;
  /** Empty for an outside caller. */
  userId: string;
  /** The digits of the caller's number; empty when withheld. */
  from: string;
  tries: number;
}

export interface Seated extends MeetingPlace {
  stage: 'in';
  /** Empty for a dial-in caller, who is known by their leg. */
  userId: string;
}

export type LegStage = Asking | Seated | { stage: 'leaving' };

const SEPARATOR = '_';

function partsOf(leg: LegStage): (string | number)[] {
  if (leg.stage === 'asking') return [leg.companyId, leg.userId, leg.from, leg.tries];
  return leg.stage === 'in' ? [leg.companyId, leg.userId, leg.meetingId] : [];
}

export function callIdAt(leg: LegStage): string {
  return serviceCallId('meeting', [leg.stage, ...partsOf(leg)].join(SEPARATOR));
}

export function stageOf(callId: string): LegStage {
  const parts = readServiceCallId(callId)?.key.split(SEPARATOR) ?? [];
  const [stage, companyId = '', userId = '', subject = '', tries] = parts;
  if (stage === 'asking') return { stage, companyId, userId, from: subject, tries: Number(tries) };
  return stage === 'in' ? { stage, companyId, userId, meetingId: subject } : { stage: 'leaving' };
}
