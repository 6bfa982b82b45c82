// ─── Texts: asking Kannel for delivery reports, and reading them ─────────────

import { settings } from '../core/settings';
import type { Outcome, TextAttempt } from './textWrites';

/** With SMS_EVENTS_SECRET as its password. */
const GATEWAY_LOGIN = 'kannel';

export function gatewayAuthorization(secret: string): string {
  return `Basic ${btoa(`${GATEWAY_LOGIN}:${secret}`)}`;
}

/** By Kannel's type of report. Each is also one bit of `dlr-mask`. */
export const REPORTED_OUTCOMES: ReadonlyMap<number, Outcome> = new Map([
  [1, { status: 'delivered' }],
  [2, { status: 'failed', failure: 'It didn’t reach their phone. Is this a mobile number?' }],
  [4, { status: 'sent' }],
  [8, { status: 'sent' }],
  [16, { status: 'failed', failure: 'The carrier refused it.' }],
]);

/** The parameters of sendsms that bring reports back. Kannel puts the type in place of %d. */
export function reportRequest({ companyId, textId, attempt }: TextAttempt): Record<string, string> {
  const { SMS_EVENTS_URL, SMS_EVENTS_SECRET } = settings();
  if (!SMS_EVENTS_URL || !SMS_EVENTS_SECRET) return {};

  const url = new URL(SMS_EVENTS_URL);
  url.username = GATEWAY_LOGIN;
  url.password = SMS_EVENTS_SECRET;
  url.search = String(new URLSearchParams({ companyId, textId, attempt: String(attempt) }));
  const everyType = [...REPORTED_OUTCOMES.keys()].reduce((mask, bit) => mask + bit);
  return { 'dlr-mask': String(everyType), 'dlr-url': `${url}&report=%d` };
}
