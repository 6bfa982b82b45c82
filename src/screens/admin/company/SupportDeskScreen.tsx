// ─── Screen: who the company's people ask for help ───────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { displayNumber } from '#domain/phoneDisplay';
import { emailField } from '#domain/schemas/fields';
import { optionalTypedNumber } from '#domain/typedNumber';
import { EditorPage } from '../../../components/admin/EditorPage';
import { EmailField, PhoneField } from '../../../components/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { perform } from '../../../services/server';

const optionalEmail = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailField.nullable());

export function AdminSupportDeskScreen(): ReactNode {
  const { supportDesk, country } = useAccount().company;
  const editor = useEditor({
    schema: z.object({ phone: optionalTypedNumber(country), email: optionalEmail }),
    initial: {
      phone: supportDesk.phone ? displayNumber(supportDesk.phone, country) : '',
      email: supportDesk.email ?? '',
    },
    save: (values) => perform('saveSupportDesk', values),
  });
  const { control } = editor.form;

  return (
    <EditorPage title="Support desk" submission={editor}>
      <Notice
        icon="help-buoy"
        text="Who should your team turn to when their phone misbehaves? They find these details in Settings."
      />
      <PhoneField control={control} name="phone" label="Phone number (optional)" />
      <EmailField
        control={control}
        name="email"
        label="E-mail address (optional)"
        hint="Requests for help sent from the app arrive here."
      />
    </EditorPage>
  );
}
