// ─── API: the callable functions ─────────────────────────────────────────────

import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';

import { callableFor, type DedicatedCallable, type SharedCallable } from '#domain/api/callables';
import { SEND_FAX_TIMEOUT_SEC } from '#domain/fax/limits';
import { dispatch, toHttpsError, unknownOperation } from './dispatch';

type Callable = CallableFunction<unknown, Promise<unknown>>;

const WARM: CallableOptions = { minInstances: 1 };
const ROOMY: CallableOptions = { memory: '1GiB', timeoutSeconds: 120 };
const CONVERTING: CallableOptions = {
  // One 48-megapixel HEIC takes 700 MB to decode.
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: SEND_FAX_TIMEOUT_SEC,
};

function dedicated(name: DedicatedCallable, options: CallableOptions): Callable {
  return onCall(options, (request) => dispatch(name, request.data, request));
}

/** Takes only the operations of the `served` callables, so that heavy work cannot delay a call. */
function shared(served: SharedCallable[], options: CallableOptions): Callable {
  return onCall(options, (request) => {
    const name = String(request.data?.name);
    const isServed = served.some((callable) => callable === callableFor(name));
    if (!isServed) throw toHttpsError(unknownOperation());
    return dispatch(name, request.data?.input, request);
  });
}

export const startCarrierCall = dedicated('startCarrierCall', WARM);
export const switchToMobile = dedicated('switchToMobile', WARM);
export const joinConference = dedicated('joinConference', WARM);
export const setMeetingE2ee = dedicated('setMeetingE2ee', WARM);
export const sendFax = dedicated('sendFax', CONVERTING);
export const previewFax = dedicated('previewFax', CONVERTING);

export const performInCall = shared(['performInCall'], WARM);
export const performHeavy = shared(['performHeavy'], { ...ROOMY, concurrency: 1 });
/** Apps from before 0.2.0 send it the other two's operations as well. */
export const perform = shared(['perform', 'performInCall', 'performHeavy'], { ...WARM, ...ROOMY });
