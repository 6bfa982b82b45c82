// ─── Meetings: the job that pushes and e-mails news of one ───────────────────

import { tz } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { COMPANIES } from '#domain/model/company';
import { meetingsOf, type Meeting, type MeetingPlace } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { dialInNumbers } from '#domain/queries/meetings';
import { findRow, findRows, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import { withMailer } from '../core/mail';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { sendAlert } from '../push/send';
import { headCount, narrowed, type Audience } from './audience';
import { guestLinkOf } from './guests/links';
import { invitationMail, type Announcement, type News, type Recipient } from './invitationMail';

const MOST_DIAL_IN_NUMBERS = 5;

interface Notice extends MeetingPlace, Audience {
  news: News;
  /** The revision of the meeting that made it news. */
  revision: number;
}

function startInWords({ listedAt, repeat }: Meeting, timeZone: string): string {
  const style = { dateStyle: 'full', timeStyle: 'short', timeZone } as const;
  const start = `${new Intl.DateTimeFormat('en-GB', style).format(listedAt)} (${timeZone})`;
  if (!repeat) return start;

  const { every, lastDate, skipped = [] } = repeat;
  const end = lastDate ? `until ${format(parseISO(lastDate), 'd MMMM yyyy')}` : 'after that';
  const daysOff = skipped
    .filter((at) => at > Date.now())
    .map((at) => `Not on ${format(at, 'EEEE d MMMM', { in: tz(timeZone) })}. `);
  return `${daysOff.join('')}${start}, and every ${every} ${end}`;
}

async function hostOf({
  hostId,
  hostName,
  formerHostEmail,
}: Meeting): Promise<Announcement['host']> {
  if (formerHostEmail) return { name: hostName, email: formerHostEmail };
  const { displayName, email } = await requireRow('host', USERS, hostId);
  return { name: displayName, email };
}

async function prepare(news: News, meeting: Meeting): Promise<Announcement> {
  const [company, host, numbers] = await Promise.all([
    requireRow('company', COMPANIES, meeting.companyId),
    hostOf(meeting),
    findRows(dialInNumbers(meeting.companyId), MOST_DIAL_IN_NUMBERS),
  ]);
  return {
    news,
    meeting,
    host,
    companyName: company.name,
    when: startInWords(meeting, meeting.repeat?.timeZone ?? company.timeZone),
    dialInNumbers: numbers.map(({ e164 }) => e164),
  };
}

function push({ news, meeting, when }: Announcement, { revision, userIds }: Notice): Promise<void> {
  const words =
    meeting.startsAt === null
      ? { title: `${meeting.hostName} wants to meet now`, body: meeting.title }
      : { title: `${news}: ${meeting.title}`, body: when };
  return sendAlert(
    userIds.filter((id) => id !== meeting.hostId),
    'meeting',
    { ...words, target: { opens: 'meeting', meetingId: meeting.id } },
    `meeting:${meeting.roomName}:${revision}:${news}`,
  );
}

/** Each gets a mail of their own, which names nobody else. Gives those whom it did not reach. */
async function mail(
  announcement: Announcement,
  { userIds, guestEmails = [] }: Audience,
): Promise<Audience> {
  const needsLink = guestEmails.length > 0 && announcement.news !== 'Cancelled';
  const guestLink = needsLink ? await guestLinkOf(announcement.meeting) : undefined;

  return withMailer(async (send) => {
    const sendTo = async (recipient: Recipient): Promise<void> =>
      send(await invitationMail(announcement, recipient));
    return {
      userIds: await inBatches('Mailing an invitation', userIds, async (userId) => {
        const user = await findRow(USERS, userId);
        if (user) await sendTo({ name: user.displayName, email: user.email });
      }),
      guestEmails: await inBatches('Mailing a guest’s invitation', guestEmails, (email) =>
        sendTo({ email, guestLink }),
      ),
    };
  });
}

async function announce(stored: Notice): Promise<Unfinished<Notice> | undefined> {
  const meeting = await findRow(meetingsOf(stored.companyId), stored.meetingId);
  if (!meeting) return undefined;

  // A later edit may have made the news untrue for some.
  const standing = meeting.state === 'ended' ? undefined : meeting;
  const concerned = narrowed(
    stored,
    stored.news === 'Cancelled' ? 'notInvited' : 'invited',
    standing,
  );
  if (headCount(concerned) === 0) return undefined;

  const announcement = await prepare(stored.news, meeting);
  await push(announcement, { ...stored, ...concerned });
  if (meeting.startsAt === null) return undefined;

  const unreached = await mail(announcement, concerned);
  return headCount(unreached) > 0 ? { left: { ...stored, ...unreached } } : undefined;
}

export const ANNOUNCE_MEETING: JobKind<Notice> = {
  name: 'announceMeeting',
  run: announce,
  giveUpAfterMs: millisecondsInDay,
};
