// ─── Schemas: a voicemail PIN ────────────────────────────────────────────────

import { z } from 'zod';

import { PIN_DIGITS } from '../model/voicemail';
import { plainText } from '../pasted';

function isEasyToGuess(pin: string): boolean {
  return new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}

export const pinField = z
  .string()
  .overwrite(plainText)
  .regex(/^\d*$/, 'Use digits only.')
  .min(PIN_DIGITS.fewest, `Use at least ${PIN_DIGITS.fewest} digits.`)
  .max(PIN_DIGITS.most, `Use at most ${PIN_DIGITS.most} digits.`)
  .refine((pin) => !isEasyToGuess(pin), 'That is too easy to guess. Avoid runs and repeats.');
