// ─── Core: recognising a write that lost a race ──────────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 20;
const BACK_OFF_MS = 10;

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

/** Runs `attempt` again, a limited number of times, while its commit meets a conflict. */
export async function redoOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (!isConflict(error) || tries === MAX_ATTEMPTS) throw error;
      await delay(Math.random() * BACK_OFF_MS * tries);
    }
  }
}
