// ─── Meetings: the e-mail and its calendar file ──────────────────────────────

import { joiningInstructions } from '#domain/meetings/joining';
import type { Meeting } from '#domain/model/meeting';
import type { User } from '#domain/model/user';
import type { Mail } from '../core/mail';

export type News = 'Invitation' | 'Updated' | 'Cancelled';

export interface Announcement {
  news: News;
  meeting: Meeting;
  host: User;
  /** The start, in words. */
  when: string;
  dialInNumbers: string[];
}

async function calendarFile(
  { news, meeting, host, dialInNumbers }: Announcement,
  recipient: User,
): Promise<NonNullable<Mail['attachments']>[number]> {
  const { ICalCalendar, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator');
  const isOff = news === 'Cancelled';
  const method = isOff ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = new ICalCalendar({ method, prodId: '//Dialfinch//Meetings//EN' });
  calendar.createEvent({
    id: meeting.roomName,
    sequence: meeting.revision,
    status: isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    start: new Date(meeting.listedAt),
    end: new Date(meeting.endsAt),
    summary: meeting.title,
    description: isOff ? null : joiningInstructions(meeting, dialInNumbers),
    url: meeting.link,
    organizer: { name: host.displayName, email: host.email },
    attendees: [{ name: recipient.displayName, email: recipient.email }],
  });
  return {
    filename: 'meeting.ics',
    content: calendar.toString(),
    contentType: `text/calendar; charset=utf-8; method=${method}`,
  };
}

export async function invitationMail(announcement: Announcement, recipient: User): Promise<Mail> {
  const { news, meeting, host, when, dialInNumbers } = announcement;
  const body =
    news === 'Cancelled'
      ? 'You are no longer expected at this meeting.'
      : joiningInstructions(meeting, dialInNumbers);
  return {
    to: recipient.email,
    replyTo: host.email,
    subject: `${news}: ${meeting.title}`,
    text: `${meeting.title}\n${when}\nHosted by ${host.displayName}\n\n${body}`,
    attachments: [await calendarFile(announcement, recipient)],
  };
}
