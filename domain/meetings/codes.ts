// ─── Meetings: finding one by its access code ────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import type { Collection } from '../collection';
import { MEETING_CODES, meetingsOf, type Meeting } from '../model/meeting';
import type { RateLimit } from '../model/rateWindow';

type Find = <Row>(collection: Collection<Row>, id: string) => Promise<Row | undefined>;

/** Only wrong codes are counted. Once they are used up, a right one is refused too. */
export function wrongCodeLimit(companyId: string, guesser: string): RateLimit {
  const key = `meetingCode:${companyId}:${guesser}`;
  return { key, attempts: 10, windowMs: 15 * millisecondsInMinute };
}

export async function meetingWithCode(
  find: Find,
  companyId: string,
  code: string,
): Promise<Meeting | undefined> {
  const claim = /^\d+$/.test(code) ? await find(MEETING_CODES, code) : undefined;
  return claim?.companyId === companyId ? find(meetingsOf(companyId), claim.meetingId) : undefined;
}
