// ─── Switch: Asterisk's REST interface ───────────────────────────────────────

import { ServiceFailure, statusError } from '../core/failures';
import { settings } from '../core/settings';
import { CONTROL_USER, requestSwitch } from './switchRequest';

export const NOT_FOUND = 404;
export const CONFLICT = 409;

interface AriOptions {
  json?: object;
  /** A status that is an ordinary answer to this request. It gives undefined. */
  tolerate?: number;
  timeoutMs?: number;
}

export async function ari(
  method: 'GET' | 'PUT' | 'POST' | 'DELETE',
  path: string[],
  { json, tolerate, timeoutMs }: AriOptions = {},
): Promise<Buffer | undefined> {
  const headers = {
    authorization: `Basic ${btoa(`${CONTROL_USER}:${settings().SWITCH_SECRET}`)}`,
    ...(json && { 'content-type': 'application/json' }),
  };
  const { status, body } = await requestSwitch(
    `/ari/${path.map(encodeURIComponent).join('/')}`,
    { method, headers, body: json && JSON.stringify(json) },
    timeoutMs,
  );

  if (status === tolerate) return undefined;
  if (status >= 300) throw new ServiceFailure('switch', statusError(status));
  return body;
}
