// ─── Call flow: the auto-receptionist ────────────────────────────────────────

import {
  hasClosedHours,
  receptionistsOf,
  type AutoReceptionist,
  type Destination,
} from '../../model/callHandling';
import type { Sound, Step } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import { companyOf, findOwn, type Behaviour, type Flow } from '../flow/flow';
import { startAfresh } from '../flow/legs';
import { say } from '../flow/prompts';
import { readAhead } from '../flow/readAhead';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { findClosing, sayClosed } from './closed';
import { openDirectory } from './dialByName';
import { greetingSounds } from './greetings';
import { dialExtension, listenForKeys } from './keyedExtension';
import { chooseForCaller, MAX_MISSES, stockMenu } from './menuChoices';
import { voicemailBehind } from './messageBox';
import { giveUp } from './voicemail';

async function offerMenu(
  flow: Flow,
  leg: Leg,
  receptionist: AutoReceptionist,
  { misses, apology }: { misses: number; apology: Sound[] },
): Promise<Step> {
  const stock = await stockMenu(flow, receptionist);
  const menu = (await greetingSounds(flow, receptionist.greetingId, stock)) ?? stock;
  leg.activity = { kind: 'inMenu', receptionistId: receptionist.id, misses };
  return listenForKeys([...apology, ...menu, ...say('silence/3')]);
}

/** Nobody may have thought of closing one that is open at all hours, so by default it takes a message. */
async function closedDestinationOf(
  flow: Flow,
  receptionist: AutoReceptionist,
): Promise<Destination | null> {
  const { id, whenClosed } = receptionist;
  if (whenClosed || hasClosedHours(receptionist)) return whenClosed;
  return voicemailBehind(flow, { kind: 'receptionist', target: id });
}

export async function reachReceptionist(flow: Flow, leg: Leg, id: string): Promise<Next> {
  readAhead(companyOf(flow));
  const receptionist = await findOwn(flow, receptionistsOf, id);
  if (!receptionist) return giveUp(leg);

  recordEvent(flow, { type: 'menuReached', menu: named(receptionist) });
  leg.origin.via = receptionist.name;
  const closing = await findClosing(flow, leg, receptionist);
  if (!closing) return offerMenu(flow, leg, receptionist, { misses: 0, apology: [] });

  return sayClosed(flow, leg, closing, await closedDestinationOf(flow, receptionist));
}

function apologyFor(digits: string): Sound[] {
  if (!digits) return [];
  return say(digits.length === 1 ? 'pm-invalid-option' : 'pbx-invalid');
}

export const inMenu: Behaviour<'inMenu'> = {
  async finished(flow, leg, { receptionistId, misses }, { digits }) {
    const receptionist = await findOwn(flow, receptionistsOf, receptionistId);
    if (!receptionist) return giveUp(leg);

    const dialled = await dialExtension(flow, leg, digits);
    if (dialled) return dialled;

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
