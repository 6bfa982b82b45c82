// ─── Queries: jobs ───────────────────────────────────────────────────────────

import type { Query } from '../collection';
import { JOBS, type Job } from '../model/job';

export function jobsDueBefore(instant: number): Query<Job> {
  return {
    from: JOBS,
    everywhere: true,
    where: [['dueAt', '<', instant]],
    orderBy: [['dueAt', 'asc']],
  };
}

export function jobsAwaiting(followUp: string): Query<Job> {
  return { from: JOBS, where: [['followUp', '==', followUp]] };
}
