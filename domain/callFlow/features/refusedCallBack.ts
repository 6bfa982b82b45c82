// ─── Call features: logging a carrier call that was refused before it rang ───

import type { Refusal } from '../../refusal';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import type { Dialler } from '../ringing/dialler';

/** Gives it the row and the record that the same number would get in a VoIP call. */
export function logRefusedCallBack(
  flow: Flow,
  { user, extension }: Dialler,
  to: string,
  { code, message }: Refusal,
): void {
  // These concern the user's own set-up or the service, and not the number.
  const isCall = code !== 'failed-precondition' && code !== 'unavailable';
  if (!isCall || flow.call.legs.length > 0) return;

  flow.call.companyId = user.companyId;
  ensureParticipant(flow, extension, { direction: 'out', remote: { number: to, name: null } });
  addLeg(flow, {
    id: flow.call.id,
    role: 'caller',
    party: partyOf(extension),
    extensionId: extension.id,
    device: 'mobile',
    endedAt: flow.at,
  });
  recordEvent(flow, { type: 'dialled', via: 'callBack' }, extension.id);
  recordEvent(flow, { type: 'refused', code, message }, extension.id);
}
