// ─── Call records: the company’s CallRecord of a call ────────────────────────

import { eventsOfType, type CallEvent, type ServiceRoute } from '../../model/callEvent';
import type { CallRecord } from '../../model/callRecord';
import { isTestCall } from '../../testCall';
import { hasEvent } from '../flow/events';
import type { Call, Leg, Party } from '../state/call';
import { connectedLegs } from '../state/participantStatus';
import { colleagueOn, findParticipant, isOutsideNumber } from '../state/selectors';
import { eventsSeenBy } from './callLog';
import { carrierSecondsOf } from './carrierUse';
import { answersIn, outcomeOf } from './outcome';
import { talkSeconds } from './talkTime';

type Line = Pick<CallRecord, 'lineKind' | 'lineId' | 'lineName'>;
type Sides = Pick<CallRecord, 'direction' | 'businessE164'> & { outside: Party | null };
type Times = Pick<CallRecord, 'startedAt' | 'answeredAt' | 'endedAt' | 'waitSec' | 'talkSec'>;

const KIND_OF_ROUTE: Record<ServiceRoute, CallRecord['kind']> = {
  none: 'voice',
  fax: 'fax',
  conference: 'meeting',
  carrierAccess: 'service',
};

function kindOf(call: Call): CallRecord['kind'] {
  // Once a person has answered it is a voice call, wherever they send it next.
  if (answersIn(call.events).length > 0) return 'voice';
  if (hasEvent(call, 'boxOpened')) return 'service';

  const aim = eventsOfType(call.events, 'dialled', 'numberReached', 'serviceReached').at(-1);
  if (!aim) return 'service';
  return aim.type === 'serviceReached' ? KIND_OF_ROUTE[aim.route] : 'voice';
}

/** A call that rang an outside number first has no line, even if it is transferred to one. */
function lineOf(events: CallEvent[]): Line {
  const [first] = eventsOfType(
    events,
    'extensionReached',
    'queueReached',
    'rotaReached',
    'menuReached',
    'voicemailReached',
    'answered',
  );
  switch (first?.type) {
    case 'extensionReached':
      return { lineKind: 'extension', lineId: first.extension.id, lineName: first.extension.name };
    case 'queueReached':
      return { lineKind: 'queue', lineId: first.queue.id, lineName: first.queue.name };
    case 'rotaReached':
      return { lineKind: 'rota', lineId: first.rota.id, lineName: first.rota.name };
    case 'menuReached':
      return { lineKind: 'receptionist', lineId: first.menu.id, lineName: first.menu.name };
    case 'voicemailReached':
      return { lineKind: 'voicemailBox', lineId: first.box.id, lineName: first.box.name };
    default:
      return { lineKind: null, lineId: null, lineName: null };
  }
}

function sidesOf(call: Call, first: Leg, { lineId }: Line): Sides {
  const [placed] = eventsOfType(call.events, 'placed');
  const dialler = findParticipant(call, first.extensionId);
  // A call-back that its user never answered was dialled, but not placed.
  const dialled = placed?.to ?? dialler?.remote;

  if (!dialled && isOutsideNumber(first.party)) {
    return { direction: 'in', outside: first.party, businessE164: call.calledNumber };
  }
  // Short numbers are extensions, except those that went to the carrier, such as 999.
  const wentOut = dialled && (isOutsideNumber(dialled) || hasEvent(call, 'numberRung'));
  if (!wentOut || lineId) return { direction: 'internal', outside: null, businessE164: null };
  return {
    direction: 'out',
    outside: dialled,
    businessE164: dialler ? dialler.callerIdUsed : call.calledNumber,
  };
}

function timesOf({ legs, events }: Call, first: Leg): Times {
  const { startedAt } = first;
  const endedAt = Math.max(startedAt, ...legs.map((leg) => leg.endedAt ?? 0));
  const answeredAt = answersIn(events)[0]?.at ?? null;
  const waitedUntil = answeredAt ?? eventsOfType(events, 'voicemailReached')[0]?.at ?? endedAt;
  const isCallers = (leg: Leg): boolean =>
    leg === first || (leg.extensionId !== null && leg.extensionId === first.extensionId);

  return {
    startedAt,
    answeredAt,
    endedAt,
    waitSec: Math.max(0, Math.round((waitedUntil - startedAt) / 1000)),
    talkSec: talkSeconds(legs.filter((leg) => !isCallers(leg))),
  };
}

function lastQueueOf(
  events: CallEvent[],
): Pick<CallRecord, 'queueId' | 'queueName' | 'queueWaitSec'> {
  const queue = eventsOfType(events, 'queueReached').at(-1)?.queue;
  if (!queue) return { queueId: null, queueName: null, queueWaitSec: null };

  const last = eventsOfType(events, 'queueReached', 'queueLeft').at(-1);
  const queueWaitSec = last?.type === 'queueLeft' ? last.waitSec : 0;
  return { queueId: queue.id, queueName: queue.name, queueWaitSec };
}

function speakersOn(call: Call): CallRecord['speakers'] {
  return call.participants.flatMap((participant) => {
    const legs = connectedLegs(call, participant);
    const speaker = legs[0] && colleagueOn(legs[0]);
    return speaker ? { ...speaker, talkSec: talkSeconds(legs) } : [];
  });
}

/** Undefined until the call has ended, and for a test call or one that reached no company. */
export function callRecordOf(call: Call): CallRecord | undefined {
  const { events } = call;
  const [first] = call.legs;
  if (!first || !call.companyId || call.endedAt === null || isTestCall(call.id)) return undefined;
  if (call.isPassedOn) return undefined;

  const kind = kindOf(call);
  const line = lineOf(events);
  const { outside, ...sides } = sidesOf(call, first, line);
  // Employees ring the access number, voicemail and meetings from their personal mobiles.
  const shown = kind === 'service' || kind === 'meeting' ? null : outside;

  return {
    id: call.id,
    kind,
    outcome: kind === 'service' ? 'answered' : outcomeOf(events),
    outsideE164: shown?.number ?? null,
    outsideName: shown?.name ?? null,
    ...sides,
    ...line,
    ...lastQueueOf(events),
    boxId: eventsOfType(events, 'voicemailReached').at(-1)?.box.id ?? null,
    voicemailId: eventsOfType(events, 'messageLeft').at(-1)?.voicemailId ?? null,
    placedBy: eventsOfType(events, 'placed')[0]?.by ?? colleagueOn(first),
    answeredBy: answersIn(events).find(({ by }) => by)?.by ?? null,
    participantIds: call.participants.map(({ extensionId }) => extensionId),
    ...timesOf(call, first),
    speakers: speakersOn(call),
    carrierSec: carrierSecondsOf(call),
    isTallied: false,
    events: eventsSeenBy(call, null),
  };
}
