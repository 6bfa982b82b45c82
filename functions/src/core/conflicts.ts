// ─── Core: recognising a write that lost a race ──────────────────────────────

import { GrpcStatus } from 'firebase-admin/firestore';

/** What a commit fails with when another change got in first. */
const CONFLICTS: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export function isConflict(error: unknown): boolean {
  return CONFLICTS.includes((Object(error) as { code?: unknown }).code);
}
