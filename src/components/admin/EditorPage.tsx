// ─── Admin: an editor, with its guarded Delete ───────────────────────────────

import type { ReactNode } from 'react';

import { useDeletion, type Deletable } from '../../hooks/admin/useDeletion';
import type { SubmissionStatus } from '../../hooks/form/useSubmission';
import { FormPage } from '../form/FormPage';
import { Button } from '../ui/Button';
import { ReferencesSheet } from './ReferencesSheet';

interface EditorPageProps {
  title: string;
  submission: SubmissionStatus;
  submitLabel?: string;
  /** Null for something that has not been saved yet. */
  deletable?: Deletable | null;
  children: ReactNode;
}

export function EditorPage({
  submission,
  deletable,
  children,
  ...page
}: EditorPageProps): ReactNode {
  const deletion = useDeletion();
  const unsaved = submission.unsaved && !deletion.busy;
  return (
    <FormPage {...page} submission={{ ...submission, unsaved }}>
      {children}
      {deletable && (
        <Button
          look="caution"
          icon="trash-outline"
          label={deletable.label}
          busy={deletion.busy}
          onPress={() => deletion.run(deletable)}
        />
      )}
      <ReferencesSheet references={deletion.references} onClose={deletion.dismiss} />
    </FormPage>
  );
}
