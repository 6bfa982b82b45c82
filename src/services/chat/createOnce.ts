// ─── Service: writes a queued message or task exactly once ───────────────────

import type { FieldValue } from 'firebase/firestore';

import { withFiles } from '#domain/chat/sharedFiles';
import type { Collection, Identified } from '#domain/collection';
import type { SharedFile, WithFiles } from '#domain/model/chat';
import { fetchDocument, putDocument, removeDocument } from '../data/documents';
import type { LocalFile } from '../media/localFiles';
import type { Delivery } from '../sendQueue/sender';
import { perform } from '../server';
import type { Envelope } from './chat';
import { copyAll, releaseFiles, uploadAll } from './uploads';

type Common = Identified & WithFiles & { conversationId: string };

interface Creation<Row> {
  collection: Collection<Row>;
  envelope: Envelope;
  files: LocalFile[];
  /** Already in the store, as when a task is made from a message. */
  keptFiles?: SharedFile[];
  /** In another conversation, from which they are copied. */
  forwardedFiles?: SharedFile[];
  fields: Omit<{ [Name in keyof Row]: Row[Name] | FieldValue }, keyof Common>;
}

async function create<Row extends Common>(
  { collection, envelope, files, keptFiles = [], forwardedFiles, fields }: Creation<Row>,
  delivery: Delivery,
): Promise<void> {
  const { id, signal } = delivery;
  const { startsChatWith, place } = envelope;
  if (startsChatWith) await perform('openDirectChat', { userId: startsChatWith });
  const copies = forwardedFiles ? await copyAll(envelope, forwardedFiles, id) : [];
  const shared = withFiles([
    ...keptFiles,
    ...copies,
    ...(await uploadAll(envelope, files, delivery)),
  ]);
  if (signal.aborted) return;

  const row = { ...fields, ...shared, id, conversationId: place.conversationId };
  try {
    await putDocument<Common>(collection, row);
  } catch (error) {
    // The rules refuse a second write, which is how a lost acknowledgement shows itself.
    if (!(await fetchDocument(collection, id))) throw error;
  }
  // Firestore cannot recall a write, so one that was cancelled on its way is taken down again.
  if (signal.aborted) await removeDocument(collection, id);
}

export async function createOnce<Row extends Common>(
  creation: Creation<Row>,
  delivery: Delivery,
): Promise<void> {
  const { collection, envelope, files } = creation;
  const uploadedBefore = files.length > 0 && (await fetchDocument(collection, delivery.id));
  if (!uploadedBefore) await create(creation, delivery);
  if (!delivery.signal.aborted) await releaseFiles(envelope, files, delivery);
}
