// ─── Stand-in: the requests that Kannel makes to the server ──────────────────

import { randomUUID } from 'node:crypto';

import { sizeOfText } from '#domain/texts/parts';
import type { SettingValues } from '#functions/src/core/settings';
import type { SentText } from './sentText';

const REPORTS = { delivered: 1, failed: 2, submitted: 8 };

/** `fetch` takes no login in an address, where Kannel does. */
async function request(address: string, init: RequestInit = {}): Promise<void> {
  const { username, password, origin, pathname, search } = new URL(address);
  const authorization = `Basic ${btoa(`${username}:${password}`)}`;
  const reply = await fetch(origin + pathname + search, {
    ...init,
    headers: { ...init.headers, authorization },
  });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
}

/** Only a UK mobile takes texts, so one to any other number shows how a failure looks. */
export async function reportDelivery(dlrUrl: string, to: string): Promise<void> {
  const outcome = to.startsWith('+447') ? REPORTS.delivered : REPORTS.failed;
  for (const type of [REPORTS.submitted, outcome]) await request(dlrUrl.replace('%d', `${type}`));
}

export function eventsAddress({
  SMS_EVENTS_URL = '',
  SMS_EVENTS_SECRET,
}: Pick<SettingValues, 'SMS_EVENTS_URL' | 'SMS_EVENTS_SECRET'>): string {
  return SMS_EVENTS_URL.replace('://', `://kannel:${SMS_EVENTS_SECRET}@`);
}

export function postIncoming(
  address: string,
  { from, to, text }: SentText,
  { id = randomUUID(), at = Date.now() }: { id?: string; at?: number } = {},
): Promise<void> {
  const isUcs2 = sizeOfText(text).encoding === 'ucs2';
  return request(`${address}?id=${id}&time=${Math.floor(at / 1000)}&coding=${isUcs2 ? 2 : 0}`, {
    method: 'POST',
    headers: {
      'content-type': `text/plain; charset="${isUcs2 ? 'UTF-16BE' : 'UTF-8'}"`,
      'x-kannel-from': from,
      'x-kannel-to': to,
    },
    body: isUcs2 ? Buffer.from(text, 'utf16le').swap16() : text,
  });
}
