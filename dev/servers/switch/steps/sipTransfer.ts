// ─── Stand-in switch: a transfer made with a phone's own key ─────────────────

import type { Exchange } from '../exchange';
import type { Leg, TransferTarget } from '../legs/leg';
import { pair } from './bridge';
import { startCall } from './stepLoop';

function markJoined(deskLeg: Leg, { callId, id }: Leg): void {
  deskLeg.leavings = { ...deskLeg.leavings, joinedCallId: callId, joinedLegId: id };
}

/** A blind transfer is a new call for the server to judge. An attended one just joins two calls. */
export function sipTransfer(
  exchange: Exchange,
  referrer: Leg,
  partner: Leg,
  target: TransferTarget,
): void {
  if ('number' in target) {
    startCall(exchange, partner, { to: target.number, referredBy: referrer.account });
    return referrer.hangUp();
  }

  const consultation = [...exchange.legs.values()].find(
    ({ sipCallId, account }) => sipCallId === target.sipCallId && account === referrer.account,
  );
  if (!consultation) return;
  // Completed before the second call was answered, it becomes a blind transfer.
  if (!consultation.partner) {
    consultation.hangUp();
    return sipTransfer(exchange, referrer, partner, { number: consultation.dialled ?? '' });
  }

  markJoined(referrer, consultation.partner);
  markJoined(consultation, partner);
  // Asterisk goes on recording, but keeps the newcomer out of it by playing the announcement.
  for (const leg of [partner, consultation.partner]) leg.recordFrame = undefined;
  pair(exchange, partner, consultation.partner);
  referrer.hangUp();
  consultation.hangUp();
}
