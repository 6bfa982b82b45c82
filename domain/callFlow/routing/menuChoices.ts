// ─── Call flow: a menu's choices, spoken or taken for the caller ─────────────

import { DESTINATION_KINDS } from '../../admin/destinationKinds';
import {
  DIRECTORY,
  receptionistsOf,
  type AutoReceptionist,
  type Destination,
} from '../../model/callHandling';
import { extensionsOf } from '../../model/extension';
import { foldedWords } from '../../search';
import type { LocalSound } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import { findOwn, type Flow } from '../flow/flow';
import { say, spell } from '../flow/prompts';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { giveUp } from './voicemail';

/** Silences and wrong keys that a caller is allowed before the choice is made for them. */
export const MAX_MISSES = 2;

const LETTERS_SPELLED = 8;

function inKeyOrder({ menu }: AutoReceptionist): AutoReceptionist['menu'] {
  return [...menu].sort((a, b) => a.digit.localeCompare(b.digit));
}

/** Without a setting it is the lowest key, which is 0, the operator, where there is one. */
export function defaultChoiceOf(receptionist: AutoReceptionist): Destination | undefined {
  return receptionist.whenNoChoice ?? inKeyOrder(receptionist)[0];
}

export async function chooseForCaller(
  flow: Flow,
  leg: Leg,
  receptionistId: string | null,
): Promise<Next> {
  recordEvent(flow, { type: 'noChoice' });
  const receptionist = await findOwn(flow, receptionistsOf, receptionistId);
  return (receptionist && defaultChoiceOf(receptionist)) ?? giveUp(leg);
}

export function offerKey(key: LocalSound[], what: LocalSound[]): LocalSound[] {
  return [...say('dir-multi1'), ...key, ...say('dir-multi2'), ...what];
}

export function sayExtension(number: string): LocalSound[] {
  return [...say('dir-multi3'), ...spell(number)];
}

async function sayDestination(flow: Flow, { kind, target }: Destination): Promise<LocalSound[]> {
  if (kind === 'extension') {
    return sayExtension((await findOwn(flow, extensionsOf, target))?.number ?? '');
  }
  if (kind === 'directory') return spell('names');
  // The number may be somebody's own mobile, so it is not read out.
  if (kind === 'number') return spell('other');

  const place = await findOwn(flow, DESTINATION_KINDS[kind].collectionOf, target);
  const [firstWord = ''] = foldedWords(place?.name ?? '');
  return spell(firstWord.slice(0, LETTERS_SPELLED));
}

/** The menu in stock prompts, for a receptionist that has no recorded greeting. */
export async function stockMenu(flow: Flow, receptionist: AutoReceptionist): Promise<LocalSound[]> {
  const options = await Promise.all(
    inKeyOrder(receptionist).map(async (option) =>
      offerKey(spell(option.digit), await sayDestination(flow, option)),
    ),
  );
  const directory = receptionist.dialByName
    ? offerKey(say('digits/star'), await sayDestination(flow, DIRECTORY))
    : [];
  return [...say('vm-enter-num-to-call'), ...options.flat(), ...directory];
}
