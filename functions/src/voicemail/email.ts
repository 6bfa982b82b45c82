// ─── Voicemail: forwarding to members' own e-mail addresses ──────────────────

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { CLIP_MIME } from '#domain/model/audio';
import { USERS, type User } from '#domain/model/user';
import {
  boxSettingsOf,
  isBoxMember,
  voicemailBoxesOf,
  voicemailsOf,
  type Voicemail,
} from '#domain/model/voicemail';
import { voicemailsToEmail } from '#domain/queries/voicemail';
import { database, findRow, findRows, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { sendMail } from '../core/mail';
import { settings } from '../core/settings';
import { getObject } from '../media/objectStore';
import { describeVoicemail } from './wording';

/** Longer than a function may run, so that two never send the same message. */
const LEASE_MS = 2 * millisecondsInMinute;
const GIVE_UP_AFTER_MS = millisecondsInDay;
const MOST_RETRIES_A_RUN = 20;

export async function setEmailForwarding(user: User, boxId: string, on: boolean): Promise<void> {
  const emailUserIds = on ? FieldValue.arrayUnion(user.id) : FieldValue.arrayRemove(user.id);
  await refTo(boxSettingsOf(user.companyId), boxId).set({ emailUserIds }, { merge: true });
}

function claim(companyId: string, id: string): Promise<Voicemail | undefined> {
  return database.runTransaction(async (transaction) => {
    const voicemail = await findRow(voicemailsOf(companyId), id, transaction);
    if (!voicemail?.emailDueAt || voicemail.emailDueAt > Date.now()) return undefined;
    transaction.update(refTo(voicemailsOf(companyId), id), { emailDueAt: Date.now() + LEASE_MS });
    return voicemail;
  });
}

/** Someone who has left the box since asking for its messages gets nothing. */
async function mailTo(userId: string, voicemail: Voicemail): Promise<void> {
  const [user, box] = await Promise.all([
    findRow(USERS, userId),
    findRow(voicemailBoxesOf(voicemail.companyId), voicemail.boxId),
  ]);
  if (!user || !box || !isBoxMember(box, user)) return;

  const { title, body } = await describeVoicemail(voicemail, box);
  const link = new URL(`/voicemail/${voicemail.id}`, settings().APP_URL);
  const content = await getObject(voicemail.mediaKey);
  await sendMail({
    to: user.email,
    subject: title,
    text: `${title}\n${body}\n\nThe recording is attached. You can also open it at ${link.href}`,
    attachments: [{ filename: 'voicemail.wav', content, contentType: CLIP_MIME }],
  });
}

export async function sendOwedEmails(companyId: string, id: string): Promise<void> {
  const voicemail = await claim(companyId, id);
  if (!voicemail) return;

  const document = refTo(voicemailsOf(companyId), id);
  const outcomes = await Promise.allSettled(
    voicemail.emailOwedTo.map(async (userId) => {
      await mailTo(userId, voicemail);
      await document.update({ emailOwedTo: FieldValue.arrayRemove(userId) });
    }),
  );

  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) logFailure('E-mailing a voicemail failed', failure.reason, { voicemailId: id });
  const tryAgain = failure && Date.now() - voicemail.receivedAt < GIVE_UP_AFTER_MS;
  await document.update({ emailDueAt: tryAgain ? Date.now() : null });
}

export async function retryEmails(): Promise<void> {
  const due = await findRows(voicemailsToEmail(Date.now()), MOST_RETRIES_A_RUN);
  await Promise.all(due.map(({ companyId, id }) => sendOwedEmails(companyId, id)));
}
