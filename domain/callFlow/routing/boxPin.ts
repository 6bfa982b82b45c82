// ─── Call flow: checking the PIN of a voicemail box ──────────────────────────

import { pinGuessesAt, voicemailPinsOf } from '../../model/voicemailPin';
import { findOwn, type Flow } from '../flow/flow';
import { countGuess } from '../flow/guesses';

export type PinVerdict = 'correct' | 'wrong' | 'locked' | 'unset';

export async function checkBoxPin(flow: Flow, boxId: string, pin: string): Promise<PinVerdict> {
  const stored = await findOwn(flow, voicemailPinsOf, boxId);
  if (!stored) return 'unset';

  const isRight = await countGuess(
    flow,
    pinGuessesAt(boxId),
    async () => (await flow.setup.hashCode(pin, stored.salt)) === stored.pinHash,
  );
  if (isRight === 'locked') return 'locked';
  return isRight ? 'correct' : 'wrong';
}
