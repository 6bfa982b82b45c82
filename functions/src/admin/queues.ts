// ─── Admin: saving a call queue ──────────────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { QueueInput } from '#domain/api/admin/callHandling';
import { QUEUE_DEFAULTS, queuesOf, settingsOfQueue, type Queue } from '#domain/model/callHandling';
import type { User } from '#domain/model/user';
import { queuesByName } from '#domain/queries/admin';
import { findRow, refTo } from '../core/database';
import { makeChange } from './changeLog';
import { editText } from './changeText';
import { QUEUE_EDIT } from './editRules';
import { checkWaysOn, withHoursAsShown } from './lines';
import {
  requireCompanyGreeting,
  requireDestination,
  requireExtensions,
  requireRoomFor,
} from './lookups';
import { mergeEdit } from './mergeEdit';
import { boxesThatMayClash } from './sharedBoxes';
import { addTeamBox, followTeam } from './teamBoxes';
import { findNamed, requireFreeName } from './uniqueNames';

/** Overflowing to a voicemail box is taking a message there, which is not forwarding. */
function withOneBox(queue: QueueInput): QueueInput {
  if (queue.overflowTo?.kind !== 'voicemailBox') return queue;
  return { ...queue, overflowTo: null, overflowBoxId: queue.overflowTo.target };
}

export async function saveQueue(edited: Edited<QueueInput>, admin: User): Promise<void> {
  const { companyId } = admin;
  const all = queuesByName(companyId);

  await makeChange(admin, 'queue', async (scope) => {
    const stored = await findRow(queuesOf(companyId), edited.id, scope.transaction);
    const before = stored && settingsOfQueue(stored);
    const merged = mergeEdit({ ...QUEUE_DEFAULTS, ...edited }, before, QUEUE_EDIT);
    const input = withHoursAsShown({ ...QUEUE_DEFAULTS, ...withOneBox(merged) });

    const boxId = input.overflowBoxId ?? before?.overflowBoxId;
    if (!before) await requireRoomFor('queues', all);
    if (input.name !== before?.name) requireFreeName('queue', input, await findNamed(scope, all));
    if (boxId) await requireDestination(scope, { kind: 'voicemailBox', target: boxId });
    await requireExtensions(scope, input.memberExtensionIds);
    await requireCompanyGreeting(scope, input.greetingId);
    await requireCompanyGreeting(scope, input.closedGreetingId);
    await checkWaysOn(scope, input, ['overflowTo', 'whenClosed']);

    const boxes = await boxesThatMayClash(scope, input.name);
    if (before) followTeam(scope, boxes, before, input);
    const after = {
      ...input,
      companyId,
      overflowAction: input.overflowTo ? 'forward' : 'voicemail',
      overflowBoxId: boxId ?? addTeamBox(scope, boxes, input, 'queueId'),
    } satisfies Queue;
    scope.transaction.set(refTo(queuesOf(companyId), after.id), after);
    return {
      summary: editText<QueueInput>(`the queue “${after.name}”`, before, after, QUEUE_EDIT.names),
    };
  });
}
