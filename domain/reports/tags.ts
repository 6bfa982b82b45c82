// ─── Reports: naming the calls behind a figure ───────────────────────────────

import type { Counter } from '../model/report';

export interface CallFilter {
  counter: Counter;
  /** Without one, the whole company. */
  subject?: string;
  /** Monday is "1". These two narrow only the whole company's missed calls. */
  weekday?: string;
  /** From "00" to "23". */
  hour?: string;
}

export const COUNTER_NAMES: Record<Counter, string> = {
  calls: 'All calls',
  incoming: 'Calls in',
  answered: 'Answered',
  missed: 'Missed',
  rungBack: 'Rung back',
  notRungBack: 'Not rung back',
  gaveUp: 'Gave up',
  voicemail: 'Left a message',
  joined: 'Joined',
  outgoing: 'Calls out',
  internal: 'Between colleagues',
  talked: 'Conversations',
};

export const COUNTERS = Object.keys(COUNTER_NAMES) as Counter[];

export function tagOf({ counter, subject, weekday, hour }: CallFilter): string {
  return [counter, subject, weekday, hour].join('|');
}
