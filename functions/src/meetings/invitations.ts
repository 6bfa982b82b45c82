// ─── Meetings: telling people of a plan or its change ────────────────────────

import { COMPANIES } from '#domain/model/company';
import type { Meeting } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { dialInNumbers } from '#domain/queries/meetings';
import { findRow, findRows, requireRow } from '../core/database';
import { sendMail } from '../core/mail';
import { sendAlert } from '../push/send';
import { inBatches } from './inBatches';
import { invitationMail, type Announcement, type News } from './invitationMail';

const MOST_DIAL_IN_NUMBERS = 5;

function startInWords(instant: number, timeZone: string): string {
  const style = { dateStyle: 'full', timeStyle: 'short', timeZone } as const;
  return `${new Intl.DateTimeFormat('en-GB', style).format(instant)} (${timeZone})`;
}

async function prepare(news: News, meeting: Meeting): Promise<Announcement> {
  const [company, host, numbers] = await Promise.all([
    requireRow('company', COMPANIES, meeting.companyId),
    requireRow('host', USERS, meeting.hostId),
    findRows(dialInNumbers(meeting.companyId), MOST_DIAL_IN_NUMBERS),
  ]);
  const when = startInWords(meeting.listedAt, company.timeZone);
  return { news, meeting, host, when, dialInNumbers: numbers.map(({ e164 }) => e164) };
}

function push({ news, meeting, when }: Announcement, userIds: string[]): Promise<void> {
  const words =
    meeting.startsAt === null
      ? { title: `${meeting.hostName} wants to meet now`, body: meeting.title }
      : { title: `${news}: ${meeting.title}`, body: when };
  return sendAlert(
    userIds.filter((id) => id !== meeting.hostId),
    'meeting',
    { ...words, target: { opens: 'meeting', meetingId: meeting.id } },
    `meeting:${meeting.roomName}:${meeting.revision}`,
  );
}

/** Returns how many e-mails could not be sent. */
async function announce(news: News, meeting: Meeting, userIds: string[]): Promise<number> {
  const isOnTheSpot = meeting.startsAt === null;
  if (userIds.length === 0 || (isOnTheSpot && news !== 'Invitation')) return 0;

  const announcement = await prepare(news, meeting);
  await push(announcement, userIds);
  if (isOnTheSpot) return 0;

  return inBatches('Mailing an invitation', userIds, async (userId) => {
    const recipient = await findRow(USERS, userId);
    if (recipient) await sendMail(await invitationMail(announcement, recipient));
  });
}

export function announceCancellation(meeting: Meeting): Promise<number> {
  return announce('Cancelled', meeting, meeting.memberIds);
}

/** Returns how many e-mails could not be sent. */
export async function announcePlan(meeting: Meeting, before?: Meeting): Promise<number> {
  const earlierIds = before?.memberIds ?? [];
  const added = meeting.memberIds.filter((id) => !earlierIds.includes(id));
  const kept = meeting.memberIds.filter((id) => earlierIds.includes(id));
  const dropped = earlierIds.filter((id) => !meeting.memberIds.includes(id));
  const concernsAll = (['title', 'listedAt', 'endsAt'] as const).some(
    (field) => meeting[field] !== before?.[field],
  );

  const unsent = await Promise.all([
    announce('Invitation', meeting, added),
    announce('Updated', meeting, concernsAll ? kept : []),
    announce('Cancelled', meeting, dropped),
  ]);
  return unsent.reduce((sum, count) => sum + count);
}
