// ─── Screen: New Fax ─────────────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { AttachmentsSection } from '../../components/fax/AttachmentsSection';
import { RecipientField } from '../../components/fax/RecipientField';
import { FormScroller } from '../../components/form/FormScroller';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Page } from '../../components/page/Page';
import { Notice } from '../../components/ui/Notice';
import { Pane } from '../../components/ui/Pane';
import { useAttachments } from '../../hooks/fax/useAttachments';
import { useFaxForm } from '../../hooks/fax/useFaxForm';
import { useLeaveGuard } from '../../hooks/form/useLeaveGuard';
import { useParams } from '../../navigation/useParams';

export function NewFaxScreen(): ReactNode {
  const { submission, refusal } = useFaxForm(useParams<'NewFax'>().draftId);
  const { form, unsaved } = submission;
  const attachments = useAttachments(form);
  useLeaveGuard(unsaved);

  // Beside Send, where a long list of files cannot push it out of sight.
  const problem = attachments.error ?? (unsaved ? null : refusal);

  return (
    <Page
      title="New Fax"
      footer={
        <>
          {problem !== null && <Notice tone="danger" text={problem} />}
          <SubmitButton label="Send" submission={submission} />
        </>
      }
    >
      <FormScroller attempts={submission.attempts}>
        <Pane>
          <RecipientField form={form} />
          <TextField
            control={form.control}
            name="coverNote"
            label="Cover note"
            hint="Optional. A note adds a cover page with your details."
            multiline
          />
        </Pane>
        <AttachmentsSection attachments={attachments} />
      </FormScroller>
    </Page>
  );
}
