// ─── History: one note in the timeline ───────────────────────────────────────

import type { ReactNode } from 'react';

import type { Note } from '#domain/model/history';
import { useAccount } from '../../context/AccountContext';
import { useHasLeft } from '../../hooks/admin/useHasLeft';
import { unsentOf } from '../../services/data/unsent';
import { retryQueued } from '../../services/sendQueue/sendQueue';
import { openNote, useNoteDraft } from '../../stores/noteStore';
import { showFailure } from '../../stores/toastStore';
import { momentText } from '../../utils/timeText';
import { Glyph } from '../ui/Glyph';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { DeleteLeaversNoteButton } from './DeleteLeaversNoteButton';

export function NoteRow({ note }: { note: Note }): ReactNode {
  const isOwn = useAccount().user.id === note.authorId;
  const authorHasLeft = useHasLeft(note.authorId);
  const subject = { number: note.number, name: null, note };
  const draft = useNoteDraft(subject);
  const unsent = unsentOf(note);
  const facts = [momentText(note.writtenAt), note.edited && 'Edited', draft && 'Unsaved changes'];

  return (
    <Row
      icon="document-text-outline"
      title={isOwn ? 'Your note' : `Note by ${note.authorName}`}
      detail={
        <>
          <Words selectable={!isOwn}>{note.text}</Words>
          <Words kind="hint" tone="quiet">
            {facts.filter(Boolean).join(' · ')}
          </Words>
          {unsent?.state === 'failed' && (
            <Words kind="label" tone="danger">
              Not saved. {unsent.failure}
            </Words>
          )}
        </>
      }
      unsent={unsent}
      trailing={isOwn && <Glyph name="pencil" tone="quiet" size={18} />}
      onPress={isOwn ? () => openNote(subject) : undefined}
      actions={
        authorHasLeft ? (
          <DeleteLeaversNoteButton note={note} />
        ) : (
          unsent?.state === 'failed' && (
            <RoundButton
              icon="refresh"
              label="Retry"
              onPress={() => retryQueued(unsent.itemId).catch(showFailure)}
            />
          )
        )
      }
    />
  );
}
