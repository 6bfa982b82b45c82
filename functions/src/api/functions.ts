// ─── API: the callable functions ─────────────────────────────────────────────

import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';

import type { DedicatedCallable } from '#domain/api/callables';
import { SEND_FAX_TIMEOUT_SEC } from '#domain/fax/limits';
import { dispatch } from './dispatch';

type Callable = CallableFunction<unknown, Promise<unknown>>;

function dedicated(name: DedicatedCallable, options: CallableOptions = {}): Callable {
  return onCall(options, (request) => dispatch(name, request.data, request));
}

export const startCarrierCall = dedicated('startCarrierCall');
export const switchToMobile = dedicated('switchToMobile');
export const sendFax = dedicated('sendFax', {
  // One 48-megapixel HEIC takes 700 MB to decode, and Chromium may follow it.
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: SEND_FAX_TIMEOUT_SEC,
});
export const joinConference = dedicated('joinConference');
export const setMeetingE2ee = dedicated('setMeetingE2ee');

export const perform = onCall<{ name?: unknown; input?: unknown } | null>(
  { minInstances: 1, memory: '1GiB', timeoutSeconds: 120 },
  (request) => dispatch(String(request.data?.name), request.data?.input, request),
);
