// ─── Functions: voicemail triggers and schedules ─────────────────────────────

import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { voicemailsDeletedBefore } from '#domain/queries/voicemail';
import { purgeDeleted } from '../media/purge';
import { forgetOldDeliveries, retryDeliveries } from '../push/deliveries';
import { retryEmails, sendOwedEmails } from './email';
import { updateLampOfBox } from './messageLamp';

/** Apart from the call, so that a slow mail server never keeps the switch waiting. */
export const emailVoicemail = onDocumentCreated(
  'companies/{companyId}/voicemails/{voicemailId}',
  async ({ data, params }) => {
    if (data?.get('emailDueAt')) await sendOwedEmails(params.companyId, params.voicemailId);
  },
);

export const updateMessageLamp = onDocumentWritten(
  { document: 'companies/{companyId}/voicemails/{voicemailId}', retry: true },
  async ({ data, params }) => {
    const [before, after] = [data?.before.data(), data?.after.data()];
    const [wasUnread, isUnread] = [before, after].map((row) => row?.read === false && !row.deleted);
    if (wasUnread !== isUnread) await updateLampOfBox(params.companyId, (after ?? before)?.boxId);
  },
);

export const retryNotices = onSchedule('every 1 minutes', async () => {
  await Promise.all([retryDeliveries(), retryEmails()]);
});

export const purgeVoicemail = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 540 },
  async () => {
    await purgeDeleted(voicemailsDeletedBefore, ({ mediaKey }) => [mediaKey]);
    await forgetOldDeliveries();
  },
);
