// ─── Meetings: the e-mail and its calendar file ──────────────────────────────

import { tz, TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { ICalCalendar, ICalEventData, ICalRepeatingOptions } from 'ical-generator';

import { joiningInstructions } from '#domain/meetings/joining';
import type { Meeting, Repeat } from '#domain/model/meeting';
import type { Mail } from '../core/mail';

export type News = 'Invitation' | 'Updated' | 'Cancelled';

export interface Announcement {
  news: News;
  meeting: Meeting;
  host: { name: string; email: string };
  companyName: string;
  /** The start, in words. */
  when: string;
  dialInNumbers: string[];
}

export interface Recipient {
  email: string;
  name?: string;
  guestLink?: string;
}

async function recurrenceOf({
  every,
  timeZone,
  lastDate,
  skipped,
}: Repeat): Promise<ICalRepeatingOptions> {
  const { ICalEventRepeatingFreq } = await import('ical-generator');
  return {
    freq: every === 'day' ? ICalEventRepeatingFreq.DAILY : ICalEventRepeatingFreq.WEEKLY,
    until: lastDate ? new Date(parseISO(`${lastDate}T23:59:59`, { in: tz(timeZone) })) : undefined,
    exclude: skipped?.map((start) => new TZDate(start, timeZone)),
  };
}

/** A series is given in its own zone, which `calendar` is told to define, so that it follows clock changes. */
async function eventTimes(meeting: Meeting, calendar: ICalCalendar): Promise<ICalEventData> {
  const { repeat, listedAt, endsAt } = meeting;
  if (!repeat) return { start: new Date(listedAt), end: new Date(endsAt) };

  const { tzlib_get_ical_block: describeZone } = await import('timezones-ical-library');
  const [definition = ''] = describeZone(repeat.timeZone);
  // The library gives a zone that shares another's rules under that other's name.
  calendar.timezone({
    name: null,
    generator: (zone) => definition.replace(/^TZID:.*/m, `TZID:${zone}`),
  });

  const first = meeting.startsAt ?? listedAt;
  return {
    timezone: repeat.timeZone,
    start: new TZDate(first, repeat.timeZone),
    end: new TZDate(first + endsAt - listedAt, repeat.timeZone),
    repeating: await recurrenceOf(repeat),
  };
}

async function calendarFile(
  { news, meeting, host }: Announcement,
  { name, email, guestLink }: Recipient,
  description: string,
): Promise<NonNullable<Mail['attachments']>[number]> {
  const { ICalCalendar, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator');
  const isOff = news === 'Cancelled';
  const method = isOff ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = new ICalCalendar({ method, prodId: '//Dialfinch//Meetings//EN' });
  calendar.createEvent({
    ...(await eventTimes(meeting, calendar)),
    id: meeting.roomName,
    sequence: meeting.revision,
    status: isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: meeting.title,
    description,
    url: isOff ? null : (guestLink ?? meeting.link),
    organizer: host,
    attendees: [{ name, email }],
  });
  return {
    filename: 'meeting.ics',
    content: calendar.toString(),
    contentType: `text/calendar; charset=utf-8; method=${method}`,
  };
}

export async function invitationMail(
  announcement: Announcement,
  recipient: Recipient,
): Promise<Mail> {
  const { news, meeting, host, companyName, when, dialInNumbers } = announcement;
  const body =
    news === 'Cancelled'
      ? 'You are no longer expected at this meeting.'
      : joiningInstructions(meeting, dialInNumbers, recipient.guestLink);
  return {
    to: recipient.email,
    replyTo: host.email,
    subject: `${news}: ${meeting.title}`,
    text: `${meeting.title}\n${when}\nHosted by ${host.name}, ${companyName}\n\n${body}`,
    attachments: [await calendarFile(announcement, recipient, body)],
  };
}
