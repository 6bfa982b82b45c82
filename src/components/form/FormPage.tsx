// ─── Form: an editor screen that keeps its button in view ────────────────────

import type { ReactNode } from 'react';

import { useLeaveGuard } from '../../hooks/form/useLeaveGuard';
import type { SubmissionStatus } from '../../hooks/form/useSubmission';
import { Page, type PageProps } from '../page/Page';
import { FormScroller } from './FormScroller';
import { SubmitButton } from './SubmitButton';

interface FormPageProps extends Omit<PageProps, 'footer'> {
  submission: SubmissionStatus;
  submitLabel?: string;
}

export function FormPage({
  submission,
  submitLabel = 'Save',
  children,
  ...page
}: FormPageProps): ReactNode {
  useLeaveGuard(submission.unsaved, submission.isUnderWay);
  return (
    <Page {...page} footer={<SubmitButton label={submitLabel} submission={submission} />}>
      <FormScroller attempts={submission.attempts}>{children}</FormScroller>
    </Page>
  );
}
