// ─── Screen: who the company's people ask for help ───────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { extensionsOf, type Extension } from '#domain/model/extension';
import { displayNumber } from '#domain/phoneDisplay';
import { emailField, optionalField } from '#domain/schemas/fields';
import { typedNumberOrExtension } from '#domain/typedNumber';
import { EditorPage } from '../../../components/admin/EditorPage';
import { Stored } from '../../../components/admin/Stored';
import { EmailField, PhoneField } from '../../../components/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { perform } from '../../../services/server';

function SupportDeskEditor({ extension }: { extension: Extension | null }): ReactNode {
  const { supportDesk, country } = useAccount().company;
  const { phone, email } = supportDesk;
  const editor = useEditor({
    schema: z.object({
      phone: optionalField(typedNumberOrExtension(country)),
      email: optionalField(emailField),
    }),
    initial: {
      phone: extension?.number ?? (phone ? displayNumber(phone, country) : ''),
      email: email ?? '',
    },
    stored: { phone: extension?.number ?? phone, email },
    save: (values) => perform('saveSupportDesk', values),
  });
  const { control } = editor.form;

  return (
    <EditorPage title="Support desk" submission={editor}>
      <Notice
        icon="help-buoy"
        text="Who should your team turn to when their phone misbehaves? They find these details in Settings."
      />
      <PhoneField control={control} name="phone" label="Phone number or extension (optional)" />
      <EmailField
        control={control}
        name="email"
        label="E-mail address (optional)"
        hint="Requests for help sent from the app arrive here."
      />
    </EditorPage>
  );
}

export function AdminSupportDeskScreen(): ReactNode {
  const { id, supportDesk } = useAccount().company;
  return (
    <Stored title="Support desk" collection={extensionsOf(id)} id={supportDesk.extensionId}>
      {(extension) => <SupportDeskEditor extension={extension} />}
    </Stored>
  );
}
