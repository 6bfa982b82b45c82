// ─── Service: giving up on something that did not go out ─────────────────────

import { Refusal } from '#domain/refusal';
import { askUser } from '../../stores/questionStore';
import type { Unsent } from '../data/unsent';
import { discardFiles } from '../media/localFiles';
import { queuedItems } from '../sendQueue/queueState';
import { discardQueued } from '../sendQueue/sendQueue';

export async function confirmAndDiscard({ itemId }: Unsent): Promise<void> {
  const written = queuedItems('message', 'messageEdit', 'task', 'taskEdit');
  const item = written.find(({ id }) => id === itemId);
  if (!item) return;

  const isEdit = item.kind === 'messageEdit' || item.kind === 'taskEdit';
  const agreed = await askUser({
    title: `Discard this ${isEdit ? 'change' : item.kind}?`,
    detail: 'It hasn’t been sent, so nobody else has seen it.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (!agreed) return;
  if (!queuedItems(item.kind).some(({ id }) => id === itemId)) {
    throw new Refusal('failed-precondition', 'It was sent in the meantime.');
  }
  await discardQueued(itemId);
  if ('files' in item.payload) await discardFiles(item.payload.files);
}
