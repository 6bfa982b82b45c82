// ─── Media: the server's own access to the store ─────────────────────────────

import { ReadableStream } from 'node:stream/web';

import { secondsInDay, secondsInMinute } from 'date-fns/constants';

import { parseMediaKey } from '#domain/mediaKeys';
import { Refusal } from '#domain/refusal';
import type { FileStream } from '#domain/switchContract/commands';
import { statusError } from '../core/failures';
import { serviceUnavailable } from '../core/log';
import { forgetAttachment } from './attachments';
import { signedUrl } from './signing';

type StoreRequest = RequestInit & { method: 'GET' | 'PUT' | 'DELETE'; duplex?: 'half' };

const REQUEST_LIFE_SEC = 5 * secondsInMinute;
const REQUEST_TIMEOUT_MS = 30_000;
const NOT_FOUND = 404;

export function storeUnavailable(error: unknown, key: string): Refusal {
  const message = 'Files cannot be reached just now. Try again in a minute.';
  return serviceUnavailable('store', error, message, { key });
}

/** The reply's body; undefined when there is no such object. */
async function askStore(key: string, request: StoreRequest): Promise<Buffer | undefined> {
  const url = await signedUrl(key, { method: request.method, lifeSec: REQUEST_LIFE_SEC });
  try {
    const reply = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...request });
    const body = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return body;
    if (reply.status === NOT_FOUND && request.method !== 'PUT') return undefined;
    throw statusError(reply.status);
  } catch (error) {
    throw storeUnavailable(error, key);
  }
}

export async function putObject(key: string, bytes: Uint8Array, mime: string): Promise<void> {
  // Without a max-age the switch downloads a greeting again for every caller.
  const headers = { 'content-type': mime, 'cache-control': `private, max-age=${secondsInDay}` };
  await askStore(key, { method: 'PUT', headers, body: new Uint8Array(bytes) });
}

export async function putStream(
  key: string,
  { sizeBytes, chunks }: FileStream,
  mime: string,
  timeoutMs: number,
): Promise<void> {
  await askStore(key, {
    method: 'PUT',
    headers: { 'content-type': mime, 'content-length': String(sizeBytes) },
    body: ReadableStream.from(chunks) as BodyInit,
    duplex: 'half',
    signal: AbortSignal.timeout(timeoutMs),
    // Without these two, fetch keeps a copy of the whole body in case it is redirected.
    redirect: 'error',
    window: null,
  });
}

export async function getObject(key: string): Promise<Buffer> {
  const bytes = await askStore(key, { method: 'GET' });
  if (!bytes) throw new Refusal('not-found', 'That file no longer exists.');
  return bytes;
}

export async function copyObject(fromKey: string, toKey: string, mime: string): Promise<void> {
  await putObject(toKey, await getObject(fromKey), mime);
}

/** Also removes its Attachment document. Removing what is gone is no error. */
export async function removeObject(key: string): Promise<void> {
  await askStore(key, { method: 'DELETE' });
  await forgetAttachment(key);
}

/** The same URL all day, good for a day more. It is never another company's file. */
export async function urlForSwitch(key: string, companyId: string): Promise<string> {
  if (parseMediaKey(key)?.scope.companyId !== companyId) {
    throw new Refusal('permission-denied', 'That file does not belong to this company.');
  }
  return signedUrl(key, { method: 'GET', lifeSec: secondsInDay, stableSec: secondsInDay });
}
