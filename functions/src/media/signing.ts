// ─── Media: signed S3 URLs ───────────────────────────────────────────────────

import { AwsV4Signer } from 'aws4fetch';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { parseMediaKey } from '#domain/mediaKeys';
import { Refusal } from '#domain/refusal';
import { pathAt } from '../core/pathAt';
import { settings } from '../core/settings';

interface Grant {
  method: 'GET' | 'PUT' | 'DELETE';
  lifeSec: number;
  /** The URL stays the same for this long, so that caches keyed by it are of use. */
  stableSec?: number;
  /** The request must carry exactly these. */
  headers?: Record<string, string>;
  parameters?: Record<string, string>;
}

const signingKeys = new Map<string, ArrayBuffer>();

function signingTime(stableSec: number): string {
  const now = Date.now();
  const start = new Date(now - (now % (stableSec * millisecondsInSecond)));
  return start.toISOString().replace(/[:-]|\.\d{3}/g, '');
}

async function sign(key: string, grant: Grant): Promise<string> {
  const { method, lifeSec, stableSec = 1, headers, parameters } = grant;
  const { MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_ACCESS_KEY, MEDIA_SECRET_KEY } = settings();
  const query = new URLSearchParams({ ...parameters, 'X-Amz-Expires': `${lifeSec + stableSec}` });

  const { url } = await new AwsV4Signer({
    method,
    url: pathAt(MEDIA_BUCKET_URL, `/${key}?${query}`),
    headers,
    allHeaders: true,
    signQuery: true,
    datetime: signingTime(stableSec),
    service: 's3',
    region: MEDIA_REGION,
    accessKeyId: MEDIA_ACCESS_KEY,
    secretAccessKey: MEDIA_SECRET_KEY,
    cache: signingKeys,
  }).sign();
  return url.href;
}

export async function signedUrl(key: string, grant: Grant): Promise<string> {
  if (!parseMediaKey(key)) throw new Refusal('invalid-argument', 'That file’s key is not valid.');
  return sign(key, grant);
}

/** One page of ListObjectsV2 over a company's files. */
export function signedListUrl(companyId: string, continuation?: string): Promise<string> {
  const parameters = {
    'list-type': '2',
    prefix: `${companyId}/`,
    ...(continuation && { 'continuation-token': continuation }),
  };
  return sign('', { method: 'GET', lifeSec: secondsInMinute, parameters });
}
