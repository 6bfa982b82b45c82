// ─── Service: giving up on something that did not go out ─────────────────────

import { askUser } from '../../stores/questionStore';
import { discardFiles, type LocalFile } from '../media/localFiles';
import type { QueuedItem } from '../sendQueue/queuedItem';
import { discardQueued } from '../sendQueue/sendQueue';

/** The queued items that hold something the user wrote. */
export const WRITTEN_KINDS = ['message', 'messageEdit', 'task', 'taskEdit'] as const;

export type Unsent = QueuedItem<(typeof WRITTEN_KINDS)[number]>;

export function contentOf({ payload }: Unsent): { text: string; files: LocalFile[] } {
  return {
    text: 'text' in payload ? payload.text : payload.details.title,
    files: 'files' in payload ? payload.files : [],
  };
}

export async function confirmAndDiscard(item: Unsent): Promise<void> {
  const isEdit = item.kind === 'messageEdit' || item.kind === 'taskEdit';
  const agreed = await askUser({
    title: `Discard this ${isEdit ? 'change' : item.kind}?`,
    detail: 'It hasn’t been sent, so nobody else has seen it.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (!agreed) return;
  await discardQueued(item.id);
  await discardFiles(contentOf(item).files);
}
