// ─── Switch: one request to its control port ─────────────────────────────────

import type { Refusal } from '#domain/refusal';
import { statusError } from '../core/failures';
import { serviceUnavailable } from '../core/log';
import { settings } from '../core/settings';

/** The ARI and AMI user in switch/; its password is SWITCH_SECRET. */
export const CONTROL_USER = 'server';

const TIMEOUT_MS = 10_000;
const GATEWAY_FAILURES = [502, 503, 504];

export interface SwitchResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

function unavailable(error: unknown): Refusal {
  const message = 'The phone service cannot be reached. Try again in a moment.';
  return serviceUnavailable('switch', error, message);
}

export async function requestSwitch(
  path: string,
  request: RequestInit,
  timeoutMs: number = TIMEOUT_MS,
): Promise<SwitchResponse> {
  const url = `${settings().SWITCH_CONTROL_URL.replace(/\/$/, '')}${path}`;

  async function exchange(): Promise<SwitchResponse> {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) });
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  const response = await exchange().catch((error: unknown) => {
    throw unavailable(error);
  });
  if (GATEWAY_FAILURES.includes(response.status)) throw unavailable(statusError(response.status));
  return response;
}
