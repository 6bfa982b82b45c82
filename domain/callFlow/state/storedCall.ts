// ─── Call flow: reading a call’s state as it is stored ───────────────────────

import type { StoredCall } from '../../model/callState';
import { newLeg, newParticipant } from './blanks';
import { newCall, type Call, type Leg, type Participant } from './call';

/** What the first release stored. It had no bridges, and called participants lines. */
type EarlierCall = Call & { lines: Participant[]; earlyReports: Call['earlyNotifications'] };

/** Only a message that is being left goes on. Any other leg is hung up after its present step. */
function upgradeLeg(leg: Leg): Leg {
  const { activity, boxId } = leg;
  const isInVoicemail = activity.kind === 'hearingGreeting' || activity.kind === 'leavingMessage';
  return {
    ...newLeg(leg.startedAt, leg),
    rings: leg.rings.map((ring) => ({ ...ring, rungIds: [] })),
    activity: isInVoicemail ? activity : { kind: 'talking' },
    recordingFor: isInVoicemail && boxId ? { kind: 'voicemail', boxId } : null,
  };
}

function upgradeCall({ lines, earlyReports, ...call }: EarlierCall): Call {
  return {
    ...newCall(call.id),
    ...call,
    legs: call.legs.map(upgradeLeg),
    participants: lines.map((line) => newParticipant(line.startedAt, line)),
    earlyNotifications: earlyReports,
  };
}

export function callIn({ state }: Pick<StoredCall, 'state'>): Call {
  const stored: Call | EarlierCall = JSON.parse(state);
  return 'lines' in stored ? upgradeCall(stored) : stored;
}
