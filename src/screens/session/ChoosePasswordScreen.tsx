// ─── Screen: choosing a password from an e-mailed link ───────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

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

const SHORTEST_PASSWORD = 10;
const LENGTH_RULE = `Use at least ${SHORTEST_PASSWORD} characters.`;

const schema = z.object({ password: z.string().min(SHORTEST_PASSWORD, LENGTH_RULE) });

export function ChoosePasswordScreen({ code, onLeave }: ChoosePasswordProps): ReactNode {
  const submission = useSubmission({
    schema,
    initial: { password: '' },
    save: ({ password }) => choosePassword(code, password).then(onLeave),
  });

  return (
    <Doorway title="Choose a password" hint="You’ll sign in with it and your work e-mail.">
      <PasswordField
        control={submission.form.control}
        name="password"
        label="New password"
        hint={LENGTH_RULE}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save and sign in" submission={submission} />
      <Button look="link" label="Back to sign in" onPress={onLeave} />
    </Doorway>
  );
}
