// ─── Meetings: telling people of a plan or its change ────────────────────────

import { millisecondsInDay } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { COMPANIES } from '#domain/model/company';
import { meetingsOf, placeOfMeeting, type Meeting, type MeetingPlace } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { dialInNumbers } from '#domain/queries/meetings';
import { findRow, findRows, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import { withMailer } from '../core/mail';
import { addJob } from '../jobs/addJob';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { sendAlert } from '../push/send';
import { invitationMail, type Announcement, type News } from './invitationMail';

const MOST_DIAL_IN_NUMBERS = 5;

interface Notice extends MeetingPlace {
  news: News;
  /** The revision of the meeting that made it news. */
  revision: number;
  userIds: string[];
}

/** To be called after the commit. Gives how many people have yet to be told. */
export type Announce = () => Promise<number>;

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

/** A later edit may have made the news untrue for some. */
function stillConcerned({ news, userIds }: Notice, meeting: Meeting): string[] {
  const isExpected = (id: string): boolean =>
    meeting.state !== 'ended' && meeting.memberIds.includes(id);
  return userIds.filter((id) => isExpected(id) === (news !== 'Cancelled'));
}

async function announce(stored: Notice): Promise<Unfinished<Notice> | undefined> {
  const meeting = await findRow(meetingsOf(stored.companyId), stored.meetingId);
  if (!meeting) return undefined;

  const notice = { ...stored, userIds: stillConcerned(stored, meeting) };
  const announcement = await prepare(notice.news, meeting);
  await push(announcement, notice);
  if (meeting.startsAt === null) return undefined;

  const userIds = await withMailer((send) =>
    inBatches('Mailing an invitation', notice.userIds, async (userId) => {
      const recipient = await findRow(USERS, userId);
      if (recipient) await send(await invitationMail(announcement, recipient));
    }),
  );
  return userIds.length > 0 ? { left: { ...notice, userIds } } : undefined;
}

export const ANNOUNCE_MEETING: JobKind<Notice> = {
  name: 'announceMeeting',
  run: announce,
  giveUpAfterMs: millisecondsInDay,
};

function addNotices(
  transaction: Transaction,
  meeting: Meeting,
  audiences: [News, userIds: string[]][],
): Announce {
  const isOnTheSpot = meeting.startsAt === null;
  const subject = { ...placeOfMeeting(meeting), revision: meeting.revision };
  const firstTries = audiences
    .filter(([news, userIds]) => userIds.length > 0 && (!isOnTheSpot || news === 'Invitation'))
    .map(([news, userIds]) => addJob(transaction, ANNOUNCE_MEETING, { ...subject, news, userIds }));

  return async () => {
    const outcomes = await Promise.all(firstTries.map((firstTry) => firstTry()));
    return outcomes.flatMap((unfinished) => unfinished?.left.userIds ?? []).length;
  };
}

export function addCancellationNotices(transaction: Transaction, meeting: Meeting): Announce {
  return addNotices(transaction, meeting, [['Cancelled', meeting.memberIds]]);
}

export function addPlanNotices(
  transaction: Transaction,
  meeting: Meeting,
  before?: Meeting,
): Announce {
  const earlierIds = before?.memberIds ?? [];
  const added = meeting.memberIds.filter((id) => !earlierIds.includes(id));
  const kept = meeting.memberIds.filter((id) => earlierIds.includes(id));
  const dropped = earlierIds.filter((id) => !meeting.memberIds.includes(id));
  const concernsAll = (['title', 'listedAt', 'endsAt'] as const).some(
    (field) => meeting[field] !== before?.[field],
  );

  return addNotices(transaction, meeting, [
    ['Invitation', added],
    ['Updated', concernsAll ? kept : []],
    ['Cancelled', dropped],
  ]);
}
