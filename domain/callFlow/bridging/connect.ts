// ─── Bridging: turning a plan into steps and redirects ───────────────────────

import type { Step } from '../../switchContract/steps';
import { dropLeg, redirect, type Order } from '../flow/commands';
import type { Behaviour, Flow } from '../flow/flow';
import { holdMusicOf } from '../flow/holdMusic';
import { assignStep, hangUp, HOLD_SECONDS, SILENCE, startAgain } from '../flow/legs';
import { say } from '../flow/prompts';
import { startKeeping } from '../flow/recorder';
import type { Leg } from '../state/call';
import { companionsOf, personOn } from '../state/members';
import { isRecorded, recordedMember } from '../state/recorder';
import { planConnections, type Move } from './planner';

/** The peer's own step takes this leg out of its wait. If the wait runs out, the peer has gone. */
export const AWAIT_PEER: Step = { do: 'wait', seconds: 15 };

async function stepFor(flow: Flow, { leg, to }: Move, takesPeer: boolean): Promise<Step> {
  switch (to.kind) {
    case 'direct':
      return takesPeer ? { do: 'bridge', legId: to.peerId } : AWAIT_PEER;
    case 'conference': {
      const room = `call-${flow.call.id}-${to.bridgeId}`;
      return { do: 'conference', room, video: false, passesKeys: true };
    }
    case 'announcement':
      return { do: 'play', sounds: say('dialfinch/recording-notice') };
    case 'music':
      return { do: 'music', music: await holdMusicOf(flow), seconds: HOLD_SECONDS };
    case 'silence':
      return SILENCE;
    case 'ownSteps':
      return leg.step ?? SILENCE;
  }
}

/** `requester` is waiting for a reply, which carries its step in place of a redirect. */
export async function connectLegs(flow: Flow, requester?: Leg): Promise<void> {
  const { moves, hangUps } = planConnections(flow.call, flow.at, requester);
  const customer = recordedMember(flow.call)?.leg;
  const takers = moves.filter(({ leg, to }) => to.kind === 'direct' && leg !== requester);
  // A leg can be taken before it has read its step, which is what starts or stops a recording.
  const taker = takers.find(({ leg }) => leg === customer) ?? takers[0] ?? moves[0];
  const together: Order[] = [];

  for (const move of moves) {
    const { leg, to } = move;
    const step = {
      ...(await stepFor(flow, move, move === taker)),
      ...(leg === customer && isRecorded(to) && { recordTo: startKeeping(flow, leg) }),
    };
    const isHalfOfPair = to.kind === 'direct' || leg.connection.kind === 'direct';
    leg.connection = to;
    if (to.kind !== 'ownSteps' && leg.activity.kind !== 'talking') {
      leg.activity = { kind: 'talking' };
    }

    if (leg === requester) assignStep(flow, leg, step);
    else if (isHalfOfPair && together.length < 2) together.push([leg, step]);
    else redirect(flow, [leg, step]);
  }

  const [first, second] = together;
  if (first) redirect(flow, first, second);
  for (const leg of hangUps) dropLeg(flow, leg);
}

export const talking: Behaviour<'talking'> = {
  finished(flow, leg, { ifUnconnected }, { outcome }) {
    const { connection, step } = leg;
    if (step && (connection.kind === 'music' || connection.kind === 'silence')) return step;
    if (connection.kind === 'announcement') {
      flow.call.recorder?.announcedTo.push(personOn(leg));
      leg.connection = { kind: 'silence' };
      return SILENCE;
    }

    const wasUnconnected = outcome === 'failed' || step?.do === 'wait';
    if (!wasUnconnected || !ifUnconnected) return hangUp();

    for (const companion of companionsOf(flow.call, leg)) dropLeg(flow, companion.leg);
    leg.connection = { kind: 'ownSteps' };
    startAgain(leg);
    return { kind: 'extension', target: ifUnconnected };
  },
};
