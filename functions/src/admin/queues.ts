// ─── Admin: saving a call queue ──────────────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { QueueInput } from '#domain/api/admin/callHandling';
import { NO_RING_BACK_TERMS, queuesOf, type Queue } from '#domain/model/callHandling';
import type { User } from '#domain/model/user';
import { queuesByName } from '#domain/queries/admin';
import { checkDestination } from '../calls/destinations';
import { findRow, refTo } from '../core/database';
import { makeChange } from './changeLog';
import { editText } from './changeText';
import { QUEUE_EDIT } from './editRules';
import {
  companyOf,
  requireCompanyGreeting,
  requireDestination,
  requireExtensions,
  requireRoomFor,
} from './lookups';
import { mergeEdit } from './mergeEdit';
import { addQueueBox, followQueue } from './queueBoxes';
import { boxesThatMayClash } from './sharedBoxes';
import { findNamed, requireFreeName } from './uniqueNames';

export async function saveQueue(edited: Edited<QueueInput>, admin: User): Promise<void> {
  const { companyId } = admin;
  const all = queuesByName(companyId);

  await makeChange(admin, 'queue', async (scope) => {
    const stored = await findRow(queuesOf(companyId), edited.id, scope.transaction);
    const before = stored && { ...NO_RING_BACK_TERMS, ...stored };
    const input = mergeEdit({ ...NO_RING_BACK_TERMS, ...edited }, before, QUEUE_EDIT);
    const overflowE164 = input.overflowAction === 'forward' ? input.overflowE164 : null;
    if (overflowE164) checkDestination(await companyOf(admin), overflowE164, 'overflowE164');

    const boxId = input.overflowBoxId ?? before?.overflowBoxId;
    if (!before) await requireRoomFor('queues', all);
    if (input.name !== before?.name) requireFreeName('queue', input, await findNamed(scope, all));
    if (boxId) await requireDestination(scope, { kind: 'voicemailBox', target: boxId });
    await requireExtensions(scope, input.memberExtensionIds);
    await requireCompanyGreeting(scope, input.greetingId);

    const boxes = await boxesThatMayClash(scope, input.name);
    if (before) followQueue(scope, boxes, before, input);
    const overflowBoxId = boxId ?? addQueueBox(scope, boxes, input);
    const after: Queue = { ...input, companyId, overflowBoxId, overflowE164 };
    scope.transaction.set(refTo(queuesOf(companyId), after.id), after);
    return { summary: editText(`the queue “${after.name}”`, before, after, QUEUE_EDIT.names) };
  });
}
