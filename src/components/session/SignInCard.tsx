// ─── Session: e-mail and password ────────────────────────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { emailField } from '#domain/schemas/fields';
import { useSubmission } from '../../hooks/form/useSubmission';
import { signInWithPassword } from '../../services/session/credentials';
import { SubmitButton } from '../form/SubmitButton';
import { PasswordField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Doorway } from './Doorway';
import { SignOutNotice } from './SignOutNotice';
import type { WelcomeCardProps } from './welcomeCard';
import { WorkEmailField } from './WorkEmailField';

const schema = z.object({ email: emailField, password: z.string().min(1, 'Enter your password.') });

export function SignInCard({ email, turnTo }: WelcomeCardProps): ReactNode {
  const submission = useSubmission({
    schema,
    initial: { email, password: '' },
    save: (login) => signInWithPassword(login.email, login.password),
  });
  const { control, getValues, setFocus } = submission.form;

  return (
    <Doorway title="Sign in" hint="Your business line, on your own phone.">
      <SignOutNotice />
      <WorkEmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Sign in" submission={submission} />
      <Button
        look="glass"
        icon="business-outline"
        label="Use company sign-in"
        onPress={() => turnTo('company', getValues('email'))}
      />
      <Button
        look="link"
        label="Forgot your password?"
        onPress={() => turnTo('forgot', getValues('email'))}
      />
    </Doorway>
  );
}
