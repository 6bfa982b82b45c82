// ─── Jobs: what each kind of job declares ────────────────────────────────────

import type { Job } from '#domain/model/job';

/** Enough to add a job, for code that must not import the code that does it. */
export interface JobName<Payload> {
  /** Stored with each job, so it never changes. */
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export interface Unfinished<Payload> {
  left: Payload;
  /** In place of the usual back-off. */
  pauseMs?: number;
}

export interface JobKind<Payload> extends JobName<Payload> {
  /** Must be safe to repeat. It is tried again if it throws, or gives back what is left to do. */
  run(payload: Payload, job: Job<Payload>): Promise<Unfinished<Payload> | void>;
  giveUpAfterMs: number;
  /** Runs in place of the first try that comes too late. */
  giveUp?(payload: Payload): Promise<void>;
}
