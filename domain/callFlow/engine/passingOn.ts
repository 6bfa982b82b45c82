// ─── Call flow: a leg that has started on the wrong switch ───────────────────

import { extensionsOf } from '../../model/extension';
import { unreachedSwitchIds, type EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import { findDeskCall } from '../flow/otherCalls';
import { roomSwitchIdOf, switchesOf } from '../flow/switches';
import type { Call, Leg } from '../state/call';
import { findLeg, switchIdOf } from '../state/selectors';

/** A desk phone's transfer key can join its two calls only if one switch has both. */
async function switchIdOfHeldCall(flow: Flow, leg: Leg): Promise<string | undefined> {
  const extension = leg.device === 'desk' && (await findOwn(flow, extensionsOf, leg.extensionId));
  const held = extension && (await findDeskCall(flow, extension));
  return held ? switchIdOf(held) : undefined;
}

async function switchIdsForNewCall(flow: Flow, leg: Leg): Promise<string[]> {
  const [serving, other] = await switchesOf(flow);
  if (!other || (other.downSince && !serving.downSince)) return [serving.id];

  const isHeldOnOther = (await switchIdOfHeldCall(flow, leg)) === other.id;
  return isHeldOnOther ? [other.id, serving.id] : [serving.id, other.id];
}

/** The switches that could take the leg, best first. */
async function rightSwitchIds(
  flow: Flow,
  before: Call,
  event: EventOf<'start'>,
): Promise<string[]> {
  const joined = before.legs.length > 0 ? before : flow.otherCalls[0]?.before;
  const leg = findLeg(flow.call, event.legId);
  const isRefused = !leg && flow.otherCalls.length === 0;
  if (joined && !isRefused) return [switchIdOf(joined)];

  if (leg?.activity.kind === 'inConference') {
    return [await roomSwitchIdOf(flow, leg.activity.meetingId)];
  }
  // Two switches may disagree for a moment about who serves, and must not pass a leg to and fro.
  if (!leg || event.isLinked || flow.call.isEmergency) return [switchIdOf(event)];
  return switchIdsForNewCall(flow, leg);
}

/**
 * The step that sends a new leg to its own switch, or undefined if it is there already. `flow` is a
 * trial run of its start, which shows the call or the room that it would join.
 */
export async function stepToRightSwitch(
  flow: Flow,
  before: Call,
  event: EventOf<'start'>,
): Promise<Step | undefined> {
  const unreached = unreachedSwitchIds(event);
  const switchId = (await rightSwitchIds(flow, before, event)).find(
    (id) => !unreached.includes(id),
  );
  if (switchId === switchIdOf(event)) return undefined;
  return switchId ? { do: 'passOn', switchId } : hangUp('congested');
}

/** For a call that the server begins, such as a call-back or a fax. */
export async function placeOnServingSwitch(flow: Flow, before: Call): Promise<void> {
  const { call } = flow;
  if (before.legs.length > 0 || call.legs.length === 0) return;
  call.switchId ??= (await switchesOf(flow))[0].id;
}
