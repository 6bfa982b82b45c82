// ─── Check: the media store, with its CORS ───────────────────────────────────

import { randomUUID } from 'node:crypto';

import { companyScope, mediaKey, SERVER } from '#domain/mediaKeys';
import { settings } from '../../src/core/settings';
import { signedUrl } from '../../src/media/signing';
import { insist, knock, type Check } from './probe';

type Method = 'GET' | 'PUT' | 'DELETE';

const KEY = mediaKey(companyScope('deployment-check'), SERVER, randomUUID());

function urlTo(method: Method): Promise<string> {
  return signedUrl(KEY, { method, lifeSec: 60 });
}

/** Asks as a browser does before a request with this header. */
async function allowsBrowsers(method: Method, header: string): Promise<boolean> {
  const { origin } = new URL(settings().APP_URL);
  const { ok, headers } = await knock(await urlTo(method), {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': method,
      'access-control-request-headers': header,
    },
  });
  const allows = (what: string, wanted: string): boolean =>
    (headers.get(`access-control-allow-${what}`) ?? '')
      .split(',')
      .some((allowed) => ['*', wanted.toLowerCase()].includes(allowed.trim().toLowerCase()));
  return ok && allows('origin', origin) && allows('methods', method) && allows('headers', header);
}

async function tryStoredFile(): Promise<void> {
  const url = await urlTo('GET');
  insist((await knock(url)).ok, 'Let MEDIA_ACCESS_KEY get objects.');
  insist(!(await knock(url.replace(/\?.*/, ''))).ok, 'Anybody can read it. Make it private.');
  insist(
    (await allowsBrowsers('PUT', 'content-type')) && (await allowsBrowsers('GET', 'range')),
    'Allow CORS from APP_URL for GET and PUT, with the headers content-type and range.',
  );
}

export const storeCheck: Check = {
  service: 'Store',
  advice: 'Check MEDIA_BUCKET_URL, and that the store is running.',
  async run() {
    const { ok, status } = await knock(await urlTo('PUT'), { method: 'PUT', body: 'check' });
    const login = 'MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_ACCESS_KEY and MEDIA_SECRET_KEY';
    insist(ok, `It refused a file. Check ${login}. (${status})`);

    await tryStoredFile().finally(async () => knock(await urlTo('DELETE'), { method: 'DELETE' }));
    // Without the right to list, S3 answers 403 for a file that is gone.
    const afterwards = await knock(await urlTo('GET'));
    insist(afterwards.status === 404, 'Let MEDIA_ACCESS_KEY delete and list objects.');
    return 'A file was put, fetched and deleted. The bucket is private, and allows the web app.';
  },
};
