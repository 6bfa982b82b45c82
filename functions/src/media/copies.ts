// ─── Media: copying a file into the conversation that it is forwarded to ─────

import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { statusError } from '../core/failures';
import { storeUnavailable } from './objectStore';
import { signDownload, signUpload, type Upload } from './userUrls';

const TIME_LIMIT_MS = 55_000;
const NOT_FOUND = 404;

/**
 * Does on the user's behalf a download and an upload that they could do themselves. The bytes are
 * streamed, because a video can be larger than a function's memory.
 */
export async function copyFile(
  { fromKey, ...copy }: Upload & { fromKey: string },
  user: User,
): Promise<void> {
  const sourceUrl = await signDownload(fromKey, user);
  const { url, headers } = await signUpload(copy, user);
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const length = String(copy.sizeBytes);

  try {
    const source = await fetch(sourceUrl, { signal, headers: { 'accept-encoding': 'identity' } });
    if (!source.ok && source.status !== NOT_FOUND) throw statusError(source.status);
    if (!source.ok || source.headers.get('content-length') !== length) {
      await source.body?.cancel();
      throw new Refusal('not-found', 'That file no longer exists.');
    }

    // To be able to follow a redirect, fetch would hold on to the whole body.
    const streaming = {
      body: source.body,
      duplex: 'half',
      redirect: 'error',
      window: null,
    } as const;
    const reply = await fetch(url, {
      ...streaming,
      method: 'PUT',
      headers: { ...headers, 'content-length': length },
      signal,
    });
    if (!reply.ok) throw statusError(reply.status);
  } catch (error) {
    throw error instanceof Refusal ? error : storeUnavailable(error, copy.key);
  }
}
