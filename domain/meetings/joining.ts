// ─── Meetings: codes, links and the words of an invitation ───────────────────

import type { Meeting } from '../model/meeting';
import { codeIn } from '../pasted';

export const CODE_LENGTH = 8;

const LINK = /\/meeting\/([\da-f-]{36})(?![\w-])/i;

export type MeetingReference = { code: string } | { meetingId: string };

/** Reads a typed ID, a link, or a whole pasted invitation. */
export function readMeetingReference(text: string): MeetingReference | undefined {
  const meetingId = LINK.exec(text)?.[1];
  if (meetingId) return { meetingId: meetingId.toLowerCase() };

  const code = codeIn(text, CODE_LENGTH);
  return code ? { code } : undefined;
}

export function displayCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** With `guestLink` they are for somebody outside the company. */
export function joiningInstructions(
  meeting: Meeting,
  dialInNumbers: string[],
  guestLink?: string,
): string {
  const code = displayCode(meeting.audioBridgeCode);
  const byLink = guestLink
    ? `Join in your browser, with no account: ${guestLink}`
    : `Join in Dialfinch: ${meeting.link}\nMeeting ID: ${code}`;
  if (meeting.e2eeOn) return `${byLink}\n\nIt is end-to-end encrypted, so nobody can dial in.`;
  if (dialInNumbers.length === 0) return byLink;
  return `${byLink}\n\nOr call ${dialInNumbers.join(' or ')} from any phone.\nAccess code: ${code}`;
}
