// ─── Stand-in switch: a phone's request to transfer its call ─────────────────

import type { Core } from 'sip.js';

import type { TransferTarget } from '../legs/leg';
import { TRANSFER_SUCCEEDED } from './bodies';
import type { SipEndpoint } from './endpoint';

export function acceptRefer(
  request: Core.IncomingReferRequest,
  session: Core.Session,
  { contactHeader }: SipEndpoint,
): TransferTarget {
  const { uri }: Core.NameAddrHeader = request.message.parseHeader('refer-to');
  request.accept({ statusCode: 202 });
  const extraHeaders = ['Event: refer', 'Subscription-State: terminated', contactHeader];
  session.notify(undefined, { extraHeaders, body: TRANSFER_SUCCEEDED });

  const [sipCallId] = decodeURIComponent(uri.getHeader('replaces')?.[0] ?? '').split(';');
  return sipCallId ? { sipCallId } : { number: uri.user ?? '' };
}
