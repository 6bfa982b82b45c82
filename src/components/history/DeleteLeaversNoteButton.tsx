// ─── History: an admin’s way to delete a leaver’s note ───────────────────────

import type { ReactNode } from 'react';

import type { Note } from '#domain/model/history';
import { useAction } from '../../hooks/data/useAction';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { showDone } from '../../stores/toastStore';
import { RoundButton } from '../ui/RoundButton';

export function DeleteLeaversNoteButton({ note }: { note: Note }): ReactNode {
  const remove = useAction(async () => {
    const agreed = await askUser({
      title: `Delete this note by ${note.authorName}?`,
      detail: 'It goes from the history for everybody. The change log shows that you deleted it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await perform('deleteLeaversNote', { noteId: note.id });
    showDone('Note deleted');
  });

  return (
    <RoundButton
      icon="trash-outline"
      tone="danger"
      label={`Delete the note by ${note.authorName}`}
      busy={remove.busy}
      onPress={remove.run}
    />
  );
}
