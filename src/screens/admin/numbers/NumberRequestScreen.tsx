// ─── Screen: asking the phone service for a number ───────────────────────────

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { numberRequestInput } from '#domain/api/admin/numbers';
import { NUMBER_TYPES } from '#domain/model/phoneNumber';
import { EditorPage } from '../../../components/admin/EditorPage';
import {
  NUMBER_TYPE_HINTS,
  NUMBER_TYPE_CHOICES,
} from '../../../components/admin/numbers/numberTypes';
import { PillsField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

export function NumberRequestScreen(): ReactNode {
  const { type: suggested } = useParams<'AdminNumberRequest'>();
  const { email } = useAccount().user;
  const editor = useEditor({
    schema: numberRequestInput,
    initial: { type: NUMBER_TYPES.find((type) => type === suggested) ?? 'local', note: '' },
    async save(values) {
      await perform('requestNumber', values);
      return { icon: 'mail', title: 'Request sent' };
    },
  });
  const { control } = editor.form;
  const type = useWatch({ control, name: 'type' });

  return (
    <EditorPage title="Ask for a number" submission={editor} submitLabel="Send request">
      <PillsField
        control={control}
        name="type"
        label="Type of number"
        hint={NUMBER_TYPE_HINTS[type]}
        choices={NUMBER_TYPE_CHOICES}
      />
      <TextField
        control={control}
        name="note"
        label="Anything particular? (optional)"
        hint={`Such as the town it should be in. Your phone service will reply to ${email}.`}
        multiline
      />
    </EditorPage>
  );
}
