// ─── Screen: one person's name, extension and role ───────────────────────────

import type { ReactNode } from 'react';

import { extensionsOf, type Extension } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { EditorPage } from '../../../components/admin/EditorPage';
import { PersonCard } from '../../../components/admin/people/PersonCard';
import { PersonFields, personForm } from '../../../components/admin/people/PersonFields';
import { RulesRow } from '../../../components/admin/people/RulesRow';
import { Stored } from '../../../components/admin/Stored';
import type { Deletable } from '../../../hooks/admin/useDeletion';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { offeringSpare } from '../../../services/admin/spareExtension';
import { perform } from '../../../services/server';

const holderForm = personForm.refine(({ extensionNumber }) => extensionNumber !== null, {
  path: ['extensionNumber'],
  error: 'Enter a number. To take their extension away, open it under Extensions.',
});

function removalOf({ id, displayName, invitedAt }: User): Deletable {
  const run = (): Promise<void> => perform('removePerson', { userId: id });
  if (invitedAt !== null) {
    const warning = 'The link in their e-mail stops working. Their extension stays, as a spare.';
    return { run, warning, label: 'Withdraw invitation', done: 'Invitation withdrawn' };
  }
  return {
    run,
    label: 'Remove from company',
    warning: `${displayName} is signed out and cut off from any call at once. Voicemail PINs they knew are cancelled. Their extension stays, with its voicemail and call history.`,
    done: `${displayName} removed`,
  };
}

function PersonEditor({ user, extension }: { user: User; extension: Extension | null }): ReactNode {
  const { id: userId, displayName, email, role } = user;
  const editor = useEditor({
    schema: extension ? holderForm : personForm,
    initial: { displayName, email, role, extensionNumber: extension?.number ?? '' },
    save: (values) =>
      offeringSpare(values.displayName, (takeOverSpare) =>
        perform('savePerson', { ...values, userId, takeOverSpare }),
      ),
  });

  return (
    <EditorPage title="Person" submission={editor} deletable={removalOf(user)}>
      <PersonCard user={user} />
      <PersonFields form={editor.form} hasExtension={extension !== null} />
      {extension && <RulesRow extensionId={extension.id} />}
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
