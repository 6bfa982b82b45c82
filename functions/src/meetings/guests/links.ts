// ─── Guests: a meeting’s guest link ──────────────────────────────────────────

import { randomBytes } from 'node:crypto';

import { guestLinkAt, SECRET_BYTES } from '#domain/meetings/guestLink';
import { guestLinksOf } from '#domain/model/guest';
import { placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { database, findRow, refTo } from '../../core/database';
import { settings } from '../../core/settings';

const SECRETS_KEPT = 20;

async function linkOf(meeting: Meeting, { replace }: { replace: boolean }): Promise<string> {
  const { id, companyId } = meeting;
  const links = guestLinksOf(companyId);
  const secret = await database.runTransaction(async (transaction) => {
    const earlier = (await findRow(links, id, transaction))?.secrets ?? [];
    if (earlier[0] && !replace) return earlier[0];

    const fresh = randomBytes(SECRET_BYTES).toString('hex');
    const secrets = [fresh, ...earlier].slice(0, SECRETS_KEPT);
    transaction.set(refTo(links, id), { ...placeOfMeeting(meeting), id, secrets });
    return fresh;
  });
  return guestLinkAt(settings().APP_URL, secret);
}

/** A meeting gets its link when it is first asked for. */
export function guestLinkOf(meeting: Meeting): Promise<string> {
  return linkOf(meeting, { replace: false });
}

export function replaceGuestLink(meeting: Meeting): Promise<string> {
  return linkOf(meeting, { replace: true });
}
