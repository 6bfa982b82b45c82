// ─── Switch: one request to its control port ─────────────────────────────────

import { statusError } from '../core/failures';
import { serviceUnavailable } from '../core/log';
import { pathAt } from '../core/pathAt';

/** The ARI and AMI user in switch/; its password is SWITCH_SECRET. */
export const CONTROL_USER = 'server';

const TIMEOUT_MS = 10_000;
const GATEWAY_FAILURES = [502, 503, 504];

export interface SwitchResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

function failAsUnavailable(error: unknown): never {
  const message = 'The phone service cannot be reached. Try again in a moment.';
  throw serviceUnavailable('switch', error, message);
}

/** The body is left unread, and the time limit covers reading it too. */
export async function fetchFromSwitch(
  controlUrl: string,
  path: string,
  request: RequestInit,
  timeoutMs: number = TIMEOUT_MS,
): Promise<Response> {
  const url = pathAt(controlUrl, path);
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...request, signal }).catch(failAsUnavailable);
  if (GATEWAY_FAILURES.includes(response.status)) failAsUnavailable(statusError(response.status));
  return response;
}

export async function requestSwitch(
  controlUrl: string,
  path: string,
  request: RequestInit,
  timeoutMs?: number,
): Promise<SwitchResponse> {
  const response = await fetchFromSwitch(controlUrl, path, request, timeoutMs);
  const body = Buffer.from(await response.arrayBuffer().catch(failAsUnavailable));
  return { status: response.status, headers: response.headers, body };
}
