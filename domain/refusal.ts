// ─── Domain: a refusal whose message is fit to show ──────────────────────────

export type RefusalCode =
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

export interface RefusalDetails {
  /** The form field that the message belongs beside. */
  field?: string;
  [detail: string]: unknown;
}

/** Only `unavailable` is worth trying again unchanged. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
