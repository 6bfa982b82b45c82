// ─── Functions: voicemail triggers and schedules ─────────────────────────────

import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { voicemailsDeletedBefore } from '#domain/queries/voicemail';
import { purgeDeleted } from '../media/purge';
import { updateLampOfBox } from './messageLamp';

export const updateMessageLamp = onDocumentWritten(
  { document: 'companies/{companyId}/voicemails/{voicemailId}', retry: true },
  async ({ data, params }) => {
    const [before, after] = [data?.before.data(), data?.after.data()];
    const [wasUnread, isUnread] = [before, after].map((row) => row?.read === false && !row.deleted);
    if (wasUnread !== isUnread) await updateLampOfBox(params.companyId, (after ?? before)?.boxId);
  },
);

export const purgeVoicemail = onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 540 }, () =>
  purgeDeleted(voicemailsDeletedBefore, ({ mediaKey }) => [mediaKey]),
);
