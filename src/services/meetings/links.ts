// ─── Meetings: knowing one's link when it is tapped ──────────────────────────

import { readMeetingReference } from '#domain/meetings/joining';
import { meetingsOf } from '#domain/model/meeting';
import { currentAccount } from '../../stores/sessionStore';
import { fetchDocument } from '../data/documents';

/** Undefined for any other link, also one that only looks like a meeting's. */
export async function meetingIdAt(href: string): Promise<string | undefined> {
  const reference = readMeetingReference(href);
  if (!reference || 'code' in reference) return undefined;

  const meetings = meetingsOf(currentAccount().company.id);
  return (await fetchDocument(meetings, reference.meetingId).catch(() => null))?.id;
}
