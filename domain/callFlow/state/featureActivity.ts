// ─── Call control: what a leg can be doing at a user's command ───────────────

/** What a user dialled from their own mobile, and the business number to show. */
export interface CarrierDial {
  to: string;
  callerId: string | null;
}

export type FeatureActivity =
  | { kind: 'seated' }
  | { kind: 'leaving'; afterLegId: string | null }
  /** With no `dial`, the mobile takes over from the phone that its user is talking on. */
  | { kind: 'callingBack'; userId: string; dial: CarrierDial | null }
  | { kind: 'enteringAccessCode' }
  | { kind: 'pulling'; deskLegId: string };
