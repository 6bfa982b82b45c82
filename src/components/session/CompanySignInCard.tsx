// ─── Session: company single sign-on ─────────────────────────────────────────

import type { ReactNode } from 'react';

import { ssoOperations } from '#domain/api/sso';
import { useSubmission } from '../../hooks/form/useSubmission';
import { signInThroughCompany } from '../../services/session/companySignIn';
import { SubmitButton } from '../form/SubmitButton';
import { Button } from '../ui/Button';
import { Doorway } from './Doorway';
import type { WelcomeCardProps } from './welcomeCard';
import { WorkEmailField } from './WorkEmailField';

export function CompanySignInCard({ email, turnTo }: WelcomeCardProps): ReactNode {
  const submission = useSubmission({
    schema: ssoOperations.findSsoProvider.input,
    initial: { email },
    save: (typed) => signInThroughCompany(typed.email),
  });
  const { control, getValues } = submission.form;

  return (
    <Doorway title="Company sign-in" hint="We’ll take you to your company’s own sign-in page.">
      <WorkEmailField
        control={control}
        name="email"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Continue" submission={submission} />
      <Button
        look="link"
        label="Use a password instead"
        onPress={() => turnTo('password', getValues('email'))}
      />
    </Doorway>
  );
}
