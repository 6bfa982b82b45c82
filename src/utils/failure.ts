// ─── Utility: a failure in words for the user ────────────────────────────────

import { Refusal } from '#domain/refusal';

export function unreachable(): Refusal {
  return new Refusal('unavailable', 'Can’t reach Dialfinch. Check your connection and try again.');
}

export function isPassingFailure(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'unavailable';
}

export function failureMessage(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Something went wrong. Try again.';
}
