// ─── Call features: an app dials the meeting that it has a seat in ───────────

import type { EventOf } from '../../switchContract/events';
import { SERVICE_CODES } from '../../switchContract/sipHeaders';
import type { Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { findAccount, readIntent } from '../ringing/dialler';
import { connectToSeat } from '../routing/conference/seats';
import { admitDialler } from '../routing/placeCall';
import type { CodeCall } from './takeCall';

export async function joinMeeting(flow: Flow, { event, dialler }: CodeCall): Promise<Step> {
  const meetingId = readIntent(event.intent)?.meetingId;
  if (!meetingId) return hangUp('refused');

  recordEvent(flow, { type: 'serviceReached', route: 'conference' });
  return connectToSeat(flow, admitDialler(flow, event.legId, dialler), meetingId, dialler.user.id);
}

/** Takes a guest into their own meeting. Any other account that has no user is refused. */
export async function joinAsGuest(flow: Flow, event: EventOf<'start'>): Promise<Step> {
  const account = await findAccount(flow, event.account);
  if (!account?.guestOfMeetingId || event.to !== SERVICE_CODES.meeting) return hangUp('refused');

  flow.call.companyId = account.companyId;
  const party = { number: '', name: 'Guest' };
  const leg = addLeg(flow, {
    id: event.legId,
    role: 'caller',
    party,
    extensionId: null,
    device: 'app',
  });
  recordEvent(flow, { type: 'serviceReached', route: 'conference' });
  return connectToSeat(flow, leg, account.guestOfMeetingId, account.userId);
}
