// ─── Calls: a desk phone’s attended transfer on the company’s other switch ───

import { stopRecordingIfJoined } from '#domain/callFlow/flow/recorder';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNTS } from '#domain/model/sipAccount';
import type { EventOf } from '#domain/switchContract/events';
import { allOf } from '../core/allOf';
import { findRow } from '../core/database';
import { changeCall } from './changeCall';

/** The phone's own switch does not know its calls' ids, so they are found by its extension. */
export async function followJoinedCalls(event: EventOf<'joined'>): Promise<void> {
  const account = await findRow(SIP_ACCOUNTS, event.account);
  if (!account?.extensionId) return;

  const { companyId, extensionId } = account;
  const callIds = (await findRow(extensionsOf(companyId), extensionId))?.liveCallIds ?? [];
  await allOf(
    callIds.map((id) => changeCall(id, (flow) => stopRecordingIfJoined(flow, extensionId, event))),
  );
}
