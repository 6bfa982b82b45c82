// ─── Form: the main button, under whatever stopped it last time ──────────────

import type { ReactNode } from 'react';

import type { SubmissionStatus } from '../../hooks/form/useSubmission';
import { failureMessage, isPassingFailure } from '../../utils/failure';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function SubmitButton({
  label,
  look,
  submission,
}: {
  label: string;
  look?: 'destructive';
  submission: SubmissionStatus;
}): ReactNode {
  const { failure, busy, submit } = submission;
  return (
    <>
      {failure !== null && (
        <Notice
          tone="danger"
          text={failureMessage(failure)}
          action={isPassingFailure(failure) ? { label: 'Retry', run: submit } : undefined}
        />
      )}
      <Button look={look} label={label} busy={busy} onPress={submit} />
    </>
  );
}
