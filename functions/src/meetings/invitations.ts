// ─── Meetings: who is told of a plan or its change ───────────────────────────

import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { addJob } from '../jobs/addJob';
import { ANNOUNCE_MEETING } from './announceJob';
import { everybodyInvited, headCount, narrowed, type Audience } from './audience';
import type { News } from './invitationMail';

/** To be called after the commit. Gives how many people have yet to be told. */
export type Announce = () => Promise<number>;

function addNotices(
  transaction: Transaction,
  meeting: Meeting,
  audiences: [News, Audience][],
): Announce {
  const isOnTheSpot = meeting.startsAt === null;
  const subject = { ...placeOfMeeting(meeting), revision: meeting.revision };
  const firstTries = audiences
    .filter(
      ([news, audience]) => headCount(audience) > 0 && (!isOnTheSpot || news === 'Invitation'),
    )
    .map(([news, audience]) =>
      addJob(transaction, ANNOUNCE_MEETING, { ...subject, ...audience, news }),
    );

  return async () => {
    const outcomes = await Promise.all(firstTries.map((firstTry) => firstTry()));
    return outcomes.reduce(
      (sum, unfinished) => sum + (unfinished ? headCount(unfinished.left) : 0),
      0,
    );
  };
}

export function addCancellationNotices(transaction: Transaction, meeting: Meeting): Announce {
  return addNotices(transaction, meeting, [['Cancelled', everybodyInvited(meeting)]]);
}

export function addNewLinkNotices(transaction: Transaction, meeting: Meeting): Announce {
  const guests = { ...everybodyInvited(meeting), userIds: [] };
  return addNotices(transaction, meeting, [['Updated', guests]]);
}

/** What an invitation says. Everybody is sent it again when any of this changes. */
function termsOf(meeting: Meeting): unknown[] {
  const { title, listedAt, endsAt, repeat, hostId, audioBridgeCode, e2eeOn } = meeting;
  return [
    title,
    listedAt,
    endsAt,
    repeat?.every,
    repeat?.lastDate ?? null,
    hostId,
    audioBridgeCode,
    e2eeOn,
  ];
}

export function addPlanNotices(
  transaction: Transaction,
  meeting: Meeting,
  before?: Meeting,
): Announce {
  const invited = everybodyInvited(meeting);
  const audiences: [News, Audience][] = [
    ['Invitation', narrowed(invited, 'notInvited', before)],
    ['Cancelled', narrowed(everybodyInvited(before), 'notInvited', meeting)],
  ];
  if (before && !isDeepStrictEqual(termsOf(before), termsOf(meeting))) {
    audiences.push(['Updated', narrowed(invited, 'invited', before)]);
  }
  return addNotices(transaction, meeting, audiences);
}
