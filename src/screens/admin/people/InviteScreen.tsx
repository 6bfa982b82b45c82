// ─── Screen: inviting a person ───────────────────────────────────────────────

import type { ReactNode } from 'react';

import { EditorPage } from '../../../components/admin/EditorPage';
import { invitationToast } from '../../../components/admin/people/invitationToast';
import { PersonFields, personForm } from '../../../components/admin/people/PersonFields';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useSuggestedExtension } from '../../../hooks/admin/useSuggestedExtension';
import { offeringSpare } from '../../../services/admin/questions';
import { perform } from '../../../services/server';

export function InviteScreen(): ReactNode {
  const editor = useEditor({
    schema: personForm,
    initial: { displayName: '', email: '', extensionNumber: '', role: 'employee' },
    async save(values) {
      const { mailed } = await offeringSpare(values.displayName, (takeOverSpare) =>
        perform('invitePerson', { ...values, takeOverSpare }),
      );
      return invitationToast(mailed);
    },
  });
  useSuggestedExtension(editor.form, 'extensionNumber', true);

  return (
    <EditorPage title="Invite someone" submission={editor} submitLabel="Send invitation">
      <PersonFields form={editor.form} user={null} />
    </EditorPage>
  );
}
