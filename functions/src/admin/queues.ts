// ─── Admin: saving a call queue ──────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { QueueInput } from '#domain/api/admin/callHandling';
import { queuesOf, type Queue } from '#domain/model/callHandling';
import type { User } from '#domain/model/user';
import { queuesByName } from '#domain/queries/admin';
import { checkDestination } from '../calls/destinations';
import { findRow, refTo } from '../core/database';
import { makeChange, type Scope } from './changeLog';
import { editText, type FieldNames } from './changeText';
import {
  companyOf,
  requireCompanyGreeting,
  requireDestination,
  requireExtensions,
  requireRoomFor,
} from './lookups';
import { writeSharedBox } from './sharedBoxes';

const FIELD_NAMES: FieldNames<Queue> = {
  name: 'name',
  greetingId: 'greeting',
  memberExtensionIds: 'who answers',
  strategy: 'how it rings',
  maxWaitSec: 'longest wait',
  overflowAction: 'unanswered calls',
  overflowBoxId: 'unanswered calls',
  overflowE164: 'unanswered calls',
};

function addBoxFor(scope: Scope, { name, memberExtensionIds }: QueueInput): string {
  return writeSharedBox(scope, { id: randomUUID(), name, memberExtensionIds, greetingId: null }).id;
}

export async function saveQueue(input: QueueInput, admin: User): Promise<void> {
  const { companyId } = admin;
  const overflowE164 = input.overflowAction === 'forward' ? input.overflowE164 : null;
  if (overflowE164) checkDestination(await companyOf(admin), overflowE164, 'overflowE164');

  await makeChange(admin, 'queue', async (scope) => {
    const before = await findRow(queuesOf(companyId), input.id, scope.transaction);
    const boxId = input.overflowBoxId ?? before?.overflowBoxId;
    if (!before) await requireRoomFor('queues', queuesByName(companyId));
    if (boxId) await requireDestination(scope, { kind: 'voicemailBox', target: boxId });
    await requireExtensions(scope, input.memberExtensionIds);
    await requireCompanyGreeting(scope, input.greetingId);

    const overflowBoxId = boxId ?? addBoxFor(scope, input);
    const after: Queue = { ...input, companyId, overflowBoxId, overflowE164 };
    scope.transaction.set(refTo(queuesOf(companyId), after.id), after);
    return { summary: editText(`the queue “${after.name}”`, before, after, FIELD_NAMES) };
  });
}
