// ─── Stand-in switch: a phone's request to transfer its call ─────────────────

import type { Core } from 'sip.js';

import type { TransferTarget } from '../legs/leg';
import type { SipEndpoint } from './endpoint';

const SUCCEEDED: Core.Body = {
  contentDisposition: 'render',
  contentType: 'message/sipfrag',
  content: 'SIP/2.0 200 OK\r\n',
};

export function acceptRefer(
  request: Core.IncomingReferRequest,
  session: Core.Session,
  { contactHeader }: SipEndpoint,
): TransferTarget {
  const { uri }: Core.NameAddrHeader = request.message.parseHeader('refer-to');
  request.accept({ statusCode: 202 });
  const extraHeaders = ['Event: refer', 'Subscription-State: terminated', contactHeader];
  session.notify(undefined, { extraHeaders, body: SUCCEEDED });

  const [sipCallId] = decodeURIComponent(uri.getHeader('replaces')?.[0] ?? '').split(';');
  return sipCallId ? { sipCallId } : { number: uri.user ?? '' };
}
