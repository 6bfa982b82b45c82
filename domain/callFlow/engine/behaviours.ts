// ─── Call flow: the behaviour of every activity ──────────────────────────────

import { talking } from '../bridging/connect';
import { enteringAccessCode } from '../features/accessNumber';
import { callingBack } from '../features/callBack';
import { takingOver } from '../features/moveToPhone';
import { parked } from '../features/park';
import { testCalling } from '../features/testCall';
import type { Behaviour, Behaviours } from '../flow/flow';
import { hangUp } from '../flow/legs';
import { ringing } from '../ringing/unanswered';
import { awaitingAdmission } from '../routing/conference/admitCaller';
import { hearingClosed } from '../routing/closed';
import { enteringMeetingCode } from '../routing/conference/dialIn';
import { inConference } from '../routing/conference/seats';
import { choosingName, spellingName } from '../routing/dialByName';
import { receivingFax } from '../routing/fax/receiving';
import { sendingFax } from '../routing/fax/sending';
import { enteringPin, hearingMessages } from '../routing/mailbox';
import { queued } from '../routing/queue/queue';
import { inMenu } from '../routing/receptionist';
import { ringingRota } from '../routing/rota';
import { givingName } from '../routing/screening';
import { hearingGreeting, leavingMessage } from '../routing/voicemail';
import type { Activity } from '../state/activity';

const BEHAVIOURS: Behaviours<Activity['kind']> = {
  talking,
  announcing: { finished: (_flow, _leg, { then }) => then },
  ringing,
  givingName,
  hearingGreeting,
  leavingMessage,
  enteringPin,
  hearingMessages,
  inMenu,
  hearingClosed,
  ringingRota,
  spellingName,
  choosingName,
  sendingFax,
  receivingFax,
  enteringMeetingCode,
  awaitingAdmission,
  inConference,
  queued,
  parked,
  callingBack,
  takingOver,
  testCalling,
  enteringAccessCode,
  pulling: { finished: () => hangUp() },
  leaving: { finished: () => hangUp() },
};

export function behaviourOf<Kind extends Activity['kind']>(kind: Kind): Behaviour<Kind> {
  return BEHAVIOURS[kind];
}
