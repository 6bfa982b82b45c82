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

/** The keys typed after an added or consulted party's number go out once that party answers. */
export function sendPendingKeys(turn: Turn, call: Call): void {
  const { pendingKeys, server } = call;
  if (!pendingKeys || !canSendKeys(turn, call)) return;

  const party = server?.others.find(({ remoteE164 }) => remoteE164 === pendingKeys.number);
  if (party?.state !== 'active') return;
  call.pendingKeys = null;
  press(turn, call, afterPause(pendingKeys.keys));
}
