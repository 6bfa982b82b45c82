// ─── Screen: inviting a person ───────────────────────────────────────────────

import type { ReactNode } from 'react';

import { EditorPage } from '../../../components/admin/EditorPage';
import { PersonFields, personForm } from '../../../components/admin/people/PersonFields';
import { useEditor } from '../../../hooks/admin/useEditor';
import { offeringSpare } from '../../../services/admin/spareExtension';
import { perform } from '../../../services/server';
import type { Toast } from '../../../stores/toastStore';

const SENT: Toast = { icon: 'mail', title: 'Invitation sent' };
const NOT_SENT: Toast = {
  icon: 'alert',
  title: 'Added, but the e-mail didn’t go',
  detail: 'Open them in the list and choose “Send it again”.',
};

export function InviteScreen(): ReactNode {
  const editor = useEditor({
    schema: personForm,
    initial: { displayName: '', email: '', extensionNumber: '', role: 'employee' },
    async save(values) {
      const { mailed } = await offeringSpare(values.displayName, (takeOverSpare) =>
        perform('invitePerson', { ...values, takeOverSpare }),
      );
      return mailed ? SENT : NOT_SENT;
    },
  });

  return (
    <EditorPage title="Invite someone" submission={editor} submitLabel="Send invitation">
      <PersonFields form={editor.form} isNew />
    </EditorPage>
  );
}
