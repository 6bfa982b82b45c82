// ─── Domain: whose an incoming fax is ────────────────────────────────────────

export interface FaxAddress {
  companyId: string;
  extensionId: string;
  /** Empty when withheld. */
  from: string;
  to: string;
}
