// ─── History: starts a note, or carries on with its draft ────────────────────

import type { ReactNode } from 'react';

import { openNote, useNoteDraft, type NoteSubject } from '../../stores/noteStore';
import { Button } from '../ui/Button';

interface NoteButtonProps extends NoteSubject {
  look: 'primary' | 'glass' | 'link';
}

/** Shows nothing for an extension or a withheld number. */
export function NoteButton({ look, ...subject }: NoteButtonProps): ReactNode {
  const draft = useNoteDraft(subject);
  if (!subject.number.startsWith('+')) return null;
  return (
    <Button
      look={look}
      icon="create-outline"
      label={draft ? 'Finish your note' : 'Add a note'}
      onPress={() => openNote(subject)}
    />
  );
}
