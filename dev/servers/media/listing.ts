// ─── Stand-in store: ListObjectsV2, for a prefix that is a folder ────────────

import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** Far below S3's 1,000, so that the sample company's listing has several pages. */
const PAGE_SIZE = 20;

export async function listObjects(bucketFolder: string, query: URLSearchParams): Promise<string> {
  const folder = join(bucketFolder, query.get('prefix') ?? '');
  const entries = existsSync(folder)
    ? await readdir(folder, { recursive: true, withFileTypes: true })
    : [];
  const files = entries
    .filter((entry) => entry.isFile() && !entry.name.includes('~'))
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort();

  const start = Number(query.get('continuation-token'));
  const end = start + PAGE_SIZE;
  const page = await Promise.all(files.slice(start, end).map((file) => stat(file)));
  return [
    '<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">',
    ...page.map(({ size }) => `<Contents><Size>${size}</Size></Contents>`),
    end < files.length ? `<NextContinuationToken>${end}</NextContinuationToken>` : '',
    '</ListBucketResult>',
  ].join('');
}
