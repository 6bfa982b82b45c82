// ─── Call control: its part of a call's state ────────────────────────────────

import type { Party } from './call';

/** A leg that is `away` follows steps of its own, such as ringing somebody. */
export type Placement = 'paired' | 'room' | 'music' | 'silence' | 'away';

/**
 * Legs have seats while a call is anything more than two people talking. Commands only say who is
 * held, asked or gone, and the arrangement then moves each seated leg to where it belongs.
 */
export interface Seat {
  /** Its id in ActiveCall.others. */
  id: string;
  /** Where the leg was last sent. */
  placement: Placement;
  /** The last redirect, and the leg that shared it. */
  order: { at: number; withLegId: string | null } | null;
  /** The person whom this one sees as the remote party. */
  facing: string;
  /** The extension that brought this leg in. */
  invitedBy: string | null;
  /** Handed over on purpose, so it may talk on with nobody from the company. */
  isHandedOver: boolean;
}

/** Somebody who is being rung into the call, or asked about a transfer. */
export interface Invitation {
  id: string;
  role: 'consulted' | 'added';
  party: Party;
  hostLegId: string;
  guestLegId: string | null;
}
