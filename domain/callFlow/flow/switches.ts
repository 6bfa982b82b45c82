// ─── Call flow: the switches of the call’s company ───────────────────────────

import { COMPANIES } from '../../model/company';
import type { Meeting } from '../../model/meeting';
import { SWITCHES, type SwitchState } from '../../model/switch';
import type { RingStep, Step } from '../../switchContract/steps';
import {
  hasStandby,
  isRunning,
  switchesInOrder,
  switchIdOfRoom,
  switchIdsOf,
  type ServingFirst,
} from '../../switches';
import { switchIdOf } from '../state/selectors';
import { companyOf, type Flow } from './flow';

export async function switchesOf({ setup, call }: Flow): Promise<ServingFirst<SwitchState>> {
  return switchesInOrder(setup, await setup.find(COMPANIES, call.companyId));
}

/** Where else the company's phones may be registered. */
export async function otherSwitchOf(flow: Flow): Promise<Pick<RingStep, 'otherSwitchId'>> {
  const switches = await switchesOf(flow);
  const other = switches.find((each) => each.id !== switchIdOf(flow.call) && isRunning(each));
  return other ? { otherSwitchId: other.id } : {};
}

export async function roomSwitchIdOf(flow: Flow, meetingId: string): Promise<string> {
  const company = await companyOf(flow);
  // Or two people who join just as a switch is drained could each open a room of their own.
  const guarded = hasStandby(company) ? switchIdsOf(company) : [];
  flow.guards.push(...guarded.map((id) => ({ collection: SWITCHES, id })));
  return switchIdOfRoom(flow.setup, company, meetingId);
}

/** Undefined unless the meeting whose code a caller has keyed is on another switch. */
export async function passOnToRoom(flow: Flow, meeting: Meeting): Promise<Step | undefined> {
  const switchId = await roomSwitchIdOf(flow, meeting.id);
  if (switchId === switchIdOf(flow.call)) return undefined;

  flow.call.isPassedOn = true;
  return { do: 'passOn', switchId, keys: meeting.audioBridgeCode };
}
