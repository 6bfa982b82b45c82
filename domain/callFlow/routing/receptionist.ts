// ─── Call flow: the auto-receptionist ────────────────────────────────────────

import { localTimeOf } from '../../localTime';
import { receptionistsOf, type AutoReceptionist } from '../../model/callHandling';
import { closureAt } from '../../openingHours';
import type { Sound, Step } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import { companyOf, findOwn, type Behaviour, type Flow } from '../flow/flow';
import { startAfresh } from '../flow/legs';
import { say } from '../flow/prompts';
import { findExtension } from '../ringing/dialledNumbers';
import type { ActivityOf, Next } from '../state/activity';
import type { Leg } from '../state/call';
import { openDirectory } from './dialByName';
import { greetingSounds } from './greetings';
import { chooseForCaller, MAX_MISSES, stockMenu } from './menuChoices';
import { giveUp } from './voicemail';

const LONGEST_EXTENSION = 5;
/** A menu key may also begin an extension, so it takes effect only after this pause. */
const KEY_SECONDS = 2;

type Visit = Omit<ActivityOf<'inMenu'>, 'kind'>;

function listen(leg: Leg, visit: Visit, sounds: Sound[]): Step {
  leg.activity = { kind: 'inMenu', ...visit };
  return { do: 'gather', sounds, maxDigits: LONGEST_EXTENSION, seconds: KEY_SECONDS };
}

async function offerMenu(
  flow: Flow,
  leg: Leg,
  receptionist: AutoReceptionist,
  { misses, apology }: { misses: number; apology: Sound[] },
): Promise<Step> {
  const stock = await stockMenu(flow, receptionist);
  const menu = (await greetingSounds(flow, receptionist.greetingId, stock)) ?? stock;
  const visit = { receptionistId: receptionist.id, closed: false, misses };
  return listen(leg, visit, [...apology, ...menu, ...say('silence/3')]);
}

export async function reachReceptionist(flow: Flow, leg: Leg, id: string): Promise<Next> {
  const [receptionist, { timeZone }] = await Promise.all([
    findOwn(flow, receptionistsOf, id),
    companyOf(flow),
  ]);
  if (!receptionist) return giveUp(leg);

  recordEvent(flow, { type: 'menuReached', menu: named(receptionist) });
  leg.origin.via = receptionist.name;
  const closure = closureAt(receptionist, localTimeOf(flow.at, timeZone));
  if (!closure) return offerMenu(flow, leg, receptionist, { misses: 0, apology: [] });

  recordEvent(flow, { type: 'closed', reason: closure });
  const stock = say('dialfinch/closed');
  const greeting = await greetingSounds(flow, receptionist.closedGreetingId, stock);
  return listen(leg, { receptionistId: id, closed: true, misses: 0 }, greeting ?? stock);
}

/** Keys only ever name a place inside the company, so no caller can dial out. */
async function dialExtension(flow: Flow, leg: Leg, digits: string): Promise<Next | undefined> {
  const extension = await findExtension(flow, digits);
  if (!extension) return undefined;
  recordEvent(flow, { type: 'extensionKeyed', number: digits });
  startAfresh(leg);
  return { kind: 'extension', target: extension.id };
}

function apologyFor(digits: string): Sound[] {
  if (!digits) return [];
  return say(digits.length === 1 ? 'pm-invalid-option' : 'pbx-invalid');
}

export const inMenu: Behaviour<'inMenu'> = {
  async finished(flow, leg, { receptionistId, closed, misses }, { digits }) {
    const receptionist = await findOwn(flow, receptionistsOf, receptionistId);
    if (!receptionist) return giveUp(leg);

    const dialled = await dialExtension(flow, leg, digits);
    if (dialled) return dialled;
    if (closed) return receptionist.whenClosed ?? giveUp(leg);

    const option = receptionist.menu.find(({ digit }) => digit === digits);
    if (option) {
      recordEvent(flow, { type: 'menuKey', key: digits });
      startAfresh(leg);
      return option;
    }
    if (receptionist.dialByName && digits.startsWith('*')) {
      return openDirectory(flow, leg, receptionistId, digits.slice(1));
    }

    if (misses >= MAX_MISSES) return chooseForCaller(flow, leg, receptionistId);
    return offerMenu(flow, leg, receptionist, { misses: misses + 1, apology: apologyFor(digits) });
  },
};
