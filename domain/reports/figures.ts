// ─── Reports: each figure, and what it means ─────────────────────────────────

import type { Counter, Counts, SubjectKind } from '../model/report';
import { COUNTER_NAMES } from './tags';

export interface Figure {
  name: string;
  definition: string;
  unit: 'calls' | 'seconds';
  /** The calls behind it. */
  counter: Counter;
  /** Null for an average of no calls. */
  valueIn(counts: Counts): number | null;
  /** Puts the value in proportion. */
  remarkOn?(counts: Counts): string | undefined;
  isBetterLow?: true;
}

function count(counter: Counter, definition: string, more?: Partial<Figure>): Figure {
  const valueIn = (counts: Counts): number => counts[counter] ?? 0;
  return { name: COUNTER_NAMES[counter], definition, unit: 'calls', counter, valueIn, ...more };
}

function average(seconds: number = 0, calls: number = 0): number | null {
  return calls > 0 ? Math.round(seconds / calls) : null;
}

/** Rounded down, so that 100% means every call. */
function percent(words: string, part: number = 0, whole: number = 0): string | undefined {
  return whole > 0 ? `${Math.floor((100 * part) / whole)}% ${words}` : undefined;
}

const INCOMING = count('incoming', 'Calls from outside, each counted once.');
const ANSWERED = count('answered', 'A person picked up.', {
  remarkOn: ({ answered, incoming }) => percent('of calls in', answered, incoming),
});
const MISSED = count('missed', 'Nobody picked up, even if they left a message.', {
  isBetterLow: true,
});
const RUNG_BACK = count('rungBack', 'You have spoken since, whoever rang.', {
  remarkOn: ({ rungBack, missed }) => percent('of missed', rungBack, missed),
});
const NOT_RUNG_BACK = count('notRungBack', 'Missed, with no conversation since.');
const GAVE_UP = count('gaveUp', 'Hung up in a menu or a queue.');
const VOICEMAIL = count('voicemail', 'Missed calls that left a voicemail.');
const OUTGOING = count('outgoing', 'Calls to outside numbers, answered or not.');
const INTERNAL = count('internal', 'Calls within the company.');

const RING_BACK_TIME: Figure = {
  name: 'Time to ring back',
  definition: 'The average from a missed call to speaking, nights included.',
  unit: 'seconds',
  counter: 'rungBack',
  valueIn: ({ ringBackSec, rungBack }) => average(ringBackSec, rungBack),
  remarkOn: (counts) => percent('within an hour', counts.rungBackInAnHour, counts.rungBack),
  isBetterLow: true,
};

export const WAIT: Figure = {
  name: 'Average wait',
  definition: 'Until a person picked up, menus included.',
  unit: 'seconds',
  counter: 'answered',
  valueIn: ({ waitSec, answered }) => average(waitSec, answered),
  isBetterLow: true,
};

const TALK: Figure = {
  name: 'Talk time',
  definition: 'All conversations added up, hold included.',
  unit: 'seconds',
  counter: 'talked',
  valueIn: ({ talkSec = 0 }) => talkSec,
};

export const HEADLINE_FIGURES = [INCOMING, ANSWERED, MISSED, RUNG_BACK, RING_BACK_TIME];

export const FURTHER_FIGURES = [NOT_RUNG_BACK, GAVE_UP, VOICEMAIL, WAIT, TALK, OUTGOING, INTERNAL];

export const COMPANY_FIGURES = [...HEADLINE_FIGURES, ...FURTHER_FIGURES];

interface SubjectLook {
  name: string;
  definition: string;
  figures: Figure[];
}

export const SUBJECTS: Record<SubjectKind, SubjectLook> = {
  line: {
    name: 'Line',
    definition: 'The menu, queue, person or voicemail box that a caller reached first.',
    figures: [...HEADLINE_FIGURES, NOT_RUNG_BACK, GAVE_UP, VOICEMAIL, WAIT, TALK],
  },
  queue: {
    name: 'Queue',
    definition: 'Every outside caller who joined it, however they got there.',
    figures: [
      INCOMING,
      { ...ANSWERED, definition: 'Picked up while in this queue.' },
      { ...MISSED, definition: 'Left this queue unanswered, wherever they went next.' },
      { ...GAVE_UP, definition: 'Hung up while in this queue.' },
      { ...WAIT, definition: 'In this queue, until a person picked up.' },
      TALK,
    ],
  },
  person: {
    name: 'Person',
    definition: 'A transferred call counts for whoever answered it first.',
    figures: [
      count('answered', 'Outside calls that they picked up first.'),
      { ...MISSED, definition: 'Calls to their extension that nobody picked up.' },
      count('joined', 'A colleague’s calls that they took over or helped with.'),
      OUTGOING,
      INTERNAL,
      WAIT,
      { ...TALK, definition: 'Their own time on calls, hold included.' },
    ],
  },
};

export const SUBJECT_KINDS = Object.keys(SUBJECTS) as SubjectKind[];

export function kindOfSubject(subject: string | undefined): SubjectKind | undefined {
  return SUBJECT_KINDS.find((kind) => subject?.startsWith(`${kind}_`));
}
