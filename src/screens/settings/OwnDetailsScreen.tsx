// ─── Screen: the user's profile ──────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { nameField } from '#domain/schemas/fields';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { Fact } from '../../components/ui/Fact';
import { Monogram } from '../../components/ui/Monogram';
import { Pane } from '../../components/ui/Pane';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { enqueue } from '../../services/sendQueue/sendQueue';
import { perform } from '../../services/server';
import { showToast } from '../../stores/toastStore';

const schema = z.object({ displayName: nameField });

const PLACEMENT = { lane: 'displayName', receipt: { waiting: 'Name not saved yet' } };

export function OwnDetailsScreen(): ReactNode {
  const { user, company, extension } = useAccount();
  const navigation = useNavigation();

  const submission = useSubmission({
    schema,
    initial: { displayName: user.displayName },
    async save({ displayName }) {
      await enqueue('displayName', { userId: user.id, displayName }, PLACEMENT);
      navigation.goBack();
    },
  });

  const passwordLink = useAction(async () => {
    await perform('requestPasswordReset', { email: user.email });
    showToast({
      icon: 'mail',
      title: 'Check your e-mail',
      detail: `We sent a link to ${user.email}.`,
    });
  });

  return (
    <FormPage title="Profile" submission={submission}>
      <Stack centred>
        <Monogram name={user.displayName} size={88} />
      </Stack>
      <TextField
        control={submission.form.control}
        name="displayName"
        label="Your name"
        hint="Colleagues see it, and callers spell it to reach you."
        autoComplete="name"
      />
      <Pane>
        <Fact name="E-mail" value={user.email} />
        <Fact name="Company" value={company.name} />
        <Fact name="Extension" value={extension?.number ?? 'None yet'} />
        <Fact name="Role" value={user.role === 'admin' ? 'Admin' : 'Employee'} />
      </Pane>
      <Row
        icon="key-outline"
        title="Change password"
        detail="We’ll e-mail you a link"
        disabled={passwordLink.busy}
        onPress={passwordLink.run}
      />
    </FormPage>
  );
}
