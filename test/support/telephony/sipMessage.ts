// ─── Telephony: reading and writing SIP messages ─────────────────────────────

export type SipHeaders = Record<string, string>;

export type SipMessage = ReturnType<typeof parseMessage>;

export function parseMessage(raw: string) {
  const [head, ...body] = raw.split('\r\n\r\n');
  const [firstLine, ...lines] = head.split('\r\n');
  const [first, second] = firstLine.split(' ');

  const header = (name: string) =>
    lines
      .filter((line) => line.toLowerCase().startsWith(`${name.toLowerCase()}:`))
      .map((line) => line.slice(name.length + 1).trim())
      .join(', ');

  return {
    raw,
    header,
    body: body.join('\r\n\r\n'),
    method: header('CSeq').split(' ')[1],
    /** Zero for a request. */
    status: first === 'SIP/2.0' ? Number(second) : 0,
    uri: second,
  };
}

export function formatMessage(firstLine: string, headers: SipHeaders, sdp = '') {
  const lines = Object.entries({
    ...headers,
    ...(sdp && { 'Content-Type': 'application/sdp' }),
    'Content-Length': Buffer.byteLength(sdp),
  }).map(([name, value]) => `${name}: ${value}`);
  return [firstLine, ...lines, '', sdp].join('\r\n');
}

export const uriIn = (address: string) => address.match(/<([^<>]+)>[^<>]*$/)?.[1] ?? address;

export const userIn = (address: string) =>
  decodeURIComponent(uriIn(address).match(/^sips?:([^@;]*)/)?.[1] ?? '');

export const nameIn = (address: string) =>
  (address.match(/^"(.*)"\s*</)?.[1] ?? '').replace(/\\(.)/g, '$1');
