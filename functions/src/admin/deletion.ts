// ─── Admin: deleting any part of the set-up, behind the one guard ────────────

import type { SetUpItem } from '#domain/api/admin/deletion';
import type { User } from '#domain/model/user';
import { makeChange } from './changeLog';
import { DELETION_PLANNERS } from './deletionPlans';
import { requireUnused } from './references';

export async function deleteSetUpItem({ kind, id }: SetUpItem, admin: User): Promise<void> {
  await makeChange(admin, kind, async (scope) => {
    const deletion = await DELETION_PLANNERS[kind](scope, id);
    await requireUnused(scope, deletion.what, [id, ...(deletion.alongWith ?? [])]);
    await deletion.erase();
    return { firstTries: deletion.addJobs?.(), summary: `Deleted ${deletion.what}` };
  });
}
