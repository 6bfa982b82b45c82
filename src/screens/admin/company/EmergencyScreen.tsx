// ─── Screen: the number and address of the company's emergency calls ─────────

import type { ReactNode } from 'react';

import { emergencyRegistrationSchema } from '#domain/schemas/company';
import { EditorPage } from '../../../components/admin/EditorPage';
import { NumberField } from '../../../components/admin/pickers/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { perform } from '../../../services/server';

export function AdminEmergencyScreen(): ReactNode {
  const { emergency } = useAccount().company;
  const editor = useEditor({
    schema: emergencyRegistrationSchema,
    initial: emergency ?? { e164: null, address: '' },
    stored: emergency ?? {},
    save: (values) => perform('saveEmergencyRegistration', values),
  });
  const { control } = editor.form;

  return (
    <EditorPage title="Emergency calls" submission={editor}>
      <Notice
        icon="medkit"
        text="An emergency call from a desk phone shows this number, and every admin is alerted. The app hands such calls to the phone’s own dialler."
      />
      <NumberField
        control={control}
        name="e164"
        label="Number to show"
        hint="The emergency services may call it back, so choose one that a person answers."
      />
      <TextField
        control={control}
        name="address"
        label="Address of your desk phones"
        hint="Include the floor and postcode. Saving asks your phone service to register it. Callers should still say where they are."
        autoComplete="street-address"
        multiline
      />
    </EditorPage>
  );
}
