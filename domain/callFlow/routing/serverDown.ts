// ─── Call flow: a caller whom the switch answered while the server was down ───

import { FAX_CALL_PREFIX } from '../../fax/transmission';
import { queuesOf, receptionistsOf, type Destination } from '../../model/callHandling';
import { extensionsOf } from '../../model/extension';
import { voicemailBoxesOf } from '../../model/voicemail';
import { adminsOfCompany } from '../../queries/calls';
import type { EventOf } from '../../switchContract/events';
import { nameCaller } from '../flow/customers';
import { hasEvent, named, recordEvent } from '../flow/events';
import { findOwn, type Flow, type Setup } from '../flow/flow';
import { markRung, missRung } from '../flow/participants';
import type { Leg, Party } from '../state/call';
import { findLeg } from '../state/selectors';
import { answerFax } from './fax/receiving';
import { defaultChoiceOf } from './menuChoices';
import {
  admitCaller,
  destinationOfNumber,
  findCalledNumber,
  readCaller,
  recordNumberReached,
  type ClaimedNumber,
} from './numbers';

const WITHHELD: Party = { number: '', name: null };
const DEEPEST_MENU = 5;
const ADMINS_CONSIDERED = 10;

async function boxBehind(
  flow: Flow,
  leg: Leg,
  destination: Destination | undefined,
  depth = 0,
): Promise<string | undefined> {
  switch (destination?.kind) {
    case undefined:
      return undefined;
    case 'voicemailBox':
      return destination.target;
    case 'queue':
      return (await findOwn(flow, queuesOf, destination.target))?.overflowBoxId;
    case 'extension': {
      const extension = await findOwn(flow, extensionsOf, destination.target);
      if (extension) markRung(flow, leg, extension);
      return extension?.voicemailBoxId;
    }
    case 'receptionist': {
      const receptionist = await findOwn(flow, receptionistsOf, destination.target);
      if (!receptionist || depth >= DEEPEST_MENU) return undefined;
      return boxBehind(flow, leg, defaultChoiceOf(receptionist), depth + 1);
    }
  }
}

async function firstAdmin(setup: Setup, companyId: string): Promise<Destination | undefined> {
  const admins = await setup.list(adminsOfCompany(companyId), ADMINS_CONSIDERED);
  const target = admins.find(({ extensionId }) => extensionId)?.extensionId;
  return target ? { kind: 'extension', target } : undefined;
}

/** The switch takes a fax on any number, and the sender has been told that it arrived. */
async function admitFax(flow: Flow, event: EventOf<'ended'>, number: ClaimedNumber): Promise<void> {
  if (findLeg(flow.call, event.legId)) return;

  const { companyId, route, country } = number;
  const ownerId = route === 'fax' || route === 'extension' ? number.assignedTo : null;
  const assignedTo = ownerId ?? (await firstAdmin(flow.setup, companyId))?.target ?? null;
  const asFaxNumber = { ...number, route: 'fax', assignedTo } as const;

  const leg = admitCaller(flow, event.legId, readCaller(event, country), number);
  recordEvent(flow, { type: 'serverDown' });
  recordNumberReached(flow, asFaxNumber);
  answerFax(flow, leg, asFaxNumber);
}

/** Makes sure that the call has the caller's leg, and that the leg has a box for its message. */
export async function admitTakenWhileDown(flow: Flow, event: EventOf<'ended'>): Promise<void> {
  const number = await findCalledNumber(flow.setup, event.to);
  if (!number || hasEvent(flow.call, 'serverDown')) return;
  if (event.callId.startsWith(FAX_CALL_PREFIX)) return admitFax(flow, event, number);

  // A message left there would show a colleague's personal mobile to whoever received it.
  if (number.route === 'carrierAccess') {
    if (!findLeg(flow.call, event.legId)) admitCaller(flow, event.legId, WITHHELD, number);
    return;
  }

  const known = findLeg(flow.call, event.legId);
  const leg = known ?? admitCaller(flow, event.legId, readCaller(event, number.country), number);
  if (!known) {
    await nameCaller(flow, leg.party);
    recordNumberReached(flow, number);
  }
  recordEvent(flow, { type: 'serverDown' });

  leg.activity = { kind: 'leavingMessage' };
  leg.boxId ??= (await boxBehind(flow, leg, destinationOfNumber(number))) ?? null;
  if (event.recording && !leg.boxId) {
    const admin = await firstAdmin(flow.setup, number.companyId);
    leg.boxId = (await boxBehind(flow, leg, admin)) ?? null;
  }
  const box = await findOwn(flow, voicemailBoxesOf, leg.boxId);
  leg.recordingFor = box ? { kind: 'voicemail', boxId: box.id } : null;
  if (box) recordEvent(flow, { type: 'voicemailReached', box: named(box) });
  missRung(flow, leg);
}
