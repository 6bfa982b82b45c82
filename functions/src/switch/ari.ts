// ─── Switch: Asterisk's REST interface ───────────────────────────────────────

import type { FileStream } from '#domain/switchContract/commands';
import { ServiceFailure, statusError } from '../core/failures';
import { settings } from '../core/settings';
import { CONTROL_USER, fetchFromSwitch, requestSwitch } from './switchRequest';

export const NOT_FOUND = 404;
export const CONFLICT = 409;

interface AriOptions {
  json?: object;
  /** A status that is an ordinary answer to this request. It gives undefined. */
  tolerate?: number;
  timeoutMs?: number;
}

function login(): Record<string, string> {
  return { authorization: `Basic ${btoa(`${CONTROL_USER}:${settings().SWITCH_SECRET}`)}` };
}

function addressOf(path: string[]): string {
  return `/ari/${path.map(encodeURIComponent).join('/')}`;
}

export async function ari(
  controlUrl: string,
  method: 'GET' | 'PUT' | 'POST' | 'DELETE',
  path: string[],
  { json, tolerate, timeoutMs }: AriOptions = {},
): Promise<Buffer | undefined> {
  const headers = {
    ...login(),
    ...(json && { 'content-type': 'application/json' }),
  };
  const { status, body } = await requestSwitch(
    controlUrl,
    addressOf(path),
    { method, headers, body: json && JSON.stringify(json) },
    timeoutMs,
  );

  if (status === tolerate) return undefined;
  if (status >= 300) throw new ServiceFailure('switch', statusError(status));
  return body;
}

/** For a file that is too large to hold in memory. Undefined when there is none. */
export async function ariStream(
  controlUrl: string,
  path: string[],
  timeoutMs: number,
): Promise<FileStream | undefined> {
  const { ok, status, headers, body } = await fetchFromSwitch(
    controlUrl,
    addressOf(path),
    { headers: login() },
    timeoutMs,
  );
  if (status === NOT_FOUND) return undefined;

  const length = headers.get('content-length');
  if (!ok || !body || length === null) throw new ServiceFailure('switch', statusError(status));
  return { sizeBytes: Number(length), chunks: body };
}
