// ─── Screen: adding or editing a shared voicemail box ────────────────────────

import type { ReactNode } from 'react';

import { sharedBoxInput } from '#domain/api/admin/callHandling';
import { voicemailBoxesOf, type VoicemailBox } from '#domain/model/voicemail';
import { EditorPage } from '../../../components/admin/EditorPage';
import { GreetingField } from '../../../components/admin/pickers/GreetingField';
import { Stored } from '../../../components/admin/Stored';
import { ExtensionsField } from '../../../components/form/ExtensionField';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useDestinationName } from '../../../hooks/admin/usePlaces';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'All the messages in it are deleted too.';

function BoxEditor({ box }: { box: VoicemailBox | null }): ReactNode {
  const id = useItemId(box);
  const editor = useEditor({
    schema: sharedBoxInput,
    initial: box ?? { id, name: '', memberExtensionIds: [], greetingId: null },
    stored: box,
    save: (values) => perform('saveSharedBox', values),
  });
  const { control } = editor.form;
  const teamKind = box?.rotaId ? 'rota' : 'queue';
  const teamId = box?.rotaId ?? box?.queueId;
  const teamName = useDestinationName(teamId ? { kind: teamKind, target: teamId } : null);

  return (
    <EditorPage
      title={box ? 'Voicemail box' : 'New voicemail box'}
      submission={editor}
      deletable={
        box && deletable({ kind: 'voicemailBox', id }, 'Delete voicemail box', DELETION_WARNING)
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="Like “Enquiries” or “Out of hours”."
      />
      <ExtensionsField
        control={control}
        name="memberExtensionIds"
        label="Who hears its messages"
        hint={
          teamName
            ? `Whoever joins or leaves the ${teamKind} “${teamName}” joins or leaves this box too.`
            : 'They see them beside their own voicemail.'
        }
      />
      <GreetingField
        control={control}
        name="greetingId"
        label="Greeting"
        hint="What callers hear before the tone."
        purpose="voicemail"
      />
    </EditorPage>
  );
}

export function BoxScreen(): ReactNode {
  const { id } = useParams<'AdminBox'>();
  const { company } = useAccount();
  return (
    <Stored title="Voicemail box" collection={voicemailBoxesOf(company.id)} id={id}>
      {(box) => <BoxEditor box={box} />}
    </Stored>
  );
}
