// ─── Call control: moving each leg to where it belongs ───────────────────────

import type { Step } from '../../switchContract/steps';
import type { Behaviour, Flow } from '../flow/flow';
import { holdMusicOf } from '../flow/holdMusic';
import { assignStep, hangUp } from '../flow/legs';
import type { Leg } from '../state/call';
import type { Placement } from '../state/seat';
import { hasLostOrder, sendOrder, type SeatOrder } from './orders';
import { wantedPlaces, type Place } from './placements';
import { partnerOf, type Member } from './seats';

type Move = Place & { step: Step };

const HOLD_SECONDS = 3600;
const SILENCE: Step = { do: 'wait', seconds: HOLD_SECONDS };
/** If this runs out, the partner has gone. */
const AWAIT_PARTNER: Step = { do: 'wait', seconds: 15 };

/** For a leg that has come back from steps of its own. */
export function park(member: Member): Step {
  member.activity = { kind: 'seated' };
  member.seat.placement = 'silence';
  return SILENCE;
}

async function stepFor(flow: Flow, leg: Leg, placement: Placement): Promise<Step> {
  switch (placement) {
    case 'music':
      return { do: 'music', music: await holdMusicOf(flow), seconds: HOLD_SECONDS };
    case 'room':
      return { do: 'conference', room: `call-${flow.call.id}`, video: false };
    case 'away':
      return leg.step ?? SILENCE;
    default:
      return SILENCE;
  }
}

function pairUp(flow: Flow, pair: Member[], asker: Leg | undefined): Move[] {
  const [taker, taken] = pair[0] === asker ? pair.toReversed() : pair;
  if (!taker || !taken) return [];

  const isPaired = (member: Member): boolean =>
    member.seat.placement === 'paired' && !hasLostOrder(flow, member);
  if (pair.every(isPaired) && partnerOf(flow.call, taker) === taken) return [];

  taker.partnerId = taken.id;
  taken.partnerId = taker.id;
  return [
    { member: taker, placement: 'paired', step: { do: 'bridge', legId: taken.id } },
    { member: taken, placement: 'paired', step: AWAIT_PARTNER },
  ];
}

async function planMoves(flow: Flow, asker: Leg | undefined): Promise<Move[]> {
  const pair: Member[] = [];
  const moves: Move[] = [];
  for (const { member, placement } of wantedPlaces(flow.call)) {
    if (placement === 'paired') pair.push(member);
    else if (placement !== member.seat.placement || hasLostOrder(flow, member)) {
      moves.push({ member, placement, step: await stepFor(flow, member, placement) });
    }
  }
  return [...moves, ...pairUp(flow, pair, asker)];
}

/** `asker` is waiting for a reply, which carries its step in place of a redirect. */
export async function arrange(flow: Flow, asker?: Leg): Promise<void> {
  const together: SeatOrder[] = [];

  for (const { member, placement, step } of await planMoves(flow, asker)) {
    const isHalfOfPair = placement === 'paired' || member.seat.placement === 'paired';
    member.seat.placement = placement;
    if (placement !== 'away') member.activity = { kind: 'seated' };

    if (member === asker) assignStep(flow, member, step);
    else if (isHalfOfPair) together.push([member, step]);
    else sendOrder(flow, [member, step]);
  }

  const [first, second] = together;
  if (first) sendOrder(flow, first, second);
}

export const seated: Behaviour<'seated'> = {
  finished(_flow, { seat, step }) {
    const isOnHold = seat?.placement === 'music' || seat?.placement === 'silence';
    return isOnHold && step ? step : hangUp();
  },
};
