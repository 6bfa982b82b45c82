// ─── Ringing back: the entry that follows from a ledger and today’s set-up ───

import { millisecondsInDay } from 'date-fns/constants';

import { answerersOf } from '../answerers';
import { extensionsOf } from '../model/extension';
import { destinationOf, PHONE_NUMBERS } from '../model/phoneNumber';
import {
  KEPT_AFTER_CLOSING_DAYS,
  type Handling,
  type Miss,
  type RingBack,
  type RingBackLedger,
} from '../model/ringBack';
import { dueAtOf, type SetupReader } from './deadline';
import { reopenerOf } from './handling';
import { standingOf } from './ledger';

const MISSES_SHOWN = 10;

const UNHANDLED: Handling = { claim: null, assignee: null, liveCall: null, adminsAlerted: false };

/** The latest tries, and the latest messages even if many tries have followed them. */
function shownOf(misses: Miss[]): Miss[] {
  const messages = misses.filter(({ message }) => message).slice(-MISSES_SHOWN);
  const shown = new Set([...messages, ...misses.slice(-MISSES_SHOWN)]);
  return misses.filter((miss) => shown.has(miss)).reverse();
}

/** If the lines have gone, as a leaver's does, it falls to whoever answers the number now. */
async function sharersOf(setup: SetupReader, companyId: string, misses: Miss[]): Promise<string[]> {
  const find = setup.find.bind(setup);
  const ids = await answerersOf(find, companyId, ...misses.flatMap(({ lines }) => lines));
  const dialled = misses.at(-1)?.businessE164;
  if (ids.length > 0 || !dialled) return ids;

  const number = await find(PHONE_NUMBERS, dialled);
  const line = number && destinationOf(number);
  return line ? answerersOf(find, companyId, line) : [];
}

/** Somebody who has left, or given up the extension, is no longer its assignee. */
async function stillHandled(
  setup: SetupReader,
  companyId: string,
  { claim, assignee, liveCall, adminsAlerted }: Handling,
): Promise<Handling> {
  const extension = assignee && (await setup.find(extensionsOf(companyId), assignee.id));
  const isHere = extension?.userId === assignee?.userId;
  return { claim, assignee: isHere ? assignee : null, liveCall, adminsAlerted };
}

/** Undefined for a number that has never been missed. */
export async function entryOf(
  setup: SetupReader,
  { id, companyId }: Pick<RingBack, 'id' | 'companyId'>,
  ledger: RingBackLedger,
  handledSoFar: Handling = UNHANDLED,
): Promise<RingBack | undefined> {
  const { misses, closing = null } = standingOf(ledger);
  const [first, last] = [misses[0], misses.at(-1)];
  if (!first || !last) return undefined;

  const [answererIds, dueAt, handling] = await Promise.all([
    sharersOf(setup, companyId, misses),
    closing ? null : dueAtOf(setup, companyId, misses),
    closing ? UNHANDLED : stillHandled(setup, companyId, handledSoFar),
  ]);
  const involved = handling.assignee ?? reopenerOf(closing);

  return {
    id,
    companyId,
    isOpen: !closing,
    misses: shownOf(misses),
    tries: misses.length,
    waitingSince: first.at,
    lastMissedAt: last.at,
    readerIds: [...new Set(answererIds.concat(involved?.id ?? []))],
    dueAt,
    alertAt: handling.adminsAlerted ? null : dueAt,
    ...handling,
    closing,
    closedAt: closing?.at ?? null,
    ...(closing && {
      expireAt: new Date(closing.at + KEPT_AFTER_CLOSING_DAYS * millisecondsInDay),
    }),
  };
}
