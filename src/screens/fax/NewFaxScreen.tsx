// ─── Screen: New Fax ─────────────────────────────────────────────────────────

import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AttachmentsSection } from '../../components/fax/AttachmentsSection';
import { DraftPreview } from '../../components/fax/DraftPreview';
import { RecipientField } from '../../components/contacts/RecipientField';
import { FormScroller } from '../../components/form/FormScroller';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Page } from '../../components/page/Page';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Pane } from '../../components/ui/Pane';
import { Stack } from '../../components/ui/Stack';
import { useAttachments } from '../../hooks/fax/useAttachments';
import { useFaxForm } from '../../hooks/fax/useFaxForm';
import { useLeaveGuard } from '../../hooks/form/useLeaveGuard';
import { useParams } from '../../navigation/useParams';

export function NewFaxScreen(): ReactNode {
  const { draftId, to } = useParams<'NewFax'>();
  const { submission, refusal, previewed, openPreview, closePreview } = useFaxForm(draftId, to);
  const { form, unsaved } = submission;
  const attachments = useAttachments(form);
  useLeaveGuard(unsaved && !previewed);
  usePreventRemove(previewed !== null, closePreview);

  function sendPreviewed(): void {
    closePreview();
    submission.submit();
  }

  if (previewed) {
    return (
      <DraftPreview fax={previewed} footer={<Button label="Send" onPress={sendPreviewed} />} />
    );
  }

  // Beside Send, where a long list of files cannot push it out of sight.
  const problem = attachments.error ?? (unsaved ? null : refusal);

  return (
    <Page
      title="New Fax"
      footer={
        <>
          {problem !== null && <Notice tone="danger" text={problem} />}
          <Stack across gap="row">
            <Stack grow>
              <Button
                look="glass"
                label="Preview"
                disabled={submission.busy}
                onPress={openPreview}
              />
            </Stack>
            <Stack grow>
              <SubmitButton label="Send" submission={submission} />
            </Stack>
          </Stack>
        </>
      }
    >
      <FormScroller attempts={submission.attempts}>
        <Pane>
          <RecipientField control={form.control} name="to" label="Recipient’s fax number" />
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
