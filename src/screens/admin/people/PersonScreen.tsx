// ─── Screen: one person's name, extension and role ───────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { extensionsOf, type Extension } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { EditorPage } from '../../../components/admin/EditorPage';
import { invitationToast } from '../../../components/admin/people/invitationToast';
import { PersonCard } from '../../../components/admin/people/PersonCard';
import { PersonFields, personForm } from '../../../components/admin/people/PersonFields';
import { RulesRow } from '../../../components/admin/people/RulesRow';
import { SignOutEverywhereButton } from '../../../components/admin/people/SignOutEverywhereButton';
import { Stored } from '../../../components/admin/Stored';
import { Button } from '../../../components/ui/Button';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { offeringSpare } from '../../../services/admin/questions';
import { perform } from '../../../services/server';

const holderForm = personForm.refine(({ extensionNumber }) => extensionNumber !== null, {
  path: ['extensionNumber'],
  error: 'Enter a number. To take their extension away, open it under Extensions.',
});

function PersonEditor({ user, extension }: { user: User; extension: Extension | null }): ReactNode {
  const { navigate } = useNavigation();
  const { id: userId, displayName, email, role } = user;
  const editor = useEditor({
    schema: extension ? holderForm : personForm,
    initial: { displayName, email, role, extensionNumber: extension?.number ?? '' },
    stored: { displayName, email, role, extensionNumber: extension?.number ?? null },
    async save(values) {
      const { mailed } = await offeringSpare(values.displayName, (takeOverSpare) =>
        perform('savePerson', { ...values, userId, takeOverSpare }),
      );
      return mailed === null ? undefined : invitationToast(mailed);
    },
  });

  return (
    <EditorPage title="Person" submission={editor}>
      <PersonCard user={user} />
      <PersonFields form={editor.form} user={user} />
      {extension && <RulesRow extensionId={extension.id} />}
      {user.invitedAt === null && <SignOutEverywhereButton user={user} />}
      <Button
        look="caution"
        icon="trash-outline"
        label={user.invitedAt === null ? 'Remove from company' : 'Withdraw invitation'}
        onPress={() => navigate('AdminRemoval', { id: userId })}
      />
    </EditorPage>
  );
}

export function PersonScreen(): ReactNode {
  const { id } = useParams<'AdminPerson'>();
  return (
    <Stored title="Person" collection={USERS} id={id}>
      {(user) =>
        user && (
          <Stored title="Person" collection={extensionsOf(user.companyId)} id={user.extensionId}>
            {(extension) => <PersonEditor user={user} extension={extension} />}
          </Stored>
        )
      }
    </Stored>
  );
}
