// ─── Media: whether anything shows or plays a file ───────────────────────────

import { messagesWithFile, tasksWithFile } from '#domain/queries/chat';
import { greetingsPlaying, musicPlaying } from '#domain/queries/voicemail';
import { findRows } from '../core/database';
import { partsOf } from './access';

/** For a user's upload or a converted clip. Voicemail and fax pages go with their documents. */
export async function isInUse(key: string): Promise<boolean> {
  const { companyId, kind, id } = partsOf(key).scope;
  const place = { companyId, conversationId: id };
  const searches: Promise<unknown[]>[] =
    kind === 'conversation'
      ? [findRows(messagesWithFile(place, key), 1), findRows(tasksWithFile(place, key), 1)]
      : [findRows(greetingsPlaying(companyId, key), 1), findRows(musicPlaying(companyId, key), 1)];
  return (await Promise.all(searches)).flat().length > 0;
}
