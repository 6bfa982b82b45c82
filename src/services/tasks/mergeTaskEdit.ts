// ─── Service: an edit of a task, laid over what is stored now ────────────────

import { MAX_SHARED_FILES, type SharedFile, type TaskDetails } from '#domain/model/chat';
import { Refusal } from '#domain/refusal';

export type TaskContent = TaskDetails & { files: SharedFile[] };

function without(files: SharedFile[], others: SharedFile[]): SharedFile[] {
  return files.filter(({ key }) => !others.some((other) => other.key === key));
}

/** Applies only what differs between `from` and `edited`, so that another device's changes stay. */
export function mergeTaskEdit(
  stored: TaskContent,
  from: TaskContent,
  edited: TaskContent,
): TaskContent {
  function latest<Field extends keyof TaskDetails>(field: Field): TaskDetails[Field] {
    return edited[field] === from[field] ? stored[field] : edited[field];
  }

  const removed = without(from.files, edited.files);
  const added = without(edited.files, from.files);
  // After a lost reply, the added files are stored already.
  const files = [...without(stored.files, [...removed, ...added]), ...added];
  if (files.length > MAX_SHARED_FILES) {
    throw new Refusal(
      'resource-exhausted',
      `A task holds ${MAX_SHARED_FILES} files, and others were attached to this one meanwhile.`,
    );
  }
  return { title: latest('title'), assigneeId: latest('assigneeId'), due: latest('due'), files };
}
