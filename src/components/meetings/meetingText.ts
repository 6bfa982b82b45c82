// ─── Meetings: a meeting's time and state in words ───────────────────────────

import type { Meeting } from '#domain/model/meeting';
import { clockText, momentText } from '../../utils/timeText';
import type { BlankProps } from '../ui/Blank';

export const NO_MEETING: BlankProps = {
  icon: 'videocam-off-outline',
  title: 'Meeting not found',
  hint: 'It isn’t one of your company’s meetings. Ask the host for its dial-in number.',
};

export function whenText({ startsAt, listedAt, endsAt }: Meeting): string {
  return startsAt === null ? momentText(listedAt) : `${momentText(startsAt)}–${clockText(endsAt)}`;
}

export function hostText({ hostId, hostName }: Meeting, userId: string): string {
  return `Hosted by ${hostId === userId ? 'you' : hostName}`;
}
