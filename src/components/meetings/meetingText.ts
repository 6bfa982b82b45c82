// ─── Meetings: a meeting's time and state in words ───────────────────────────

import { parseISO } from 'date-fns/parseISO';

import { CLOSURES } from '#domain/meetings/admission';
import type { Meeting } from '#domain/model/meeting';
import { clockText, dateText, momentText } from '../../utils/timeText';
import type { BlankProps } from '../ui/Blank';

export const NO_MEETING: BlankProps = {
  icon: 'videocam-off-outline',
  title: 'Meeting not found',
  hint: 'It isn’t one of your company’s meetings. Ask the host for its dial-in number.',
};

export const NOT_ON_PLAN: BlankProps = {
  icon: 'videocam-off-outline',
  title: 'Meetings aren’t available',
  hint: `${CLOSURES.notOnPlan} Ask your admin.`,
};

export function whenText({ startsAt, listedAt, endsAt, repeat }: Meeting): string {
  if (startsAt === null) return momentText(listedAt);
  const span = `${momentText(listedAt)}–${clockText(endsAt)}`;
  if (!repeat) return span;
  const end = repeat.lastDate ? ` until ${dateText(parseISO(repeat.lastDate).getTime())}` : '';
  return `${span} · Every ${repeat.every}${end}`;
}

export function hostText({ hostId, hostName }: Meeting, userId: string): string {
  return `Hosted by ${hostId === userId ? 'you' : hostName}`;
}
