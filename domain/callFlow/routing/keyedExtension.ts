// ─── Call flow: a caller who keys in an extension ────────────────────────────

import type { Sound, Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { startAfresh } from '../flow/legs';
import { findExtension } from '../ringing/dialledNumbers';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';

const LONGEST_EXTENSION = 5;
/** A menu key may also begin an extension, so it takes effect only after this pause. */
const KEY_SECONDS = 2;

export function listenForKeys(sounds: Sound[]): Step {
  return { do: 'gather', sounds, maxDigits: LONGEST_EXTENSION, seconds: KEY_SECONDS };
}

/** The digits are only ever looked up among extensions, so no caller can dial out. */
export async function dialExtension(
  flow: Flow,
  leg: Leg,
  digits: string,
): Promise<Next | undefined> {
  const extension = await findExtension(flow, digits);
  if (!extension) return undefined;
  recordEvent(flow, { type: 'extensionKeyed', number: digits });
  startAfresh(leg);
  return { kind: 'extension', target: extension.id };
}
