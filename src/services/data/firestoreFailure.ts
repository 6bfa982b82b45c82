// ─── Service: a Firestore error as a Refusal ─────────────────────────────────

import type { FirestoreError } from 'firebase/firestore';

import { Refusal } from '#domain/refusal';
import { unreachable } from '../../utils/failure';

export function refusalFor(error: unknown): Refusal {
  switch ((error as FirestoreError).code) {
    case 'permission-denied':
      return new Refusal('permission-denied', 'You don’t have access to that.');
    case 'not-found':
      return new Refusal('not-found', 'That no longer exists.');
    case 'unavailable':
    case 'deadline-exceeded':
      return unreachable();
    default:
      return new Refusal('failed-precondition', 'The service turned that down. Try again later.');
  }
}
