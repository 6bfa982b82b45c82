// ─── Switch: one request to its control port ─────────────────────────────────

import { Refusal } from '#domain/refusal';
import { logFailure } from '../core/log';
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

function unavailable(): Refusal {
  return new Refusal('unavailable', 'The phone service cannot be reached. Try again in a moment.');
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
    logFailure('The switch did not answer', error);
    throw unavailable();
  });
  if (GATEWAY_FAILURES.includes(response.status)) throw unavailable();
  return response;
}
