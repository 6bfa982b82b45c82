// ─── Call flow: what a leg can be in the middle of ───────────────────────────

import type { FaxAttempt } from '../../fax/transmission';
import type { Destination } from '../../model/callHandling';
import type { Rota } from '../../model/rota';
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

export interface RotaRing {
  extensionId: string;
  isBackup: boolean;
  onMobile: boolean;
}

export interface RotaSearch {
  kind: 'ringingRota';
  /** As it was when the call reached it, so that neither an edit nor a hand-over loses the caller. */
  rota: Pick<Rota, 'id' | 'name' | 'boxId' | 'ringSeconds'>;
  ringsLeft: RotaRing[];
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
  | { kind: 'inMenu'; receptionistId: string; misses: number }
  /** With no `then`, the caller is told to try later. */
  | { kind: 'hearingClosed'; then: Destination | null }
  | { kind: 'spellingName'; receptionistId: string | null; misses: number }
  | {
      kind: 'choosingName';
      receptionistId: string | null;
      misses: number;
      key: string;
      page: number;
    }
  | QueueWait
  | RotaSearch
  | { kind: 'sendingFax'; attempt: FaxAttempt; pages: number }
  | { kind: 'receivingFax'; extensionId: string }
  | { kind: 'enteringMeetingCode'; userId: string | null; misses: number }
  | { kind: 'awaitingAdmission'; meetingId: string; userId: string | null }
  | { kind: 'inConference'; meetingId: string; attendeeId: string }
  | FeatureActivity;

export type ActivityOf<Kind extends Activity['kind']> = Extract<Activity, { kind: Kind }>;
