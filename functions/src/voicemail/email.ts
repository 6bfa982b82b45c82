// ─── Voicemail: forwarding to members' own e-mail addresses ──────────────────

import { millisecondsInDay } from 'date-fns/constants';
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
import { findRow, refTo } from '../core/database';
import { sendMail } from '../core/mail';
import { settings } from '../core/settings';
import { startJobOnce } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';
import { getObject } from '../media/objectStore';
import { describeVoicemail } from './wording';

interface Forwarding {
  companyId: string;
  voicemailId: string;
  userId: string;
}

export async function setEmailForwarding(user: User, boxId: string, on: boolean): Promise<void> {
  const emailUserIds = on ? FieldValue.arrayUnion(user.id) : FieldValue.arrayRemove(user.id);
  await refTo(boxSettingsOf(user.companyId), boxId).set({ emailUserIds }, { merge: true });
}

/** Someone who has left the box since asking for its messages gets nothing. */
async function mailVoicemail({ companyId, voicemailId, userId }: Forwarding): Promise<void> {
  const [user, voicemail] = await Promise.all([
    findRow(USERS, userId),
    findRow(voicemailsOf(companyId), voicemailId),
  ]);
  const box = voicemail && (await findRow(voicemailBoxesOf(companyId), voicemail.boxId));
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

export const MAIL_VOICEMAIL: JobKind<Forwarding> = {
  name: 'mailVoicemail',
  run: mailVoicemail,
  giveUpAfterMs: millisecondsInDay,
};

/** Safe to repeat. A mail server that is down is no error: the e-mails go when it is back. */
export async function emailVoicemail(
  { companyId, id: voicemailId }: Voicemail,
  userIds: string[],
): Promise<void> {
  await Promise.all(
    userIds.map((userId) =>
      startJobOnce(MAIL_VOICEMAIL, { companyId, voicemailId, userId }, `${voicemailId}/${userId}`),
    ),
  );
}
