// ─── Call flow: finding a person by the letters of their name ────────────────

import type { Extension } from '../../model/extension';
import { extensionsWithKeypadKey } from '../../queries/directory';
import { byName, foldedWords, keypadKeyOf } from '../../search';
import type { LocalSound } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { startAfresh } from '../flow/legs';
import { say, spell } from '../flow/prompts';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { chooseForCaller, MAX_MISSES, offerKey, sayExtension } from './menuChoices';

const LETTERS_ASKED = 3;
const MOST_LETTERS = 8;
const KEY_SECONDS = 3;
const PAGE_SIZE = 8;
const MORE_KEY = '9';
const MAX_MATCHES = 5 * PAGE_SIZE;
const LETTERS_SPELLED_PER_WORD = 4;

interface Search {
  /** The menu that chooses for a caller who finds nobody. */
  receptionistId: string | null;
  misses: number;
}

function askForName(
  leg: Leg,
  { receptionistId, misses }: Search,
  apology: LocalSound[] = [],
): Next {
  leg.activity = { kind: 'spellingName', receptionistId, misses };
  const sounds = [
    ...apology,
    ...say('dir-pls-enter'),
    ...spell(String(LETTERS_ASKED)),
    ...say('dir-firstlast', 'silence/3'),
  ];
  return { do: 'gather', sounds, maxDigits: MOST_LETTERS, seconds: KEY_SECONDS };
}

async function tryAgain(
  flow: Flow,
  leg: Leg,
  search: Search,
  apology: LocalSound[],
): Promise<Next> {
  if (search.misses >= MAX_MISSES) return chooseForCaller(flow, leg, search.receptionistId);
  return askForName(leg, { ...search, misses: search.misses + 1 }, apology);
}

async function findMatches({ setup, call }: Flow, key: string): Promise<Extension[]> {
  const matches = await setup.list(extensionsWithKeypadKey(call.companyId, key), MAX_MATCHES);
  return [...matches].sort(byName);
}

function pageOf(matches: Extension[], page: number): Extension[] {
  return matches.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
}

/** The switch has no speech synthesis, so it spells the start of the first and last names. */
function sayPerson({ name, number }: Extension): LocalSound[] {
  const [first = '', ...rest] = foldedWords(name);
  const starts = [first, rest.at(-1) ?? ''].map((word) => word.slice(0, LETTERS_SPELLED_PER_WORD));
  return [...spell(starts.join('')), ...sayExtension(number)];
}

function offerMatches(
  leg: Leg,
  choice: Search & { key: string; page: number },
  matches: Extension[],
): Next {
  leg.activity = { ...choice, kind: 'choosingName' };
  const people = pageOf(matches, choice.page).flatMap((extension, index) =>
    offerKey(spell(String(index + 1)), sayPerson(extension)),
  );
  const more = matches.length > PAGE_SIZE ? say('dir-multi9') : [];
  return { do: 'gather', sounds: [...people, ...more], maxDigits: 1, seconds: 2 * KEY_SECONDS };
}

function putThrough(leg: Leg, extension: Extension): Next {
  startAfresh(leg);
  return { kind: 'extension', target: extension.id };
}

async function lookUp(flow: Flow, leg: Leg, search: Search, digits: string): Promise<Next> {
  const key = keypadKeyOf(digits);
  const matches = await findMatches(flow, key);
  if (matches.length > 1) return offerMatches(leg, { ...search, key, page: 0 }, matches);
  if (matches[0]) return putThrough(leg, matches[0]);
  return tryAgain(flow, leg, search, say('dir-nomatch'));
}

/** `typedAhead` is what a caller who knows the way keyed straight after the star. */
export async function openDirectory(
  flow: Flow,
  leg: Leg,
  receptionistId: string | null,
  typedAhead: string,
): Promise<Next> {
  recordEvent(flow, { type: 'dialledByName' });
  const search = { receptionistId, misses: 0 };
  return typedAhead ? lookUp(flow, leg, search, typedAhead) : askForName(leg, search);
}

export function reachDirectory(flow: Flow, leg: Leg): Promise<Next> {
  const { activity } = leg;
  return openDirectory(flow, leg, activity.kind === 'inMenu' ? activity.receptionistId : null, '');
}

export const spellingName: Behaviour<'spellingName'> = {
  finished: (flow, leg, search, { digits }) =>
    digits ? lookUp(flow, leg, search, digits) : tryAgain(flow, leg, search, []),
};

export const choosingName: Behaviour<'choosingName'> = {
  async finished(flow, leg, choice, { digits }) {
    const matches = await findMatches(flow, choice.key);
    if (digits === MORE_KEY && matches.length > PAGE_SIZE) {
      const page = (choice.page + 1) % Math.ceil(matches.length / PAGE_SIZE);
      return offerMatches(leg, { ...choice, page }, matches);
    }

    const chosen = pageOf(matches, choice.page)[Number(digits) - 1];
    if (chosen) return putThrough(leg, chosen);
    return tryAgain(flow, leg, choice, digits ? say('pm-invalid-option') : []);
  },
};
