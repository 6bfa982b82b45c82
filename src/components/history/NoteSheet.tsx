// ─── History: writing or editing a note ──────────────────────────────────────

import type { ReactNode } from 'react';

import { MAX_NOTE_LENGTH, type Note } from '#domain/model/history';
import { asParagraphs } from '#domain/pasted';
import { useAccount } from '../../context/AccountContext';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useAction } from '../../hooks/data/useAction';
import { setNoteDraft } from '../../services/notes/drafts';
import { deleteNote, saveNote } from '../../services/notes/noteActions';
import { closeNote, useNoteDraft, type NoteSubject } from '../../stores/noteStore';
import { askUser, type Question } from '../../stores/questionStore';
import { showDone } from '../../stores/toastStore';
import { countText } from '../../utils/countText';
import { TextBox } from '../form/TextBox';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';

const DELETION: Question = {
  title: 'Delete this note?',
  detail: 'It goes from the history for everybody.',
  confirmLabel: 'Delete',
  destructive: true,
};

const DISCARDING: Question = {
  title: 'Discard what you typed?',
  detail: 'It hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  destructive: true,
};

export function NoteSheet({ subject, open }: { subject: NoteSubject; open: boolean }): ReactNode {
  const { user } = useAccount();
  const { number, name, note } = subject;
  const party = usePartyName(number, name);
  const storedText = note?.text ?? '';
  const typed = useNoteDraft(subject) ?? storedText;
  const text = asParagraphs(typed);
  const excess = text.length - MAX_NOTE_LENGTH;
  const isChanged = text !== '' && text !== storedText;

  function finish(): void {
    closeNote();
    setNoteDraft(subject, undefined);
  }

  function keepDraft(): void {
    closeNote();
    showDone('Kept as a draft');
  }

  const save = useAction(async () => {
    await saveNote(user, subject, text);
    finish();
  });

  const cancel = useAction(async () => {
    if (!isChanged || (await askUser(DISCARDING))) finish();
  });

  const remove = useAction(async (unwanted: Note) => {
    if (!(await askUser(DELETION))) return;
    await deleteNote(user, unwanted);
    finish();
  });

  return (
    <Sheet
      open={open}
      title={`Note about ${party}`}
      pinned={isChanged}
      onClose={isChanged ? keepDraft : finish}
    >
      <TextBox
        aria-label="Note"
        placeholder="What was agreed?"
        multiline
        autoFocus
        invalid={excess > 0}
        value={typed}
        onChangeText={(changed) => setNoteDraft(subject, changed)}
      />
      <Words kind="hint" tone={excess > 0 ? 'danger' : 'quiet'} aria-live="polite">
        {excess > 0
          ? `Too long by ${countText(excess, 'character')}.`
          : 'Everybody in the company can read it.'}
      </Words>
      <Button
        label="Save note"
        disabled={!isChanged || excess > 0}
        busy={save.busy}
        onPress={save.run}
      />
      {note && !isChanged ? (
        <Button look="caution" label="Delete note" onPress={() => remove.run(note)} />
      ) : (
        <Button look="link" label="Cancel" onPress={cancel.run} />
      )}
    </Sheet>
  );
}
