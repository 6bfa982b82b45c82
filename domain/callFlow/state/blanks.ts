// ─── Call flow: a leg and a participant as they begin ────────────────────────

import type { Leg, Occupant, Participant } from './call';

export type LegDetails = Occupant & Pick<Leg, 'id' | 'role'> & Partial<Leg>;

export type ParticipantDetails = Pick<Participant, 'direction' | 'remote'> & Partial<Participant>;

export function newLeg(startedAt: number, details: LegDetails): Leg {
  return {
    parentId: null,
    startedAt,
    connectedAt: null,
    endedAt: null,
    activity: { kind: 'talking' },
    step: null,
    redirecting: false,
    lastRedirect: null,
    replies: [],
    rings: [],
    connection: { kind: 'ownSteps' },
    deskHold: null,
    movedTo: null,
    visitedIds: [],
    rungIds: [],
    boxId: null,
    spokenName: null,
    recordingFor: null,
    origin: {},
    returnTo: null,
    ...details,
  };
}

export function newParticipant(
  startedAt: number,
  details: ParticipantDetails & Pick<Participant, 'extensionId' | 'userId'>,
): Participant {
  return {
    dialId: null,
    callerIdUsed: null,
    startedAt,
    notice: null,
    origin: {},
    lastRing: null,
    rungDevice: null,
    pullableUntil: 0,
    viaQueue: false,
    missed: false,
    alertIfMissed: true,
    missedAlerts: 0,
    ...details,
  };
}
