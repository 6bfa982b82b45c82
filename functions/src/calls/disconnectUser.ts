// ─── Calls: cutting off someone who leaves or loses their extension ──────────

import { dropLeg } from '#domain/callFlow/flow/commands';
import { findParticipant, legsOf } from '#domain/callFlow/state/selectors';
import type { User } from '#domain/model/user';
import { liveCalls } from '#domain/queries/calls';
import { findRows } from '../core/database';
import { dropFromMeetings } from '../meetings/leaving';
import { changeCall } from './changeCall';
import { unlinkDeskPhone } from './deskPhones';
import { findAccounts, revokeAccounts } from './sipAccounts';

const MOST_CALLS = 200;

async function endCallsOf({ id, companyId, extensionId }: User): Promise<void> {
  if (!extensionId) return;

  const calls = await findRows(liveCalls(companyId, extensionId), MOST_CALLS);
  for (const { providerCallId } of calls.filter(({ state }) => state !== 'ended')) {
    await changeCall(providerCallId, (flow) => {
      // The extension may have passed to someone else by now.
      if (findParticipant(flow.call, extensionId)?.userId !== id) return;
      for (const leg of legsOf(flow.call, extensionId)) dropLeg(flow, leg);
    });
  }
}

/** Takes the user as they were before the change. Repeating it does no harm. */
export async function disconnectUser(user: User): Promise<void> {
  await unlinkDeskPhone(user);
  await revokeAccounts(await findAccounts(user.id));
  await dropFromMeetings(user.id);
  await endCallsOf(user);
}
