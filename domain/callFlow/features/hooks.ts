// ─── Call control: where it joins the call flow ──────────────────────────────

import type { Step } from '../../switchContract/steps';
import { arrange, seated } from '../bridging/arrangement';
import { hasOrdersInFlight } from '../bridging/orders';
import {
  dropLeavers,
  dropLeftovers,
  listOthers,
  seatHolders,
  unseatPlainPair,
} from '../bridging/roster';
import type { Behaviours, Flow } from '../flow/flow';
import { assignStep, hangUp } from '../flow/legs';
import type { Leg } from '../state/call';
import type { FeatureActivity } from '../state/featureActivity';
import { isLive } from '../state/selectors';
import { enteringAccessCode } from './accessNumber';
import { callingBack } from './callBack';
import { followInvitation } from './guests';
import { completePull } from './pull';

export const CONTROL_BEHAVIOURS: Behaviours<FeatureActivity['kind']> = {
  seated,
  callingBack,
  enteringAccessCode,
  pulling: { finished: () => hangUp() },
  leaving: { finished: () => hangUp() },
};

/** Runs after every event and command, before the call's records are derived. */
export async function settleControl(flow: Flow, asker?: Leg): Promise<void> {
  const { call } = flow;
  completePull(flow);
  seatHolders(call);

  // Whatever has to wait is taken up when the last redirected leg asks for its step.
  if (hasOrdersInFlight(flow)) return listOthers(call);

  followInvitation(flow);
  dropLeftovers(flow);
  await arrange(flow, asker);
  dropLeavers(flow);
  listOthers(call);
  unseatPlainPair(call);
}

/** The step for a seated leg that is asking for one: `step`, unless the call has moved on. */
export async function placeAsker(flow: Flow, leg: Leg, step: Step): Promise<Step> {
  assignStep(flow, leg, step);
  await settleControl(flow, leg);
  return isLive(leg) && leg.step ? leg.step : hangUp();
}
