// ─── Sheet: record or upload audio, hear it as callers will, and name it ─────

import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { z } from 'zod';

import type { MediaScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import { nameField } from '#domain/schemas/fields';
import { useClipDraft } from '../../hooks/audio/useClipDraft';
import { useSubmission } from '../../hooks/form/useSubmission';
import { whenACallStarts } from '../../services/audio/audioSession';
import { askUser } from '../../stores/questionStore';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Waiting } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Pane } from '../ui/Pane';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Words } from '../ui/Words';
import { ClipPlayer } from './ClipPlayer';
import { ClipSources } from './ClipSources';
import { Recorder } from './Recorder';

interface ClipSheetProps extends Pick<SheetProps, 'open' | 'title' | 'onClose' | 'onGone'> {
  scope: MediaScope;
  /** What to say or choose, in a sentence. */
  hint: string;
  suggestedName: string;
  /** The sheet closes when it resolves, and shows the reason when it rejects. */
  onSave(named: Clip & { name: string }): Promise<unknown>;
}

const namingSchema = z.object({ name: nameField });

const DISCARD_QUESTION = {
  title: 'Discard this audio?',
  detail: 'It hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  destructive: true,
};

export function ClipSheet({
  scope,
  hint,
  suggestedName,
  onSave,
  onClose,
  ...sheet
}: ClipSheetProps): ReactNode {
  const drafting = useClipDraft(scope);
  const { draft } = drafting;
  const submission = useSubmission({
    schema: namingSchema,
    initial: { name: suggestedName },
    async save({ name }) {
      if (draft.step !== 'reviewing') return;
      await onSave({ ...draft.clip, name });
      drafting.handOver();
      onClose();
    },
  });
  const { control, reset } = submission.form;

  useEffect(() => {
    if (sheet.open) reset({ name: suggestedName });
  }, [sheet.open, suggestedName, reset]);

  // Otherwise the microphone would open again, unasked, when the sheet came back after the call.
  const dropRecording = useEffectEvent(() => draft.step === 'recording' && drafting.discard());
  useEffect(() => whenACallStarts(() => dropRecording()), []);

  async function close(): Promise<void> {
    const hasAudio = 'clip' in draft || ('file' in draft && draft.file !== undefined);
    if (hasAudio && !(await askUser(DISCARD_QUESTION))) return;
    drafting.discard();
    onClose();
  }

  return (
    <Sheet {...sheet} pinned={draft.step === 'recording'} onClose={close}>
      {draft.step === 'choosing' && (
        <ClipSources {...draft} drafting={drafting} scope={scope} hint={hint} />
      )}
      {draft.step === 'recording' && (
        <Recorder hint={hint} onRecorded={drafting.convert} onFailure={drafting.fail} />
      )}
      {draft.step === 'converting' && (
        <Pane>
          <Waiting />
          <Words tone="quiet" centred>
            Getting it ready for the phone line…
          </Words>
        </Pane>
      )}
      {draft.step === 'reviewing' && (
        <>
          <Pane>
            <ClipPlayer clip={draft.clip} />
            <Words kind="hint" tone="quiet" centred>
              This is how callers will hear it.
            </Words>
          </Pane>
          <TextField control={control} name="name" label="Name" />
          <SubmitButton label="Save" submission={submission} />
          <Button look="link" label="Start again" onPress={drafting.discard} />
        </>
      )}
    </Sheet>
  );
}
