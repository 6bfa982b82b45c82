// ─── Stand-in switch: the bodies of SIP messages ─────────────────────────────

import type { Core } from 'sip.js';

export const TRANSFER_SUCCEEDED: Core.Body = {
  contentDisposition: 'render',
  contentType: 'message/sipfrag',
  content: 'SIP/2.0 200 OK\r\n',
};

export function sdpBody(content: string): Core.Body {
  return { contentDisposition: 'session', contentType: 'application/sdp', content };
}

export function keyBody(key: string): Core.Body {
  const content = `Signal=${key}\r\nDuration=100`;
  return { contentDisposition: 'render', contentType: 'application/dtmf-relay', content };
}

export function keyIn(body: string): string | undefined {
  return /Signal=\s*([\d*#])/i.exec(body)?.[1];
}
