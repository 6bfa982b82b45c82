// ─── Screen: choosing a password from an e-mailed link ───────────────────────

import type { ReactNode } from 'react';

import { newPasswordInput, PASSWORD_RULE } from '#domain/api/account';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PasswordField } from '../../components/form/TextField';
import { Doorway } from '../../components/session/Doorway';
import { Button } from '../../components/ui/Button';
import { useSubmission } from '../../hooks/form/useSubmission';
import { choosePassword } from '../../services/session/credentials';

interface ChoosePasswordProps {
  code: string;
  onLeave(): void;
}

export function ChoosePasswordScreen({ code, onLeave }: ChoosePasswordProps): ReactNode {
  const submission = useSubmission({
    schema: newPasswordInput,
    initial: { password: '' },
    save: ({ password }) => choosePassword(code, password).then(onLeave),
  });

  return (
    <Doorway title="Choose a password" hint="You’ll sign in with it and your work e-mail.">
      <PasswordField
        control={submission.form.control}
        name="password"
        label="New password"
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save and sign in" submission={submission} />
      <Button look="link" label="Back to sign in" onPress={onLeave} />
    </Doorway>
  );
}
