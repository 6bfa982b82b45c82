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

/** Plain ASCII, because the app finds it again inside Firebase's own error text. */
export const NOT_INVITED = 'This account is not part of the company. Ask your admin to invite you.';

export const ADDRESS_NOT_VERIFIED =
  'Your company’s provider hasn’t verified this address. Use your password instead.';

export const PROVIDER_IS_DOWN = 'Your company’s sign-in service isn’t answering.';
