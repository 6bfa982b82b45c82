// ─── Switch: every command that the server can give ──────────────────────────

import type { Meeting } from '#domain/model/meeting';
import { FIRST_SWITCH } from '#domain/model/switch';
import type { SwitchControl } from '#domain/switchContract/commands';
import { switchIdOfLeg } from '#domain/switches';
import { isRegistered, putAccount, removeAccount } from './accounts';
import { conferenceSize, muteInConference } from './conferences';
import { putEmergencyPlan, setMessageLamp } from './deskServices';
import { addressesOf, findRoomSwitchId } from './directory';
import { undeliveredEvents, removeUndeliveredEvent } from './undeliveredEvents';
import {
  addToRing,
  hangUp,
  hangUpAccount,
  liveLegIds,
  originate,
  redirect,
  takeBackLegsFrom,
} from './legs';
import { putLinks } from './link';
import { readRecording, removeRecording, streamRecording } from './recordings';
import { readRestorePoint, writeRestorePoint } from './restorePoints';

function newControl(switchId: string): SwitchControl {
  function aimed<Details extends unknown[], Result>(
    command: (controlUrl: string, ...details: Details) => Promise<Result>,
  ): (...details: Details) => Promise<Result> {
    return async (...details) => command((await addressesOf(switchId)).controlUrl, ...details);
  }

  return {
    putAccount: aimed(putAccount),
    removeAccount: aimed(removeAccount),
    putLinks: aimed(putLinks),
    readRestorePoint: aimed(readRestorePoint),
    writeRestorePoint: aimed(writeRestorePoint),
    isRegistered: aimed(isRegistered),
    setMessageLamp: aimed(setMessageLamp),
    putEmergencyPlan: aimed(putEmergencyPlan),
    originate: aimed(originate),
    redirect: aimed(redirect),
    addToRing: aimed(addToRing),
    hangUp: aimed(hangUp),
    hangUpAccount: aimed(hangUpAccount),
    takeBackLegsFrom: aimed(takeBackLegsFrom),
    liveLegIds: aimed(liveLegIds),
    conferenceSize: aimed(conferenceSize),
    muteInConference: aimed(muteInConference),
    readRecording: aimed(readRecording),
    streamRecording: aimed(streamRecording),
    removeRecording: aimed(removeRecording),
    undeliveredEvents: aimed(undeliveredEvents),
    removeUndeliveredEvent: aimed(removeUndeliveredEvent),
  };
}

/** Commands the first switch. Server code asks `controlOf`, since a company may be on another. */
export const switchControl: SwitchControl = newControl(FIRST_SWITCH);

/**
 * Each command throws an `unavailable` Refusal while the switch is down. Whatever was stored
 * without a switch's id is on the first one.
 */
export function controlOf(switchId: string = FIRST_SWITCH): SwitchControl {
  return switchId === FIRST_SWITCH ? switchControl : newControl(switchId);
}

/** For an attendee's leg. */
export function controlOfLeg(legId: string): SwitchControl {
  return controlOf(switchIdOfLeg(legId));
}

export async function roomSize(
  meeting: Pick<Meeting, 'id' | 'companyId' | 'roomName'>,
): Promise<number> {
  const switchId = await findRoomSwitchId(meeting.companyId, meeting.id);
  return controlOf(switchId).conferenceSize(meeting.roomName);
}
