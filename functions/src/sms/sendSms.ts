// ─── SMS: the Kannel client ──────────────────────────────────────────────────

import { Refusal } from '#domain/refusal';
import { e164Field } from '#domain/schemas/fields';
import { sizeOfText } from '#domain/texts/parts';
import { statusError } from '../core/failures';
import { serviceUnavailable } from '../core/log';
import { pathAt } from '../core/pathAt';
import { settings } from '../core/settings';

const TIMEOUT_MS = 8000;
const CODINGS = { gsm: '0', ucs2: '2' };

/** `extras` are further parameters of sendsms. `queued`: Kannel's link to the carrier is down. */
export async function submitSms(
  to: string,
  text: string,
  extras: Record<string, string> = {},
): Promise<'sent' | 'queued'> {
  const { SMS_GATEWAY_URL, SMS_USERNAME: username, SMS_PASSWORD: password } = settings();
  const content = { text, charset: 'UTF-8', coding: CODINGS[sizeOfText(text).encoding] };
  const query = new URLSearchParams({ username, password, to, ...content, ...extras });
  const reply = await fetch(pathAt(SMS_GATEWAY_URL, `/cgi-bin/sendsms?${query}`), {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = await reply.text();
  if (!reply.ok) throw statusError(reply.status);
  return answer.startsWith('3:') ? 'queued' : 'sent';
}

/** For the service's own messages, such as codes, which go from the gateway's default sender. */
export async function sendSms(toE164: string, text: string): Promise<void> {
  // Kannel would read a space as the start of a second recipient.
  if (!e164Field.safeParse(toE164).success) {
    throw new Refusal('invalid-argument', 'Enter a full phone number.');
  }

  try {
    await submitSms(toE164, text);
  } catch (error) {
    const message = 'The text message could not be sent. Try again in a minute.';
    throw serviceUnavailable('sms', error, message);
  }
}
