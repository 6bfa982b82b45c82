// ─── SIP: requests within a session that outlives their failure ──────────────

import { C } from 'jssip';
import type { RTCSession } from 'jssip/lib/RTCSession';

type Outcome =
  | 'onSuccessResponse'
  | 'onErrorResponse'
  | 'onRequestTimeout'
  | 'onTransportError'
  | 'onDialogError';

interface RequestOptions {
  body?: string;
  extraHeaders: string[];
  eventHandlers: Record<Outcome, (response: { body: string }) => void>;
}

declare module 'jssip/lib/RTCSession' {
  // Public, but missing from the package's types.
  interface RTCSession {
    sendRequest(method: string, options?: RequestOptions): void;
  }
}

/**
 * Gives the body of the switch's acceptance. Either method also tells the switch which socket now
 * carries the session. The session ends only if the switch no longer knows it.
 */
export function requestInDialog(
  session: RTCSession,
  method: 'INVITE' | 'UPDATE',
  sdp?: string,
): Promise<string> {
  const extraHeaders = [`Contact: ${session.contact}`];
  if (sdp) extraHeaders.push('Content-Type: application/sdp');

  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`The switch did not accept ${method}.`));
    session.sendRequest(method, {
      body: sdp,
      extraHeaders,
      eventHandlers: {
        onSuccessResponse: ({ body }) => resolve(body),
        onErrorResponse: fail,
        onRequestTimeout: fail,
        onTransportError: fail,
        onDialogError() {
          if (!session.isEnded()) session.terminate({ cause: C.causes.DIALOG_ERROR });
          fail();
        },
      },
    });
  });
}
