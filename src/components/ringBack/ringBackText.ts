// ─── Ringing back: an entry in words ─────────────────────────────────────────

import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Named } from '#domain/model/callEvent';
import type { Returned } from '#domain/model/callRecord';
import type { Closing, ClosingReason, Miss, RingBack } from '#domain/model/ringBack';
import { claimAt } from '#domain/ringBack/handling';
import { countText } from '../../utils/countText';
import { clockText, dayText } from '../../utils/timeText';

export const HOW_MISSED: Record<Miss['how'], string> = {
  missed: 'Missed',
  voicemail: 'Left a message',
  gaveUpInQueue: 'Gave up waiting',
  gaveUpInMenu: 'Hung up in the menu',
  asked: 'Asked to be rung back',
};

export const REASONS: Record<ClosingReason, string> = {
  dealtWith: 'Dealt with another way',
  unreachable: 'Couldn’t reach them',
  wrongNumber: 'Wrong number',
  unwanted: 'Sales or nuisance call',
};

function whenText(at: number): string {
  const day = dayText(at);
  if (day === 'Today') return `at ${clockText(at)}`;
  return `at ${clockText(at)} ${day === 'Yesterday' ? 'yesterday' : `on ${day}`}`;
}

export function returnedText({ by, at }: Returned): string {
  return `Returned by ${by.name} ${whenText(at)}`;
}

export function closingText(closing: Closing): string {
  if (!('reason' in closing)) return returnedText(closing);
  return `${REASONS[closing.reason]}. Closed by ${closing.by.name} ${whenText(closing.at)}`;
}

/** Names a request to be rung back, or a voicemail, in preference to a later missed call. */
export function triesText({ misses, tries }: RingBack): string {
  const telling = misses.find(({ how }) => how === 'asked' || how === 'voicemail') ?? misses[0];
  const lines = new Set(misses.flatMap(({ lineName }) => lineName ?? []));
  return [
    lines.size > 0 && `For ${[...lines].join(', ')}`,
    telling && HOW_MISSED[telling.how],
    tries > 1 && `${tries}\u00a0calls`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function isOverdue({ dueAt }: RingBack, now: number): boolean {
  return dueAt !== null && dueAt <= now;
}

function roughLength(minutes: number): string {
  if (minutes < 1) return 'under a minute';
  if (minutes < minutesInHour) return countText(Math.floor(minutes), 'minute');
  if (minutes < minutesInDay) return countText(Math.floor(minutes / minutesInHour), 'hour');
  return countText(Math.floor(minutes / minutesInDay), 'day');
}

export function waitText(entry: RingBack, now: number): string {
  const length = roughLength((now - entry.waitingSince) / millisecondsInMinute);
  return isOverdue(entry, now) ? `Overdue, waiting ${length}` : `Waiting ${length}`;
}

/** Undefined while nobody has it. */
export function handlingText(
  entry: RingBack,
  ownId: string | null,
  now: number,
): string | undefined {
  const { liveCall, assignee } = entry;
  const claim = claimAt(entry, now);
  const who = ({ id, name }: Named): string => (id === ownId ? 'you' : name);

  if (liveCall) return `On the phone with ${who(liveCall.by)} now`;
  if (claim?.dialled) return `Rung by ${who(claim.by)} ${whenText(claim.at)}`;
  if (claim) return `Claimed by ${who(claim.by)}`;
  return assignee ? `Assigned to ${who(assignee)}` : undefined;
}
