// ─── Call flow: the behaviour of every activity ──────────────────────────────

import type { Activity } from './activity';
import { CONTROL_BEHAVIOURS } from './control/hooks';
import type { Behaviour, Behaviours } from './flow';
import { choosingName, spellingName } from './inbound/dialByName';
import { enteringPin, hearingMessages } from './inbound/mailbox';
import { queued } from './inbound/queue';
import { inMenu } from './inbound/receptionist';
import { givingName } from './inbound/screening';
import { hearingGreeting, leavingMessage } from './inbound/voicemail';
import { hangUp } from './legs';
import { ringing } from './rings';

const BEHAVIOURS: Behaviours<Activity['kind']> = {
  talking: { finished: () => hangUp() },
  announcing: { finished: (_flow, _leg, { then }) => then },
  ringing,
  givingName,
  hearingGreeting,
  leavingMessage,
  enteringPin,
  hearingMessages,
  inMenu,
  spellingName,
  choosingName,
  queued,
  ...CONTROL_BEHAVIOURS,
};

export function behaviourOf<Kind extends Activity['kind']>(kind: Kind): Behaviour<Kind> {
  return BEHAVIOURS[kind];
}
