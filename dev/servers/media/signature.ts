// ─── Stand-in store: checking a signed URL ───────────────────────────────────

import type { IncomingMessage } from 'node:http';

import { AwsV4Signer } from 'aws4fetch';
import { addSeconds, isFuture, parseISO } from 'date-fns';

import type { SettingValues } from '#functions/src/core/settings';

/** Signs the request again, as the store's owner, and compares. */
export async function isProperlySigned(
  request: IncomingMessage,
  url: URL,
  settings: SettingValues,
): Promise<boolean> {
  const parameter = (name: string): string => url.searchParams.get(`X-Amz-${name}`) ?? '';
  const expiry = addSeconds(parseISO(parameter('Date')), Number(parameter('Expires')));
  if (!isFuture(expiry)) return false;

  const signedHeaders = parameter('SignedHeaders').split(';');
  const headers = Object.entries(request.headers)
    .filter(([name]) => signedHeaders.includes(name))
    .map(([name, value]): [string, string] => [name, String(value)]);
  const unsigned = new URL(url);
  unsigned.searchParams.delete('X-Amz-Signature');

  const signer = new AwsV4Signer({
    method: request.method,
    url: unsigned.href,
    headers,
    allHeaders: true,
    signQuery: true,
    datetime: parameter('Date'),
    service: 's3',
    region: settings.MEDIA_REGION ?? 'us-east-1',
    accessKeyId: settings.MEDIA_ACCESS_KEY,
    secretAccessKey: settings.MEDIA_SECRET_KEY,
  });
  return (await signer.signature()) === parameter('Signature');
}
