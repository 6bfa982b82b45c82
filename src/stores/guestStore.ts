// ─── Store: how far a guest has got ──────────────────────────────────────────

import { create } from 'zustand';

import type { GuestInvitation } from '#domain/api/guests';
import type { GuestClosure } from '#domain/meetings/guests';

/** Why the page shows neither the preview nor the room. */
export type GuestOutcome =
  GuestClosure | 'unreachable' | 'notLetIn' | 'offTheList' | 'left' | 'disconnected';

interface GuestState {
  /** Null until the link has been opened. */
  invitation: GuestInvitation | null;
  stage: 'checking' | 'waiting' | 'admitted';
  /** Why an admitted guest got no seat. */
  seatFailure: unknown;
  outcome: GuestOutcome | null;
  /** The server's words for being disconnected. */
  reason: string | null;
}

export const useGuestStore = create<GuestState>(() => ({
  invitation: null,
  stage: 'checking',
  seatFailure: null,
  outcome: null,
  reason: null,
}));
