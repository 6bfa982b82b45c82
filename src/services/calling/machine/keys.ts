// ─── Call machine: sending keypad tones ──────────────────────────────────────

import { afterPause } from '../../../utils/postDial';
import type { Call } from './call';
import type { Turn } from './turn';

/** JsSIP would end the call over a key that it could not send. */
function canSendKeys(turn: Turn, { phase, hasLeg }: Call): boolean {
  return phase === 'connected' && hasLeg && turn.line === 'ready';
}

export function press(turn: Turn, call: Call, keys: string): void {
  if (canSendKeys(turn, call)) turn.effects.push({ do: 'sendKeys', id: call.id, keys });
}

export function sendPostDial(turn: Turn, call: Call): void {
  const { postDial: keys, number, hasLeg, server } = call;
  if (!keys) return;
  if (hasLeg && server?.announcementDue) call.pendingKeys = { number, keys };
  else press(turn, call, afterPause(keys));
}

/** The keys typed after a party's number go out once that party has answered and can hear them. */
export function sendPendingKeys(turn: Turn, call: Call): void {
  const { pendingKeys, server } = call;
  if (!pendingKeys || !server || server.announcementDue || !canSendKeys(turn, call)) return;

  const party = [...server.others, server].find(
    ({ remoteE164 }) => remoteE164 === pendingKeys.number,
  );
  if (party?.state !== 'active') return;
  call.pendingKeys = null;
  press(turn, call, afterPause(pendingKeys.keys));
}
