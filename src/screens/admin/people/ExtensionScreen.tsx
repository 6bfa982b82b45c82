// ─── Screen: adding or editing an extension ──────────────────────────────────

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { extensionInput } from '#domain/api/admin/people';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { voicemailBoxesOf, type VoicemailBox } from '#domain/model/voicemail';
import { EditorPage } from '../../../components/admin/EditorPage';
import { RulesRow } from '../../../components/admin/people/RulesRow';
import { HolderField } from '../../../components/admin/pickers/HolderField';
import { Stored } from '../../../components/admin/Stored';
import { ExtensionsField } from '../../../components/form/ExtensionField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useSuggestedExtension } from '../../../hooks/admin/useSuggestedExtension';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

interface ExtensionEditorProps {
  extension: Extension | null;
  box: VoicemailBox | null;
}

const DELETION_WARNING =
  'Its voicemail, faxes and call history go with it, and whoever uses it can no longer make or take calls.';
const HANDOVER_NOTE =
  'Its voicemail, faxes and call history stay with the extension, for whoever uses it next. The last person’s rules, greeting and PIN are cleared.';
const UNLISTED_NOTE = 'It’s left out of Contacts and dial-by-name unless you give it a new name.';

function ExtensionEditor({ extension, box }: ExtensionEditorProps): ReactNode {
  const id = useItemId(extension);
  const initial = {
    id,
    number: extension?.number ?? '',
    userId: extension?.userId ?? null,
    name: extension?.name ?? 'Spare',
    listenerExtensionIds: box?.memberExtensionIds.filter((member) => member !== id) ?? [],
  };
  const editor = useEditor({
    schema: extensionInput,
    initial,
    stored: extension && initial,
    save: (values) => perform('saveExtension', values),
  });
  const { control } = editor.form;
  const userId = useWatch({ control, name: 'userId' });
  useSuggestedExtension(editor.form, 'number', !extension);

  return (
    <EditorPage
      title={extension ? `Extension ${extension.number}` : 'New extension'}
      submission={editor}
      deletable={
        extension && deletable({ kind: 'extension', id }, 'Delete extension', DELETION_WARNING)
      }
    >
      <TextField
        control={control}
        name="number"
        label="Extension number"
        hint="3 to 5 digits. Colleagues dial it, and callers can key it in at your menu."
        inputMode="numeric"
      />
      <HolderField control={control} name="userId" label="Who uses it" />
      {extension && userId !== extension.userId && <Notice tone="warning" text={HANDOVER_NOTE} />}
      {userId === null && (
        <>
          <TextField
            control={control}
            name="name"
            label="Name in the directory"
            hint={extension?.unlisted || extension?.userId ? UNLISTED_NOTE : undefined}
          />
          <ExtensionsField
            control={control}
            name="listenerExtensionIds"
            label="Who hears its voicemail"
            hint="While it’s spare, these people get its messages, old and new."
            isOffered={(other) => other.id !== id}
          />
        </>
      )}
      {extension && <RulesRow extensionId={id} />}
    </EditorPage>
  );
}

export function ExtensionScreen(): ReactNode {
  const { id } = useParams<'AdminExtension'>();
  const { company } = useAccount();
  return (
    <Stored title="Extension" collection={extensionsOf(company.id)} id={id}>
      {(extension) => (
        <Stored
          title="Extension"
          collection={voicemailBoxesOf(company.id)}
          id={extension?.voicemailBoxId}
        >
          {(box) => <ExtensionEditor extension={extension} box={box} />}
        </Stored>
      )}
    </Stored>
  );
}
