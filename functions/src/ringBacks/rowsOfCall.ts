// ─── Ringing back: the rows that say who returned a missed call ──────────────

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { recordIdOf } from '#domain/callFlow/records/recordId';
import { callLogsOf } from '#domain/model/call';
import { callRecordsOf } from '#domain/model/callRecord';
import { voicemailsOf } from '#domain/model/voicemail';
import { findRow, refTo } from '../core/database';

/** Its record first, then everybody's row of it and its voicemail, as far as they exist. */
export async function rowsOfCall(
  transaction: Transaction,
  companyId: string,
  callId: string,
): Promise<DocumentReference[]> {
  const record = await findRow(callRecordsOf(companyId), callId, transaction);
  if (!record) return [];

  const { participantIds, voicemailId } = record;
  const rows: DocumentReference[] = [
    refTo(callRecordsOf(companyId), callId),
    ...participantIds.map((extensionId) =>
      refTo(callLogsOf(companyId), recordIdOf(record, { extensionId })),
    ),
    ...(voicemailId ? [refTo(voicemailsOf(companyId), voicemailId)] : []),
  ];
  const snapshots = await transaction.getAll(...rows);
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref);
}
