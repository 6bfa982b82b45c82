// ─── SMS: the Kannel client ──────────────────────────────────────────────────

import { Refusal } from '#domain/refusal';
import { e164Field } from '#domain/schemas/fields';
import { statusError } from '../core/failures';
import { serviceUnavailable } from '../core/log';
import { settings } from '../core/settings';

const TIMEOUT_MS = 8000;

export async function sendSms(toE164: string, text: string): Promise<void> {
  // Kannel would read a space as the start of a second recipient.
  if (!e164Field.safeParse(toE164).success) {
    throw new Refusal('invalid-argument', 'Enter a full phone number.');
  }

  const { SMS_GATEWAY_URL, SMS_USERNAME: username, SMS_PASSWORD: password } = settings();
  const query = new URLSearchParams({ username, password, to: toE164, text, charset: 'UTF-8' });
  try {
    const reply = await fetch(`${SMS_GATEWAY_URL.replace(/\/$/, '')}/cgi-bin/sendsms?${query}`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw statusError(reply.status);
  } catch (error) {
    const message = 'The text message could not be sent. Try again in a minute.';
    throw serviceUnavailable('sms', error, message);
  }
}
