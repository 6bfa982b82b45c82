// ─── Screen: taking a number from the operator's stock ───────────────────────

import type { ReactNode } from 'react';

import { numberInput } from '#domain/api/admin/numbers';
import { UNCLAIMED } from '#domain/model/phoneNumber';
import { EditorPage } from '../../../components/admin/EditorPage';
import { NumberFields } from '../../../components/admin/numbers/NumberFields';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useCompanyNumbers } from '../../../hooks/admin/useSetUpLists';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

export function NewNumberScreen(): ReactNode {
  const { id } = useParams<'AdminNewNumber'>();
  const { extensionId } = useAccount().user;
  const numbers = useCompanyNumbers();
  const isFirst = !numbers.loading && numbers.rows.length === 0;
  // A company's first number rings its admin, so that it works before there is a menu.
  const assignedTo = isFirst ? extensionId : null;

  const editor = useEditor({
    schema: numberInput,
    initial: {
      e164: id,
      label: isFirst ? 'Main number' : '',
      route: extensionId ? 'extension' : 'none',
      assignedTo,
      ringBackMinutes: null,
      missedCallText: null,
    },
    stored: UNCLAIMED,
    async save(values) {
      await perform('saveNumber', values);
      return { icon: 'call', title: 'The number is yours' };
    },
  });

  return (
    <EditorPage title="New number" submission={editor} submitLabel="Take this number">
      <NumberFields form={editor.form} />
    </EditorPage>
  );
}
