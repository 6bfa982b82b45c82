// ─── Session: asking for a password-reset e-mail ─────────────────────────────

import { useState, type ReactNode } from 'react';

import { accountOperations } from '#domain/api/account';
import { useSubmission } from '../../hooks/form/useSubmission';
import { perform } from '../../services/server';
import { SubmitButton } from '../form/SubmitButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Doorway } from './Doorway';
import type { WelcomeCardProps } from './welcomeCard';
import { WorkEmailField } from './WorkEmailField';

export function ForgotPasswordCard({ email, turnTo }: WelcomeCardProps): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  const submission = useSubmission({
    schema: accountOperations.requestPasswordReset.input,
    initial: { email },
    async save(request) {
      await perform('requestPasswordReset', request);
      setSentTo(request.email);
    },
  });
  const { control, getValues } = submission.form;

  return (
    <Doorway title="Reset your password" hint="We’ll e-mail you a link to choose a new one.">
      <WorkEmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      {sentTo !== undefined && (
        <Notice tone="success" text={`If ${sentTo} has an account, the link is on its way.`} />
      )}
      <SubmitButton label="Send link" submission={submission} />
      <Button
        look="link"
        label="Back to sign in"
        onPress={() => turnTo('password', getValues('email'))}
      />
    </Doorway>
  );
}
