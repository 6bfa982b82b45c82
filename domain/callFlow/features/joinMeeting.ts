// ─── Call features: an app dials the meeting that it has a seat in ───────────

import type { Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import { readIntent } from '../ringing/dialler';
import { connectToSeat } from '../routing/conference/seats';
import { admitDialler } from '../routing/placeCall';
import type { CodeCall } from './takeCall';

export async function joinMeeting(flow: Flow, { event, dialler }: CodeCall): Promise<Step> {
  const meetingId = readIntent(event.intent)?.meetingId;
  if (!meetingId) return hangUp('refused');

  recordEvent(flow, { type: 'serviceReached', route: 'conference' });
  return connectToSeat(flow, admitDialler(flow, event.legId, dialler), meetingId, dialler.user.id);
}
