// ─── Call flow: who should hear whom, and who does ───────────────────────────

import type { Party } from './call';

export interface BridgeMember {
  legId: string;
  /** Has put the others on hold. */
  holding: boolean;
  /** The extension that rang this leg into a call in progress. */
  addedBy?: string;
  /** Its id in ActiveCall.others, which it keeps from when it was ringing. */
  partyId?: string;
}

/** Somebody who is being rung, and joins the bridge on answering. */
export interface RingingParty {
  id: string;
  party: Party;
  /** The member whose own steps do the ringing. */
  byLegId: string;
}

/**
 * Legs that should hear each other. Features edit only bridges, and the planner then moves each
 * leg to match. A leg stays in its bridge while it follows steps of its own, such as ringing.
 */
export interface Bridge {
  id: string;
  members: BridgeMember[];
  ringing: RingingParty | null;
  /** In an attended transfer, the bridge of the party who waits. */
  consultationFor: string | null;
}

/** Where a leg is on the switch, or is on its way to while it is `redirecting`. */
export type Connection =
  | { kind: 'ownSteps' }
  /** Both of a recorded pair are marked, since they can only be moved together. */
  | { kind: 'direct'; peerId: string; isRecorded?: true }
  | { kind: 'conference'; bridgeId: string; isRecorded?: true }
  /** Being told that the call is recorded. */
  | { kind: 'announcement' }
  | { kind: 'music' }
  | { kind: 'silence' };
