// ─── Call flow: what a leg can be in the middle of ───────────────────────────

import type { FaxAttempt } from '../../fax/transmission';
import type { Destination } from '../../model/callHandling';
import type { Step } from '../../switchContract/steps';
import type { Party, RingTarget } from './call';
import type { FeatureActivity } from './featureActivity';

/** What comes next for a leg: a step, or a place that will decide on one. */
export type Next = Step | Destination;

export interface RingPlan {
  targets: RingTarget[];
  /** The outside number behind the TRUNK target. */
  number?: string;
  shown: Party;
  /** The name of the colleague whose rule sent the call to these phones. */
  forwardedBy?: string;
  /** Who else may pick the call up. */
  teammateIds?: string[];
  seconds: number;
}

/** How an extension's rules say to ring it. */
export interface ExtensionRing extends RingPlan {
  boxId: string;
}

export interface QueueWait {
  kind: 'queued';
  queueId: string;
  /** Null while the queue's greeting plays. */
  joinedAt: number | null;
  stepEndsAt: number;
  positionHeardAt: number | null;
  /** The agents whose phones are ringing. `addedAt` is null for those whom the ring began with. */
  ringing: { agentId: string; addedAt: number | null }[];
  /** Agents who did not take a ring. Nobody else gets them meanwhile, or this caller would be overtaken. */
  rests: { agentId: string; until: number }[];
  /** The agent whom a rotating queue rang last. */
  lastAgentId: string | null;
}

export type Activity =
  /** If the leg never reaches its peer, the extension `ifUnconnected` is rung instead. */
  | { kind: 'talking'; ifUnconnected?: string }
  | { kind: 'announcing'; then: Next }
  /** With no `otherwise`, a failure ends the leg and tells its user why. */
  | { kind: 'ringing'; otherwise: Next | null }
  | { kind: 'givingName'; ring: ExtensionRing }
  | { kind: 'hearingGreeting'; boxId: string }
  | { kind: 'leavingMessage' }
  | { kind: 'enteringPin'; boxId: string; misses: number }
  /** The first of `voicemailIds` is being introduced or, once it has an `endsAt`, played. */
  | { kind: 'hearingMessages'; boxId: string; voicemailIds: string[]; endsAt: number | null }
  | { kind: 'inMenu'; receptionistId: string; closed: boolean; misses: number }
  | { kind: 'spellingName'; receptionistId: string; misses: number }
  | { kind: 'choosingName'; receptionistId: string; misses: number; key: string; page: number }
  | QueueWait
  | { kind: 'sendingFax'; attempt: FaxAttempt; pages: number }
  | { kind: 'receivingFax'; extensionId: string }
  | { kind: 'enteringMeetingCode'; userId: string | null; misses: number }
  | { kind: 'awaitingAdmission'; meetingId: string; userId: string | null }
  | { kind: 'inConference'; meetingId: string; attendeeId: string }
  | FeatureActivity;

export type ActivityOf<Kind extends Activity['kind']> = Extract<Activity, { kind: Kind }>;
