// ─── Call flow: when a call’s sound is kept ──────────────────────────────────

import type { RecordingStatus } from '../../model/callRecording';
import type { Connection } from './bridge';
import type { Call, Leg } from './call';
import { membersOf, personOn, type Member } from './members';
import { isLive, ringingTargets } from './selectors';

export function recordingNameOf({ id }: Call): string {
  return `call-${id.replaceAll('.', '-')}`;
}

export function isRecorded(connection: Connection): boolean {
  return 'isRecorded' in connection;
}

/** A short number, such as a helpline's, is no customer's. */
function isCustomer({ extensionId, role, party }: Leg): boolean {
  return !extensionId && (role === 'caller' || !/^\d/.test(party.number));
}

/** The customer, on whose leg the recording is made so that it follows them everywhere. */
export function recordedMember(call: Call): Member | undefined {
  if (!call.recorder || call.recorder.stopped || call.isEmergency) return undefined;
  return membersOf(call)
    .filter(({ leg, bridge }) => isCustomer(leg) && !bridge.consultationFor)
    .sort((a, b) => a.leg.startedAt - b.leg.startedAt)[0];
}

/** A desk phone that holds with its own key would not hear the announcement. */
function isHeldOnDesk(call: Call): boolean {
  return membersOf(call).some(({ leg }) => leg.deskHold?.isHeld);
}

function isUnannounced(call: Call, { leg, bridge }: Member): boolean {
  const { recorder } = call;
  if (recorder?.state !== 'on' || bridge !== recordedMember(call)?.bridge) return false;
  return !recorder.announcedTo.includes(personOn(leg));
}

export function awaitsAnnouncement(call: Call, member: Member): boolean {
  if (!isUnannounced(call, member)) return false;
  return !isHeldOnDesk(call) || membersOf(call).some(({ leg }) => isRecorded(leg.connection));
}

/** The leg whose conversation should be kept, whenever it is in one. */
export function legToRecord(call: Call): Leg | undefined {
  const leg = call.recorder?.state === 'on' ? recordedMember(call)?.leg : undefined;
  // The switch silences a customer when a desk phone holds them, but only if it is recording then.
  return leg && (isRecorded(leg.connection) || !isHeldOnDesk(call)) ? leg : undefined;
}

/** The switch stops before each request, so a leg's last reply says what it is doing. */
export function isSwitchRecording({ legs }: Call): boolean {
  return legs.some((leg) => isLive(leg) && leg.replies.at(-1)?.step.recordTo);
}

export function recordingStatusOf(call: Call): RecordingStatus | undefined {
  const state = call.recorder?.state;
  const customer = recordedMember(call)?.leg;
  if (!customer || state === 'unavailable') return undefined;
  if (isSwitchRecording(call) || isRecorded(customer.connection)) return 'on';
  if (state !== 'on') return state;

  const isAnnouncing = membersOf(call).some(({ leg }) => leg.connection.kind === 'announcement');
  return isAnnouncing ? 'announcing' : 'standby';
}

/** It is playing, or will as soon as the outside number that is ringing answers. */
export function isAnnouncementDue(call: Call): boolean {
  if (call.recorder?.state !== 'on' || call.recorder.stopped) return false;
  return (
    membersOf(call).some(({ leg }) => leg.connection.kind === 'announcement') ||
    call.legs.flatMap(ringingTargets).some(({ party }) => party.number.startsWith('+'))
  );
}
