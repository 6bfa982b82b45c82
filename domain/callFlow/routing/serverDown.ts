// ─── Call flow: a caller whom the switch answered while the server was down ───

import { FAX_CALL_PREFIX } from '../../fax/transmission';
import type { Destination } from '../../model/callHandling';
import { voicemailBoxesOf } from '../../model/voicemail';
import type { EventOf } from '../../switchContract/events';
import { nameCaller } from '../flow/customers';
import { hasEvent, named, recordEvent } from '../flow/events';
import { findOwn, type Flow } from '../flow/flow';
import { markRung, missRung } from '../flow/participants';
import type { Leg, Party } from '../state/call';
import { findLeg } from '../state/selectors';
import { answerFax } from './fax/receiving';
import { boxBehind, firstAdmin } from './messageBox';
import {
  admitCaller,
  destinationOfNumber,
  findCalledNumber,
  readCaller,
  recordNumberReached,
  type ClaimedNumber,
} from './numbers';

const WITHHELD: Party = { number: '', name: null };

/** A person whose box it is has missed the call. */
async function chooseBox(
  flow: Flow,
  leg: Leg,
  line: Destination | undefined,
): Promise<string | null> {
  const { boxId = null, extension } = await boxBehind(flow, line);
  if (extension) markRung(flow, leg, extension);
  return boxId;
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
  leg.boxId ??= await chooseBox(flow, leg, destinationOfNumber(number));
  if (event.recording && !leg.boxId) {
    const admin = await firstAdmin(flow.setup, number.companyId);
    leg.boxId = await chooseBox(flow, leg, admin);
  }
  const box = await findOwn(flow, voicemailBoxesOf, leg.boxId);
  leg.recordingFor = box ? { kind: 'voicemail', boxId: box.id } : null;
  if (box) recordEvent(flow, { type: 'voicemailReached', box: named(box) });
  missRung(flow, leg);
}
